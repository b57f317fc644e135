import { useMutation } from '@tanstack/react-query';

import { useServices } from '@/contexts/services';
import { useSession } from '@/contexts/session';
import type { User } from '@/domain/account';
import { authorizeWithApple } from '@/services/account/authorizeWithApple';
import { queryKeys } from '@/services/account/queryKeys';
import type { AppleSignIn } from '@/services/AppleSignIn';

type DeletionCredentials = { password: string } | { appleSignIn: AppleSignIn };

/** Re-authenticates and deletes the account. The result is `false` if the user cancels at Apple. */
export function useAccountDeletion() {
  const { authService, dispatchAction } = useServices().backend;
  const { queryClient } = useSession();

  async function reauthenticate(credentials: DeletionCredentials) {
    if ('password' in credentials) {
      const idToken = await authService.reauthenticateWithPassword(credentials.password);
      return { idToken, appleCode: null };
    }
    const authorization = await authorizeWithApple(credentials.appleSignIn);
    if (!authorization) return null;
    const idToken = await authService.reauthenticateWithApple(authorization);
    return { idToken, appleCode: authorization.authorizationCode };
  }

  return useMutation({
    mutationFn: async (credentials: DeletionCredentials) => {
      const input = await reauthenticate(credentials);
      if (!input) return false;
      await dispatchAction('deleteAccount', input);
      // `useDeletedAccountSignOut` acts on this. The profile's listener may not report it in time.
      queryClient.setQueryData<User>(
        queryKeys.user,
        (user) => user && { ...user, erasedAt: new Date() },
      );
      return true;
    },
    // A sale can have added a blocker since the preview.
    onError: () => void queryClient.invalidateQueries({ queryKey: queryKeys.deletionPreview }),
  });
}
