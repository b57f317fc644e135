import { useState } from 'react';
import { View } from 'react-native';

import { useTranslation } from '@/contexts/language';
import type { Product } from '@/domain/product';
import { useSlots } from '@/hooks/slots/useSlots';

import { SeriesSheet } from './SeriesSheet';
import { SlotList } from './SlotList';
import { SlotSheet } from './SlotSheet';
import { Button } from '../ui/Button';
import { MessageState } from '../ui/MessageState';
import { PinnedFooter } from '../ui/PinnedFooter';
import { QueryContent } from '../ui/QueryContent';
import { RefusedWriteNotice } from '../ui/RefusedWriteNotice';

type OpenSheet = { kind: 'series' } | { kind: 'slot'; slotId?: string };

export function SlotSchedule({ product }: { product: Product }) {
  const { translate } = useTranslation();
  const slotsQuery = useSlots(product.id, product.type);
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const sheetProps = { productId: product.id, onClose: () => setSheet(null) };

  return (
    <QueryContent query={slotsQuery}>
      {(slots) => (
        <>
          {slots.length > 0 ? (
            <SlotList
              slots={slots}
              noticeMinutes={product.noticeMinutes}
              onEdit={({ id }) => setSheet({ kind: 'slot', slotId: id })}
            />
          ) : (
            <MessageState
              icon="calendar-outline"
              title={translate('slots.emptyTitle')}
              message={translate('slots.emptyMessage')}
            />
          )}
          <PinnedFooter>
            <RefusedWriteNotice resource={`slots/${product.id}`} />
            <View className="flex-row gap-3">
              <Button
                variant="secondary"
                label={translate('slots.addSeries')}
                onPress={() => setSheet({ kind: 'series' })}
                className="shrink grow"
              />
              <Button
                label={translate('slots.add')}
                onPress={() => setSheet({ kind: 'slot' })}
                className="shrink grow"
              />
            </View>
          </PinnedFooter>
          {sheet?.kind === 'series' && <SeriesSheet {...sheetProps} slots={slots} />}
          {sheet?.kind === 'slot' && (
            <SlotSheet
              {...sheetProps}
              slots={slots}
              slot={slots.find(({ id }) => id === sheet.slotId)}
            />
          )}
        </>
      )}
    </QueryContent>
  );
}
