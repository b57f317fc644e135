import { useMutation } from '@tanstack/react-query';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

import { useTranslation } from '@/contexts/language';
import { useServices } from '@/contexts/services';
import type { TakedownSubject } from '@/domain/takedown';
import { queryKeys } from '@/services/account/queryKeys';
import { toast } from '@/services/toast';

import { usePagedLiveQuery } from '../queries/usePagedLiveQuery';

export function useTakedownList() {
  const { reportsRepository } = useServices().backend;
  return usePagedLiveQuery(queryKeys.takedownList, reportsRepository.watchTakedowns);
}

/** A decision can unmount its own button, which skips the callbacks of `mutate` but not these. */
export function useTakedown(reportId: string | null) {
  const { translate } = useTranslation();
  const { dispatchAction } = useServices().backend;
  return useMutation({
    mutationFn: ({ subject, reason }: { subject: TakedownSubject; reason: string }) =>
      dispatchAction('takeDownContent', { target: subject, reason, reportId }),
    onSuccess(_output, { subject }) {
      void notificationAsync(NotificationFeedbackType.Success);
      toast.success(translate('staff.nowTakenDown', { title: subject.title }));
    },
  });
}

export function useRestoration() {
  const { translate } = useTranslation();
  const { dispatchAction } = useServices().backend;
  return useMutation({
    mutationFn: (subject: TakedownSubject) => dispatchAction('restoreContent', { target: subject }),
    onSuccess: (_output, { title }) => toast.success(translate('staff.nowRestored', { title })),
  });
}
