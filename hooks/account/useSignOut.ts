import { useMutation } from '@tanstack/react-query';

import { useServices } from '@/contexts/services';
import { useSession } from '@/contexts/session';
import { getAccountDirectory } from '@/services/FileStorage';

const UNREGISTER_TIMEOUT_MS = 5_000;

/** Signs out and removes the account's cache, unsent writes and downloads from the device. */
export function useSignOut() {
  const { backend, filePicker, fileStorage, pushService } = useServices();
  const session = useSession();

  async function unregisterDevice() {
    await pushService.clearNotifications();
    const pushToken = await pushService.getToken();
    if (pushToken) await backend.dispatchAction('unregisterPushToken', { token: pushToken.token });
  }

  return useMutation({
    mutationFn: async () => {
      // Sign-out must work offline. The next account that registers the token takes it over.
      await new Promise((resolve) => {
        const timer = setTimeout(resolve, UNREGISTER_TIMEOUT_MS);
        void Promise.allSettled([unregisterDevice()])
          .then(resolve)
          .finally(() => clearTimeout(timer));
      });
      // Not awaited: on Android it needs a connection, and a failure must not stop the sign-out.
      void Promise.allSettled([pushService.deleteToken()]);
      await session.close();
      await backend.authService.signOut();
      await fileStorage.removeDirectory(getAccountDirectory(session.userId));
      filePicker.removePickedFiles();
    },
  });
}
