import { Stack } from 'expo-router';

import { useStackOptions } from '@/components/shell/useStackOptions';
import { NotFoundState } from '@/components/ui/NotFoundState';
import { Screen } from '@/components/ui/Screen';
import { useIsStaff } from '@/hooks/account/useIsStaff';

export default function StaffNavigator() {
  const screenOptions = useStackOptions();

  // A redirect would discard a staff member's link while the claim is still loading.
  if (!useIsStaff()) {
    return (
      <Screen>
        <NotFoundState />
      </Screen>
    );
  }
  return <Stack screenOptions={screenOptions} />;
}
