import { useTranslation } from '@/contexts/language';
import { usePreferences, usePreferencesUpdate } from '@/contexts/preferences';
import {
  APPEARANCE_CHOICES,
  type DevicePreferences,
  LANGUAGE_CHOICES,
} from '@/services/devicePreferences';
import { toast } from '@/services/toast';

import { SettingsSection } from './SettingsSection';
import { Card, CardDivider } from '../ui/Card';
import { ChoiceChips } from '../ui/ChoiceChips';

export function DisplaySettings() {
  const { translate, translateError } = useTranslation();
  const preferences = usePreferences();
  const updatePreferences = usePreferencesUpdate();

  function saveChanges(changes: Partial<DevicePreferences>) {
    updatePreferences(changes).catch((error: unknown) =>
      toast.error(translate('common.notSaved', { reason: translateError(error) })),
    );
  }

  return (
    <SettingsSection title={translate('settings.display')}>
      <Card className="gap-3">
        <ChoiceChips
          role="radio"
          label={translate('settings.language')}
          values={LANGUAGE_CHOICES}
          selectedValues={[preferences.language]}
          getLabel={(language) => translate(`settings.${language}`)}
          onPress={(language) => saveChanges({ language })}
        />
        <CardDivider />
        <ChoiceChips
          role="radio"
          label={translate('settings.appearance')}
          values={APPEARANCE_CHOICES}
          selectedValues={[preferences.appearance]}
          getLabel={(appearance) => translate(`settings.${appearance}`)}
          onPress={(appearance) => saveChanges({ appearance })}
        />
      </Card>
    </SettingsSection>
  );
}
