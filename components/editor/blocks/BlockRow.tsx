import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { memo } from 'react';
import { useReorderableDrag } from 'react-native-reorderable-list';

import { useTranslation } from '@/contexts/language';
import type { Block } from '@/domain/block';
import type { PageTheme } from '@/domain/pageThemes';
import type { Sheet } from '@/hooks/editor/editorState';

import { DividerBlockLine } from './DividerBlockLine';
import { hasEqualProps } from './hasEqualProps';
import { LinkBlockCard } from './LinkBlockCard';
import { ProductBlockCard } from './ProductBlockCard';
import { SelectableRow } from './SelectableRow';
import { SwipeToDelete } from './SwipeToDelete';
import { TextBlockBody } from './TextBlockBody';
import { useBlockActions } from '../useBlockActions';

export const DRAG_DELAY_MS = 350;

interface BlockRowProps {
  block: Block;
  index: number;
  isLast: boolean;
  theme: PageTheme;
  isSelected: boolean;
  onOpenSheet: (sheet: Sheet) => void;
}

/** The compiler does not memoize the elements that `renderItem` creates, so this needs `memo`. */
export const BlockRow = memo(function BlockRow(props: BlockRowProps) {
  const { block, index, isLast, theme, isSelected, onOpenSheet } = props;
  const { translate } = useTranslation();
  const { moveBlock, deleteWithUndo } = useBlockActions();
  const startDrag = useReorderableDrag();
  const actions = (
    [
      { name: 'moveUp', isEnabled: index > 0, run: () => moveBlock(index, index - 1) },
      { name: 'moveDown', isEnabled: !isLast, run: () => moveBlock(index, index + 1) },
      { name: 'delete', isEnabled: true, run: () => deleteWithUndo(block) },
    ] as const
  ).filter(({ isEnabled }) => isEnabled);

  function liftRow() {
    void impactAsync(ImpactFeedbackStyle.Medium);
    startDrag();
  }

  return (
    <SwipeToDelete onDelete={() => deleteWithUndo(block)}>
      <SelectableRow
        resource={`block/${block.id}`}
        isSelected={isSelected}
        onSelect={() => onOpenSheet({ type: 'block', blockId: block.id })}
        delayLongPress={DRAG_DELAY_MS}
        onLongPress={liftRow}
        accessibilityActions={actions.map(({ name }) => ({
          name,
          label: translate(`editor.${name}`),
        }))}
        onAccessibilityAction={({ nativeEvent }) =>
          actions.find(({ name }) => name === nativeEvent.actionName)?.run()
        }
      >
        {block.kind === 'link' && <LinkBlockCard block={block} theme={theme} />}
        {block.kind === 'product' && <ProductBlockCard block={block} theme={theme} />}
        {block.kind === 'text' && <TextBlockBody block={block} theme={theme} />}
        {block.kind === 'divider' && <DividerBlockLine block={block} theme={theme} />}
      </SelectableRow>
    </SwipeToDelete>
  );
}, hasEqualProps);
