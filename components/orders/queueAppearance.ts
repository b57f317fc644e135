import type { OrderQueue } from '@/domain/orderQueues';
import type { Tone } from '@/theme/tokens';

import type { IconName } from '../ui/Icon';

export const QUEUE_APPEARANCE: Record<OrderQueue, { icon: IconName; tone: Tone }> = {
  'refund-requests': { icon: 'arrow-undo-outline', tone: 'warning' },
  'to-deliver': { icon: 'paper-plane-outline', tone: 'accent' },
  upcoming: { icon: 'calendar-outline', tone: 'info' },
};
