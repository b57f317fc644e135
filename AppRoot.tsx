import './theme/global.css';

import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { AppProviders } from '@/components/shell/AppProviders';
import type { AppServices } from '@/services/AppServices';

// The root navigator or the crash screen hides it, once the stored session is open.
void preventAutoHideAsync();

const routeContext = require.context('./app', true, /\.tsx$/);

/** The whole app. The release entry and the dev entry differ only in `services`. */
export function AppRoot({ services }: { services: AppServices }) {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}
