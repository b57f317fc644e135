import { useMutation, useQuery } from '@tanstack/react-query';

import { useServices } from '@/contexts/services';
import { useSession } from '@/contexts/session';

const PERMISSION_QUERY_KEY = ['push-permission'];

/** `useTokenRegistration` refetches it on each return from the background. */
export function usePushPermission() {
  const { pushService } = useServices();
  return useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: () => pushService.getPermission(),
    staleTime: Infinity,
    // A finite value keeps it out of the cache file.
    gcTime: 0,
  });
}

/** Returns the function that shows the system's prompt, if the user has yet to answer it. */
export function usePushPermissionRequest(): () => void {
  const { pushService } = useServices();
  const { queryClient } = useSession();

  return useMutation({
    mutationFn: async () => {
      if ((await pushService.getPermission()) !== 'undetermined') return;
      await pushService.requestPermission();
      await queryClient.invalidateQueries({ queryKey: PERMISSION_QUERY_KEY });
    },
  }).mutate;
}
