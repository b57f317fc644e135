import { type PropsWithChildren, type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList from 'react-native-reorderable-list';

import { useTranslation } from '@/contexts/language';

import { DRAG_DELAY_MS, type ListField, useMoveItem } from './reordering';
import { PinnedFooter } from '../../ui/PinnedFooter';
import { useContentPadding } from '../../ui/useContentPadding';
import { EarningsCard } from '../EarningsCard';
import { ProductFormFooter } from '../ProductFormFooter';
import { StepIntro } from '../StepIntro';

/** The default of 21 would render all 200 lessons. */
const RENDERED_SCREEN_COUNT = 5;

/** A pan that starts at once would block scrolling and the back swipe. */
function createListGesture() {
  return Gesture.Pan().activateAfterLongPress(DRAG_DELAY_MS + 20);
}

interface ListStepProps<Item> extends PropsWithChildren {
  field: ListField;
  title: string;
  hint: string;
  items: Item[];
  getKey: (item: Item) => string;
  renderRow: (item: Item, index: number) => ReactElement;
}

/** A step that is one virtualized list, reordered by dragging. `children` follow the last row. */
export function ListStep<Item>(props: ListStepProps<Item>) {
  const { field, title, hint, items, getKey, renderRow, children } = props;
  const { translate } = useTranslation();
  const [panGesture] = useState(createListGesture);
  const moveItem = useMoveItem(field);
  const fullHint = items.length > 1 ? `${hint} ${translate('productContent.reorderHint')}` : hint;

  return (
    <>
      <ReorderableList
        data={items}
        keyExtractor={getKey}
        renderItem={({ item, index }) => <View className="pt-3">{renderRow(item, index)}</View>}
        onReorder={({ from, to }) => moveItem(from, to)}
        panGesture={panGesture}
        windowSize={RENDERED_SCREEN_COUNT}
        keyboardShouldPersistTaps="handled"
        style={{ flex: 1 }}
        contentContainerStyle={useContentPadding()}
        ListHeaderComponent={<StepIntro title={title} hint={fullHint} />}
        ListFooterComponent={
          <View className="gap-3 pt-3">
            {children}
            <EarningsCard />
          </View>
        }
      />
      <PinnedFooter>
        <ProductFormFooter />
      </PinnedFooter>
    </>
  );
}
