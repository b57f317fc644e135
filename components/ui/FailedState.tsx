import type { PropsWithChildren } from 'react';

import { useTranslation } from '@/contexts/language';
import { getErrorCode } from '@/domain/errors';

import { Button } from './Button';
import { MessageState } from './MessageState';
import { useAnnouncement } from './useAnnouncement';

interface FailedStateProps extends PropsWithChildren {
  error: unknown;
  onRetry: () => void;
}

export function FailedState({ error, onRetry, children }: FailedStateProps) {
  const { translate, translateError } = useTranslation();
  const isUnreachable = getErrorCode(error) === 'unreachable';
  useAnnouncement(translateError(error));

  return (
    <MessageState
      icon={isUnreachable ? 'cloud-offline-outline' : 'alert-circle-outline'}
      tone={isUnreachable ? 'warning' : 'danger'}
      title={translate('common.loadFailedTitle')}
      message={translateError(error)}
    >
      <Button icon="refresh" label={translate('common.retry')} onPress={onRetry} />
      {children}
    </MessageState>
  );
}
