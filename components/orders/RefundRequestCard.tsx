import type { PropsWithChildren } from 'react';

import { useTranslation } from '@/contexts/language';
import { formatSeoulDateTime } from '@/domain/dates';
import type { RefundRequest } from '@/domain/order';

import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { IconRow } from '../ui/IconRow';

/** The request's state, time and reason, with `children` below them. */
export function RefundRequestCard(props: PropsWithChildren<{ request: RefundRequest }>) {
  const { status, reason, requestedAt } = props.request;
  const { language, translate } = useTranslation();

  return (
    <Card className="gap-3">
      <IconRow
        icon="arrow-undo-outline"
        tone={status === 'open' ? 'warning' : 'neutral'}
        title={translate(`refunds.${status}`)}
        detail={translate('refunds.requestedAt', {
          time: formatSeoulDateTime(requestedAt, language),
        })}
      />
      <AppText selectable>{reason}</AppText>
      {props.children}
    </Card>
  );
}
