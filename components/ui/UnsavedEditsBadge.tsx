import { useStore } from 'zustand';

import { useTranslation } from '@/contexts/language';
import { useSession } from '@/contexts/session';
import type { Resource } from '@/services/write-queue/queuedWrites';

import { StatusBadge } from './StatusBadge';

/** Renders only while the phone keeps a form's edits of `resource`. */
export function UnsavedEditsBadge({ resource }: { resource: Resource }) {
  const { translate } = useTranslation();
  const hasEdits = useStore(useSession().draftStore.store, ({ drafts }) => resource in drafts);
  return hasEdits ? <StatusBadge tone="info" label={translate('products.unsavedEdits')} /> : null;
}
