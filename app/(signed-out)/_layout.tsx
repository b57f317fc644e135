import { QueryClientProvider } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import { useState } from 'react';

import { useStackOptions } from '@/components/shell/useStackOptions';
import { useServices } from '@/contexts/services';
import { createQueryClient } from '@/services/account/createQueryClient';

export const unstable_settings = { anchor: 'sign-in' };

export default function SignedOutNavigator() {
  const { crashReporter } = useServices();
  const [queryClient] = useState(() => createQueryClient(crashReporter));

  return (
    <QueryClientProvider client={queryClient}>
      <Stack screenOptions={useStackOptions()} />
    </QueryClientProvider>
  );
}
