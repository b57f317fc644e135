import { useTranslation } from '@/contexts/language';
import type { Block } from '@/domain/block';

import { ScheduleBadge } from './ScheduleBadge';
import { StatusBadge } from '../../ui/StatusBadge';
import { UnsentBadge } from '../../ui/UnsentBadge';

/** The badges that a block of any kind can have. */
export function BlockBadges({ block }: { block: Block }) {
  const { translate } = useTranslation();

  return (
    <>
      {!block.visible && (
        <StatusBadge tone="neutral" icon="eye-off-outline" label={translate('editor.hidden')} />
      )}
      <ScheduleBadge schedule={block} />
      <UnsentBadge resource={`block/${block.id}`} />
    </>
  );
}
