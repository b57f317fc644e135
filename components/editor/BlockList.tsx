import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { Block } from '@/domain/block';
import type { Page } from '@/domain/page';
import { pageThemes } from '@/domain/pageThemes';
import { getSelectedRowId, PROFILE_ROW_ID, type Sheet } from '@/hooks/editor/editorState';

import { ADD_BUTTON_SIZE } from './AddBlockButton';
import { useContentPadding } from '../ui/useContentPadding';
import { BlockRow } from './blocks/BlockRow';
import { ProfileRow } from './blocks/ProfileRow';
import { EmptyPagePrompt } from './EmptyPagePrompt';
import { RefusedDeletes } from './RefusedDeletes';

const PROFILE_ROW = { id: PROFILE_ROW_ID, kind: 'profile' } as const;
type Row = Block | typeof PROFILE_ROW;

/** The list's height changes in every frame of the keyboard's animation. */
const SCROLL_DEBOUNCE_MS = 80;
/** Aligns a row with the bottom of the list, where the end of a long text stays in view. */
const ABOVE_SHEET = { viewPosition: 1, viewOffset: 6 };

interface BlockListProps {
  page: Page;
  blocks: Block[];
  sheet: Sheet | null;
  onOpenSheet: (sheet: Sheet) => void;
  onAddBlock: () => void;
}

/** Fills the height that the sheet and the keyboard leave, and keeps the selected row in it. */
export function BlockList({ page, blocks, sheet, onOpenSheet, onAddBlock }: BlockListProps) {
  const listRef = useRef<FlashListRef<Row>>(null);
  const [listHeight, setListHeight] = useState(0);
  const animated = !useReducedMotion();
  const { paddingBottom } = useContentPadding();
  const theme = pageThemes[page.theme];
  const rows: Row[] = [PROFILE_ROW, ...blocks];
  const selectedRowId = getSelectedRowId(sheet);
  const selectedIndex = rows.findIndex(({ id }) => id === selectedRowId);
  // An edit can change the row's height.
  const selectedContent = selectedRowId === PROFILE_ROW_ID ? page : rows[selectedIndex];

  useEffect(() => {
    if (selectedIndex === -1) return;
    const timer = setTimeout(() => {
      void listRef.current?.scrollToIndex({ index: selectedIndex, animated, ...ABOVE_SHEET });
    }, SCROLL_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [selectedIndex, selectedContent, listHeight, animated]);

  function renderRow({ item: row }: { item: Row }) {
    const rowProps = { isSelected: row.id === selectedRowId, onOpenSheet };
    if (row.kind === 'profile') return <ProfileRow page={page} {...rowProps} />;
    return <BlockRow block={row} theme={theme} {...rowProps} />;
  }

  return (
    <View
      className="min-h-24 flex-1"
      onLayout={({ nativeEvent }) => setListHeight(nativeEvent.layout.height)}
    >
      <FlashList
        ref={listRef}
        data={rows}
        renderItem={renderRow}
        keyExtractor={(row) => row.id}
        getItemType={(row) => row.kind}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingTop: 8, paddingBottom: paddingBottom + ADD_BUTTON_SIZE }}
        ListHeaderComponent={RefusedDeletes}
        ListFooterComponent={
          blocks.length === 0 ? <EmptyPagePrompt theme={theme} onPress={onAddBlock} /> : null
        }
      />
    </View>
  );
}
