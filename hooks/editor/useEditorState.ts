import { useFocusEffect } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useCallback, useReducer } from 'react';
import { BackHandler, Platform } from 'react-native';

import type { Block } from '@/domain/block';
import { getLengthErrorCode, type PageTextField } from '@/domain/pageText';

import {
  hasDraftOverLimit,
  INITIAL_EDITOR_STATE,
  reduceEditorState,
  type Sheet,
} from './editorState';

export interface DraftBinding {
  field: PageTextField;
  value: string;
  onChangeText: (text: string) => void;
}

/** Connects a text field to its draft. `saveText` receives only texts within the field's limit. */
export type BindDraft = (
  field: PageTextField,
  savedText: string,
  saveText: (text: string) => void,
) => DraftBinding;

function useAndroidBack(isEnabled: boolean, onBack: () => void): void {
  useFocusEffect(
    useCallback(() => {
      if (!isEnabled || Platform.OS !== 'android') return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onBack();
        return true;
      });
      return () => subscription.remove();
    }, [isEnabled, onBack]),
  );
}

/** Holds the open sheet and the text typed in it. */
export function useEditorState(blocks: Block[]) {
  const [state, dispatch] = useReducer(reduceEditorState, INITIAL_EDITOR_STATE);
  const { sheet, drafts, blockedChange } = state;
  // Every row receives `setSheet`, so a new identity would re-render all of them.
  const setSheet = useCallback(
    (next: Sheet | null) => dispatch({ type: 'setSheet', sheet: next }),
    [],
  );
  const closeSheet = useCallback(() => setSheet(null), [setSheet]);

  // The open block can be deleted, here or on another device.
  if (sheet?.type === 'block' && !blocks.some(({ id }) => id === sheet.blockId)) {
    dispatch({ type: 'discardDrafts' });
  }

  useAndroidBack(sheet !== null, closeSheet);
  usePreventRemove(hasDraftOverLimit(state), closeSheet);

  const bindDraft: BindDraft = (field, savedText, saveText) => ({
    field,
    // The draft takes precedence, so that a late snapshot cannot replace text during typing.
    value: drafts.find((draft) => draft.field === field)?.text ?? savedText,
    onChangeText(text) {
      dispatch({ type: 'setDraft', field, text });
      if (getLengthErrorCode(field, text) === undefined) saveText(text);
    },
  });

  return {
    sheet,
    setSheet,
    closeSheet,
    bindDraft,
    isConfirmingDiscard: blockedChange !== null,
    discardDrafts: () => dispatch({ type: 'discardDrafts' }),
    keepDrafts: () => dispatch({ type: 'keepDrafts' }),
  };
}
