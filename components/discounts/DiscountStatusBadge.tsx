import { useTranslation } from '@/contexts/language';
import type { DisplayStatus } from '@/hooks/discounts/useDiscountSummary';
import type { Tone } from '@/theme/tokens';

import { StatusBadge } from '../ui/StatusBadge';

const TONES: Record<DisplayStatus, Tone> = {
  active: 'accent',
  paused: 'warning',
  'not-on-sale': 'warning',
  'used-up': 'info',
  expired: 'neutral',
};

export function DiscountStatusBadge({ status }: { status: DisplayStatus }) {
  const { translate } = useTranslation();
  return <StatusBadge tone={TONES[status]} label={translate(`discounts.${status}`)} />;
}
