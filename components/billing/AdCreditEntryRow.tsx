import { useTranslation } from '@/contexts/language';
import type { AdCreditEntry } from '@/domain/adCredit';
import { formatSeoulDateTime } from '@/domain/dates';
import { formatKrw } from '@/domain/price';

import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { IconRow } from '../ui/IconRow';

const APPEARANCES = {
  topup: { icon: 'add', tone: 'accent' },
  spend: { icon: 'megaphone-outline', tone: 'warning' },
  returned: { icon: 'return-down-back', tone: 'info' },
  refunded: { icon: 'remove', tone: 'warning' },
} as const;

function getEntryKind({ reason, deltaKrw }: AdCreditEntry) {
  if (reason === 'topup') return deltaKrw > 0 ? 'topup' : 'refunded';
  return deltaKrw > 0 ? 'returned' : 'spend';
}

export function AdCreditEntryRow({ entry }: { entry: AdCreditEntry }) {
  const { language, translate } = useTranslation();
  const { deltaKrw, productTitle, createdAt } = entry;
  const isCredit = deltaKrw > 0;
  const kind = getEntryKind(entry);
  const kindLabel = translate(`adCredit.${kind}`);
  const time = formatSeoulDateTime(createdAt, language);

  return (
    <Card isDense>
      <IconRow
        {...APPEARANCES[kind]}
        title={productTitle ?? kindLabel}
        detail={productTitle === null ? time : `${kindLabel}\n${time}`}
      >
        <AppText
          variant="strong"
          color={isCredit ? 'accent' : 'primary'}
          style={{ fontVariant: ['tabular-nums'] }}
        >
          {`${isCredit ? '+' : ''}${formatKrw(deltaKrw)}`}
        </AppText>
      </IconRow>
    </Card>
  );
}
