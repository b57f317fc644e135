import { useMutation } from '@tanstack/react-query';

import { useServices } from '@/contexts/services';

/** Returns the function that saves this device's push token, if alerts are allowed. */
export function usePushRegistration() {
  const { backend, pushService } = useServices();

  return useMutation({
    mutationFn: async ({ shouldPrompt }: { shouldPrompt: boolean }) => {
      if (shouldPrompt) await pushService.requestPermission();
      const pushToken = await pushService.getToken();
      if (pushToken) await backend.dispatchAction('registerPushToken', pushToken);
    },
  }).mutate;
}
