import { useCallback, useState } from 'react';
import { View } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList, { type ReorderableListRenderItem } from 'react-native-reorderable-list';

import type { Block } from '@/domain/block';
import type { Page } from '@/domain/page';
import { pageThemes } from '@/domain/pageThemes';
import { getSelectedBlockId, isProfileSelected, type Sheet } from '@/hooks/editor/editorState';

import { ADD_BUTTON_SIZE } from './AddBlockButton';
import { BlockRow, DRAG_DELAY_MS } from './blocks/BlockRow';
import { ProfileRow } from './blocks/ProfileRow';
import { EmptyPagePrompt } from './EmptyPagePrompt';
import { GestureHint } from './GestureHint';
import { RefusedDeletes } from './RefusedDeletes';
import { useBlockActions } from './useBlockActions';
import { useScrollToSelection } from './useScrollToSelection';
import { TakedownNotice } from '../moderation/TakedownNotice';
import { useContentPadding } from '../ui/useContentPadding';

/** Makes `FlatList` skip the cells whose item is unchanged. Its TypeScript types omit the prop. */
const MEMOIZED_CELL_PROPS = { strictMode: true };

/** A dragged row grows, and by default would also fade. */
const DRAGGED_ROW_STYLE = { opacity: 1 };

/** Activates just after a row's long press, so that an earlier movement is a scroll or a swipe. */
function createDragGesture() {
  return Gesture.Pan().activateAfterLongPress(DRAG_DELAY_MS + 20);
}

interface BlockListProps {
  page: Page;
  blocks: Block[];
  sheet: Sheet | null;
  onOpenSheet: (sheet: Sheet) => void;
  onAddBlock: () => void;
}

/** Fills the height that the sheet and the keyboard leave, and keeps the selected row in it. */
export function BlockList({ page, blocks, sheet, onOpenSheet, onAddBlock }: BlockListProps) {
  const { paddingBottom } = useContentPadding();
  const { moveBlock } = useBlockActions();
  const [dragGesture] = useState(createDragGesture);
  const theme = pageThemes[page.theme];
  const blockCount = blocks.length;
  const selectedBlockId = getSelectedBlockId(sheet);
  const selectedIndex = blocks.findIndex(({ id }) => id === selectedBlockId);
  const blockSelection = selectedIndex === -1 ? null : selectedIndex;
  const { listRef, listProps, onHeaderLayout } = useScrollToSelection(
    isProfileSelected(sheet) ? 'profile' : blockSelection,
  );

  const renderBlock = useCallback<ReorderableListRenderItem<Block>>(
    ({ item: block, index }) => (
      <BlockRow
        block={block}
        index={index}
        isLast={index === blockCount - 1}
        theme={theme}
        isSelected={block.id === selectedBlockId}
        onOpenSheet={onOpenSheet}
      />
    ),
    [blockCount, theme, selectedBlockId, onOpenSheet],
  );

  return (
    <View className="min-h-24 flex-1">
      <ReorderableList
        ref={listRef}
        {...listProps}
        {...MEMOIZED_CELL_PROPS}
        data={blocks}
        renderItem={renderBlock}
        keyExtractor={(block) => block.id}
        panGesture={dragGesture}
        cellAnimations={DRAGGED_ROW_STYLE}
        onReorder={({ from, to }) => moveBlock(from, to)}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: paddingBottom + ADD_BUTTON_SIZE }}
        ListHeaderComponent={
          <View className="pt-2" onLayout={onHeaderLayout}>
            {page.takedownReason !== null && (
              <View className="px-5 py-2">
                <TakedownNotice kind="page" reason={page.takedownReason} />
              </View>
            )}
            <RefusedDeletes />
            <ProfileRow
              page={page}
              isSelected={isProfileSelected(sheet)}
              onOpenSheet={onOpenSheet}
            />
          </View>
        }
        ListEmptyComponent={<EmptyPagePrompt theme={theme} onPress={onAddBlock} />}
        ListFooterComponent={blockCount > 0 ? <GestureHint theme={theme} /> : null}
      />
    </View>
  );
}
