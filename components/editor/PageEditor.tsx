import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { toast } from 'sonner-native';

import { useTranslation } from '@/contexts/language';
import type { Block } from '@/domain/block';
import { limits } from '@/domain/limits';
import type { Page } from '@/domain/page';
import { pageThemes } from '@/domain/pageThemes';
import { useEditorState } from '@/hooks/editor/useEditorState';

import { AddBlockButton } from './AddBlockButton';
import { BlockList } from './BlockList';
import { ConfirmationDialog } from '../ui/ConfirmationDialog';
import { OpenSheet } from './sheets/OpenSheet';

/** Must be a direct child of `Screen`: `KeyboardAvoidingView` takes its position from its parent. */
export function PageEditor({ page, blocks }: { page: Page; blocks: Block[] }) {
  const { translate } = useTranslation();
  const insets = useSafeAreaInsets();
  const editor = useEditorState(blocks);

  function openAddSheet() {
    if (blocks.length >= limits.maxBlockCount) toast.error(translate('editor.tooManyBlocks'));
    else editor.setSheet({ type: 'add' });
  }

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={{ flex: 1 }}
    >
      <LinearGradient colors={pageThemes[page.theme].background} style={StyleSheet.absoluteFill} />
      <BlockList
        page={page}
        blocks={blocks}
        sheet={editor.sheet}
        onOpenSheet={editor.setSheet}
        onAddBlock={openAddSheet}
      />
      <OpenSheet page={page} blocks={blocks} editor={editor} />
      {!editor.sheet && <AddBlockButton onPress={openAddSheet} />}
      {editor.isConfirmingDiscard && (
        <ConfirmationDialog
          title={translate('editor.tooLongTitle')}
          message={translate('editor.tooLongMessage')}
          confirmLabel={translate('common.discard')}
          onConfirm={editor.discardDrafts}
          onCancel={editor.keepDrafts}
        />
      )}
    </KeyboardAvoidingView>
  );
}
