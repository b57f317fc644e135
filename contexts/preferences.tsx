import { colorScheme } from 'nativewind';
import { createContext, type PropsWithChildren, use, useEffect, useState } from 'react';

import {
  DEFAULT_PREFERENCES,
  type DevicePreferences,
  readPreferences,
  storePreferences,
} from '@/services/devicePreferences';

import { useServices } from './services';
import { useRequiredContext } from './useRequiredContext';

/** Applies `changes` at once. Rejects if they could not be stored. */
type UpdatePreferences = (changes: Partial<DevicePreferences>) => Promise<void>;

const PreferencesContext = createContext(DEFAULT_PREFERENCES);
const PreferencesUpdateContext = createContext<UpdatePreferences | null>(null);

/** Renders nothing until the stored choices are read, so that no frame has the wrong ones. */
export function PreferencesProvider({ children }: PropsWithChildren) {
  const services = useServices();
  const [preferences, setPreferences] = useState<DevicePreferences>();
  const appearance = preferences?.appearance;

  useEffect(() => {
    readPreferences(services).then(setPreferences, (error: unknown) => {
      services.crashReporter.reportError(error);
      setPreferences(DEFAULT_PREFERENCES);
    });
  }, [services]);

  // The keyboard, the status bar and the system's pickers follow the native setting.
  useEffect(() => {
    if (appearance) colorScheme.set(appearance);
  }, [appearance]);

  if (!preferences) return null;

  const updatePreferences: UpdatePreferences = (changes) => {
    const newPreferences = { ...preferences, ...changes };
    setPreferences(newPreferences);
    return storePreferences(services.fileStorage, newPreferences);
  };

  return (
    <PreferencesContext value={preferences}>
      <PreferencesUpdateContext value={updatePreferences}>{children}</PreferencesUpdateContext>
    </PreferencesContext>
  );
}

export function usePreferences(): DevicePreferences {
  return use(PreferencesContext);
}

export function usePreferencesUpdate(): UpdatePreferences {
  return useRequiredContext(PreferencesUpdateContext, 'PreferencesUpdateContext');
}
