import type { Block } from '@/domain/block';
import type { Page } from '@/domain/page';
import type { Editor } from '@/hooks/editor/useEditorState';

import { AddBlockSheet } from './AddBlockSheet';
import { BlockSheet } from './BlockSheet';
import { ProductPickerSheet } from './ProductPickerSheet';
import { ProfileSheet } from './ProfileSheet';
import { ScheduleSheet } from './ScheduleSheet';
import { SocialLinksSheet } from './SocialLinksSheet';
import { ThemeSheet } from './ThemeSheet';
import { type BlockContent, useBlockActions } from '../useBlockActions';

const NEW_BLOCKS = {
  link: { kind: 'link', label: '', url: '' },
  text: { kind: 'text', body: '' },
  divider: { kind: 'divider' },
} as const;

interface OpenSheetProps {
  page: Page;
  blocks: Block[];
  editor: Editor;
}

export function OpenSheet({ page, blocks, editor }: OpenSheetProps) {
  const { sheet, setSheet, closeSheet } = editor;
  const { appendBlock } = useBlockActions();

  function addBlock(content: BlockContent) {
    setSheet({ type: 'block', blockId: appendBlock(content) });
  }

  function chooseKind(kind: Block['kind']) {
    if (kind === 'product') setSheet({ type: 'products' });
    else addBlock(NEW_BLOCKS[kind]);
  }

  function findProductBlock(productId: string) {
    return blocks.find((block) => block.kind === 'product' && block.productId === productId);
  }

  function chooseProduct(productId: string) {
    const block = findProductBlock(productId);
    if (block) setSheet({ type: 'block', blockId: block.id });
    else addBlock({ kind: 'product', productId, cardSize: 'compact' });
  }

  if (!sheet) return null;
  switch (sheet.type) {
    case 'profile':
      return <ProfileSheet page={page} editor={editor} />;
    case 'socialLinks':
      return <SocialLinksSheet links={page.socialLinks} editor={editor} />;
    case 'theme':
      return <ThemeSheet selectedName={page.theme} onClose={closeSheet} />;
    case 'add':
      return <AddBlockSheet onChoose={chooseKind} onClose={closeSheet} />;
    case 'products':
      return (
        <ProductPickerSheet
          isProductOnPage={(productId) => findProductBlock(productId) !== undefined}
          onChoose={chooseProduct}
          onBack={editor.openParentSheet}
          onClose={closeSheet}
        />
      );
    case 'block':
    case 'schedule': {
      const index = blocks.findIndex(({ id }) => id === sheet.blockId);
      const block = blocks[index];
      if (!block) return null;
      if (sheet.type === 'schedule') return <ScheduleSheet block={block} editor={editor} />;
      return (
        <BlockSheet
          key={block.id}
          block={block}
          index={index}
          blockCount={blocks.length}
          editor={editor}
        />
      );
    }
  }
}
