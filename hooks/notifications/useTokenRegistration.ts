import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useIsOnline } from '@/contexts/connectivity';
import { useServices } from '@/contexts/services';

import { usePushPermission } from './usePushPermission';

/**
 * Saves the device's token whenever the permission is found granted. Both can change while the app
 * is in the background, so each return checks again. It never shows the prompt.
 */
export function useTokenRegistration(): void {
  const { backend, pushService } = useServices();
  const isOnline = useIsOnline();
  const { data: permission, dataUpdatedAt: checkedAt, refetch } = usePushPermission();
  const { mutate: registerToken } = useMutation({
    mutationFn: async () => {
      const pushToken = await pushService.getToken();
      if (pushToken) await backend.dispatchAction('registerPushToken', pushToken);
    },
  });

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void refetch();
    });
    return () => subscription.remove();
  }, [refetch]);

  useEffect(() => {
    if (isOnline && permission === 'granted') registerToken();
  }, [isOnline, permission, checkedAt, registerToken]);
}
