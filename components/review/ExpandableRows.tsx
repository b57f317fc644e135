import { type ReactNode, useState } from 'react';

import { useTranslation } from '@/contexts/language';

import { Button } from '../ui/Button';

const INITIAL_ROW_COUNT = 10;
const ADDED_ROW_COUNT = 50;

interface ExpandableRowsProps<Item> {
  items: Item[];
  renderRow: (item: Item, index: number) => ReactNode;
}

/** Renders the first rows, and more on request, so that opening a screen has a constant cost. */
export function ExpandableRows<Item>({ items, renderRow }: ExpandableRowsProps<Item>) {
  const { translate } = useTranslation();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const hiddenCount = items.length - rowCount;

  return (
    <>
      {items.slice(0, rowCount).map(renderRow)}
      {hiddenCount > 0 && (
        <Button
          isCompact
          variant="secondary"
          label={translate('review.showMoreRows', { count: hiddenCount })}
          onPress={() => setRowCount(rowCount + ADDED_ROW_COUNT)}
        />
      )}
    </>
  );
}
