import type { ReactNode } from 'react';

import { useTranslation } from '@/contexts/language';
import { formatSeoulDateTime } from '@/domain/dates';
import type { StoredFile } from '@/domain/files';
import type { Delivery } from '@/domain/order';

import { LinkedText } from '../purchase/LinkedText';
import { Card, CardDivider } from '../ui/Card';
import { IconRow } from '../ui/IconRow';

interface DeliveryCardProps {
  delivery: Delivery;
  /** Returns the row of `file`, with a key. */
  renderFile: (file: StoredFile) => ReactNode;
}

export function DeliveryCard({ delivery, renderFile }: DeliveryCardProps) {
  const { language, translate } = useTranslation();
  const { note, files, deliveredAt } = delivery;

  return (
    <Card className="gap-3">
      <IconRow
        icon="checkmark-done"
        tone="accent"
        title={translate('orders.delivered')}
        detail={formatSeoulDateTime(deliveredAt, language)}
      />
      {note !== '' && <LinkedText text={note} />}
      {files.length > 0 && <CardDivider />}
      {files.map(renderFile)}
    </Card>
  );
}
