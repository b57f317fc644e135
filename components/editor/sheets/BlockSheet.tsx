import { useTranslation } from '@/contexts/language';
import type { Block } from '@/domain/block';
import { isBlockEmpty } from '@/domain/pageText';
import type { Editor } from '@/hooks/editor/useEditorState';
import { usePageWrites } from '@/hooks/editor/usePageWrites';

import { DraftField } from './DraftField';
import { InlineSheet } from './InlineSheet';
import { LinkFields } from './LinkFields';
import { MoveButtons } from './MoveButtons';
import { ProductBlockSettings } from './ProductBlockSettings';
import { SheetContent } from './SheetContent';
import { SheetRow } from './SheetRow';
import { IconButton } from '../../ui/IconButton';
import { useBlockActions } from '../useBlockActions';
import { useScheduleSummary } from '../useScheduleSummary';

interface BlockSheetProps {
  block: Block;
  index: number;
  blockCount: number;
  editor: Editor;
}

export function BlockSheet({ block, index, blockCount, editor }: BlockSheetProps) {
  const { bindDraft, setSheet, closeSheet } = editor;
  const { translate } = useTranslation();
  const { updateBlock } = usePageWrites();
  const { deleteWithUndo } = useBlockActions();
  const scheduleSummary = useScheduleSummary(block);

  return (
    <InlineSheet
      title={translate(`editor.${block.kind}`)}
      onClose={closeSheet}
      actions={
        <>
          <IconButton
            icon={block.visible ? 'eye-outline' : 'eye-off-outline'}
            label={translate(block.visible ? 'editor.hide' : 'editor.show')}
            onPress={() => updateBlock(block.id, { visible: !block.visible })}
          />
          <IconButton
            isDestructive
            icon="trash-outline"
            label={translate('editor.delete')}
            onPress={() => deleteWithUndo(block)}
          />
        </>
      }
    >
      <SheetContent>
        {block.kind === 'link' && (
          <LinkFields block={block} bindDraft={bindDraft} onSubmit={closeSheet} />
        )}
        {block.kind === 'product' && <ProductBlockSettings block={block} />}
        {block.kind === 'text' && (
          <DraftField
            {...bindDraft('body', block.body, (body) => updateBlock(block.id, { body }))}
            multiline
            label={translate('editor.body')}
            placeholder={translate('editor.bodyPlaceholder')}
            autoFocus={isBlockEmpty(block)}
          />
        )}
        <SheetRow
          icon="time-outline"
          label={translate('editor.schedule')}
          value={scheduleSummary?.label ?? translate('editor.alwaysShown')}
          onPress={() => setSheet({ type: 'schedule', blockId: block.id })}
        />
        {blockCount > 1 && <MoveButtons index={index} blockCount={blockCount} />}
      </SheetContent>
    </InlineSheet>
  );
}
