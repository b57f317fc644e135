import { useIsOnline } from '@/contexts/connectivity';
import { useTranslation } from '@/contexts/language';
import type { UserBlock } from '@/hooks/inquiries/useUserBlock';
import { toast } from '@/services/toast';

import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';

export function BlockedNotice({ userBlock }: { userBlock: UserBlock }) {
  const { translate, translateError } = useTranslation();
  const isOnline = useIsOnline();
  const { isBlockedByUser, isSaving, setBlocked } = userBlock;

  return (
    <Notice
      tone="neutral"
      icon="ban-outline"
      message={translate(
        isBlockedByUser ? 'inquiries.blockedByUser' : 'inquiries.blockedByCounterpart',
      )}
    >
      {isBlockedByUser && (
        <Button
          isCompact
          variant="on-tint"
          label={translate('inquiries.unblock')}
          isBusy={isSaving}
          isDisabled={!isOnline}
          onPress={() =>
            setBlocked(false, { onError: (error) => toast.error(translateError(error)) })
          }
        />
      )}
    </Notice>
  );
}
