import { useMutation } from '@tanstack/react-query';

import { useServices } from '@/contexts/services';
import { assertAppleSignInAllowed } from '@/services/account/accountApi';
import { authorizeWithApple } from '@/services/account/authorizeWithApple';
import type { AppleSignIn } from '@/services/AppleSignIn';

export function useAppleSignIn(appleSignIn: AppleSignIn) {
  const { backend, storefrontUrl } = useServices();

  return useMutation({
    mutationFn: async () => {
      const authorization = await authorizeWithApple(appleSignIn);
      if (!authorization) return;
      await assertAppleSignInAllowed(storefrontUrl, authorization.identityToken);
      await backend.authService.signInWithApple(authorization);
    },
  });
}
