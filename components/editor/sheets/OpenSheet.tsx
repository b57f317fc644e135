import { randomUUID } from 'expo-crypto';

import { type Block } from '@/domain/block';
import { getNextBlockPosition } from '@/domain/blockOrder';
import { type Page } from '@/domain/page';
import { useAvatarUpload } from '@/hooks/editor/useAvatarUpload';
import type { useEditorState } from '@/hooks/editor/useEditorState';
import { usePageWrites } from '@/hooks/editor/usePageWrites';

import { AddBlockSheet } from './AddBlockSheet';
import { BlockSheet } from './BlockSheet';
import { ProductPickerSheet } from './ProductPickerSheet';
import { ProfileSheet } from './ProfileSheet';

interface OpenSheetProps {
  page: Page;
  blocks: Block[];
  editor: ReturnType<typeof useEditorState>;
}

/** Stays mounted while no sheet is open, so that an avatar upload keeps its state. */
export function OpenSheet({ page, blocks, editor }: OpenSheetProps) {
  const { sheet, setSheet, closeSheet, bindDraft } = editor;
  const { saveBlock } = usePageWrites();
  const avatarUpload = useAvatarUpload();

  function createBlockBase() {
    const position = getNextBlockPosition(blocks);
    return {
      id: randomUUID(),
      pageId: page.id,
      position,
      visible: true,
      startsAt: null,
      endsAt: null,
    };
  }

  function addBlock(block: Block) {
    saveBlock(block);
    setSheet({ type: 'block', blockId: block.id });
  }

  function findProductBlock(productId: string) {
    return blocks.find((block) => block.kind === 'product' && block.productId === productId);
  }

  function chooseProduct(productId: string) {
    const block = findProductBlock(productId);
    if (block) setSheet({ type: 'block', blockId: block.id });
    else addBlock({ ...createBlockBase(), kind: 'product', productId, cardSize: 'compact' });
  }

  if (!sheet) return null;
  switch (sheet.type) {
    case 'profile':
      return (
        <ProfileSheet
          page={page}
          avatarUpload={avatarUpload}
          bindDraft={bindDraft}
          onClose={closeSheet}
        />
      );
    case 'add':
      return (
        <AddBlockSheet
          onChooseLink={() => addBlock({ ...createBlockBase(), kind: 'link', label: '', url: '' })}
          onChooseProduct={() => setSheet({ type: 'products' })}
          onClose={closeSheet}
        />
      );
    case 'products':
      return (
        <ProductPickerSheet
          isProductOnPage={(productId) => findProductBlock(productId) !== undefined}
          onChoose={chooseProduct}
          onClose={closeSheet}
        />
      );
    case 'block': {
      const block = blocks.find(({ id }) => id === sheet.blockId);
      if (!block) return null;
      return <BlockSheet key={block.id} block={block} bindDraft={bindDraft} onClose={closeSheet} />;
    }
  }
}
