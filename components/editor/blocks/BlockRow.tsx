import { memo } from 'react';

import type { Block } from '@/domain/block';
import type { PageTheme } from '@/domain/pageThemes';
import type { Sheet } from '@/hooks/editor/editorState';

import { LinkBlockCard } from './LinkBlockCard';
import { ProductBlockCard } from './ProductBlockCard';
import { SelectableRow } from './SelectableRow';

interface BlockRowProps {
  block: Block;
  theme: PageTheme;
  isSelected: boolean;
  onOpenSheet: (sheet: Sheet) => void;
}

/** The compiler does not memoize the elements that `renderItem` creates, so this needs `memo`. */
export const BlockRow = memo(function BlockRow(props: BlockRowProps) {
  const { block, theme, isSelected, onOpenSheet } = props;

  return (
    <SelectableRow
      resource={`block/${block.id}`}
      isSelected={isSelected}
      onSelect={() => onOpenSheet({ type: 'block', blockId: block.id })}
    >
      {block.kind === 'link' && <LinkBlockCard block={block} theme={theme} />}
      {block.kind === 'product' && <ProductBlockCard block={block} theme={theme} />}
    </SelectableRow>
  );
});
