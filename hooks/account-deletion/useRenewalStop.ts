import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useTranslation } from '@/contexts/language';
import { useServices } from '@/contexts/services';
import { queryKeys } from '@/services/account/queryKeys';
import { toast } from '@/services/toast';

export function useRenewalStop() {
  const { translate } = useTranslation();
  const { dispatchAction } = useServices().backend;
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => dispatchAction('stopMemberRenewals', {}),
    async onSuccess() {
      await queryClient.invalidateQueries({ queryKey: queryKeys.deletionPreview });
      toast.success(translate('accountDeletion.renewalsStopped'));
    },
  });
}
