import { useTranslation } from '@/contexts/language';
import type { Block } from '@/domain/block';
import { isScheduleValid } from '@/domain/blockSchedule';
import type { Editor } from '@/hooks/editor/useEditorState';

import { InlineSheet } from './InlineSheet';
import { ScheduleBoundField } from './ScheduleBoundField';
import { SheetContent } from './SheetContent';
import { FieldMessage } from '../../ui/FieldMessage';

export function ScheduleSheet({ block, editor }: { block: Block; editor: Editor }) {
  const { translate } = useTranslation();

  return (
    <InlineSheet
      title={translate('editor.schedule')}
      onBack={editor.openParentSheet}
      onClose={editor.closeSheet}
    >
      <SheetContent>
        <ScheduleBoundField block={block} bound="startsAt" />
        <ScheduleBoundField block={block} bound="endsAt" />
        <FieldMessage
          error={isScheduleValid(block) ? undefined : translate('editor.endBeforeStart')}
          hint={translate('editor.scheduleHint')}
        />
      </SheetContent>
    </InlineSheet>
  );
}
