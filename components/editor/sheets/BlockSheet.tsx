import { useTranslation } from '@/contexts/language';
import type { Block } from '@/domain/block';
import type { BindDraft } from '@/hooks/editor/useEditorState';
import { usePageWrites } from '@/hooks/editor/usePageWrites';

import { InlineSheet } from './InlineSheet';
import { LinkFields } from './LinkFields';
import { ProductBlockSettings } from './ProductBlockSettings';
import { SheetContent } from './SheetContent';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { useUndoToast } from '../../ui/useUndoToast';

interface BlockSheetProps {
  block: Block;
  bindDraft: BindDraft;
  onClose: () => void;
}

export function BlockSheet({ block, bindDraft, onClose }: BlockSheetProps) {
  const { translate } = useTranslation();
  const { saveBlock, deleteBlock } = usePageWrites();
  const showUndoToast = useUndoToast();

  /** Undo saves the block under its id and position, so it also works after the delete is sent. */
  function deleteWithUndo() {
    deleteBlock(block.id);
    showUndoToast(translate('editor.deleted'), () => saveBlock(block));
  }

  return (
    <InlineSheet
      title={translate(`editor.${block.kind}`)}
      onClose={onClose}
      actions={
        <>
          <IconButton
            icon={block.visible ? 'eye-outline' : 'eye-off-outline'}
            label={translate(block.visible ? 'editor.hide' : 'editor.show')}
            onPress={() => saveBlock({ ...block, visible: !block.visible })}
          />
          <IconButton
            isDestructive
            icon="trash-outline"
            label={translate('editor.delete')}
            onPress={deleteWithUndo}
          />
          <Button isCompact label={translate('common.done')} onPress={onClose} />
        </>
      }
    >
      <SheetContent>
        {block.kind === 'link' && (
          <LinkFields block={block} bindDraft={bindDraft} onSubmit={onClose} />
        )}
        {block.kind === 'product' && <ProductBlockSettings productId={block.productId} />}
      </SheetContent>
    </InlineSheet>
  );
}
