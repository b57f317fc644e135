import { useEffect, useRef, useState } from 'react';
import type { FlatList, FlatListProps, LayoutChangeEvent } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { Block } from '@/domain/block';

/** The list's height changes in every frame of the keyboard's animation. */
const SCROLL_DEBOUNCE_MS = 80;

/**
 * Aligns the selected row with the bottom of the list, where the end of a long text stays in view.
 * `selection` is the index of a block, or the profile, which is the list's header.
 */
export function useScrollToSelection(selection: number | 'profile' | null) {
  const listRef = useRef<FlatList<Block>>(null);
  const animated = !useReducedMotion();
  const [listHeight, setListHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const [headerHeight, setHeaderHeight] = useState(0);

  // `contentHeight` changes when an edit resizes the row, and when more rows are rendered.
  useEffect(() => {
    if (selection === null) return;
    const timer = setTimeout(() => {
      const list = listRef.current;
      if (selection === 'profile') {
        list?.scrollToOffset({ offset: Math.max(0, headerHeight - listHeight), animated });
      } else list?.scrollToIndex({ index: selection, viewPosition: 1, animated });
    }, SCROLL_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [selection, listHeight, contentHeight, headerHeight, animated]);

  const listProps = {
    onLayout: ({ nativeEvent }) => setListHeight(nativeEvent.layout.height),
    onContentSizeChange: (_width, height) => setContentHeight(height),
    // The row is not rendered yet. Scrolling to the end of the content renders the next rows.
    onScrollToIndexFailed: () =>
      listRef.current?.scrollToOffset({ offset: contentHeight, animated: false }),
  } satisfies Partial<FlatListProps<Block>>;

  return {
    listRef,
    listProps,
    onHeaderLayout: ({ nativeEvent }: LayoutChangeEvent) =>
      setHeaderHeight(nativeEvent.layout.height),
  };
}
