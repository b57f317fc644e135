import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTranslation } from '@/contexts/language';
import type { Block } from '@/domain/block';
import type { Page } from '@/domain/page';
import { pageThemes } from '@/domain/pageThemes';
import type { Editor } from '@/hooks/editor/useEditorState';

import { AddBlockButton } from './AddBlockButton';
import { BlockList } from './BlockList';
import { BlockTapsProvider } from './BlockTapsProvider';
import { ConfirmationDialog } from '../ui/ConfirmationDialog';
import { OpenSheet } from './sheets/OpenSheet';
import { useBlockActions } from './useBlockActions';

interface PageEditorProps {
  page: Page;
  blocks: Block[];
  editor: Editor;
}

/** Must be a direct child of `Screen`: `KeyboardAvoidingView` takes its position from its parent. */
export function PageEditor({ page, blocks, editor }: PageEditorProps) {
  const { translate } = useTranslation();
  const insets = useSafeAreaInsets();
  const { checkBlockLimit } = useBlockActions();

  function openAddSheet() {
    if (checkBlockLimit()) editor.setSheet({ type: 'add' });
  }

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={{ flex: 1 }}
    >
      <LinearGradient colors={pageThemes[page.theme].background} style={StyleSheet.absoluteFill} />
      <BlockTapsProvider>
        <BlockList
          page={page}
          blocks={blocks}
          sheet={editor.sheet}
          onOpenSheet={editor.setSheet}
          onAddBlock={openAddSheet}
        />
      </BlockTapsProvider>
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
