import { useTranslation } from '@/contexts/language';
import { useWriteStatus } from '@/hooks/queries/useQueuedWrites';
import type { Resource } from '@/services/write-queue/queuedWrites';

import { StatusBadge } from './StatusBadge';

/** Renders only while a write to `resource` is waiting for a connection or has been refused. */
export function UnsentBadge({ resource }: { resource: Resource }) {
  const { translate } = useTranslation();
  const { status } = useWriteStatus(resource);
  if (status !== 'unsent' && status !== 'refused') return null;

  return (
    <StatusBadge
      label={translate('common.unsent')}
      tone={status === 'refused' ? 'danger' : 'warning'}
      icon="cloud-offline-outline"
    />
  );
}
