import { useLocalSearchParams, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { createStore, useStore } from 'zustand';

import type { Block } from '@/domain/block';
import { getLengthErrorCode, type PageTextField } from '@/domain/pageText';

import {
  createInitialState,
  type EditorAction,
  getParentSheet,
  getSelectedBlockId,
  hasDraftOverLimit,
  reduceEditorState,
  type Sheet,
} from './editorState';
import { useAndroidBack } from './useAndroidBack';
import { usePageWrites } from './usePageWrites';

export interface DraftBinding {
  field: PageTextField;
  value: string;
  onChangeText: (text: string) => void;
}

/**
 * Connects a text field to its draft. `saveText` receives only texts within the field's limit.
 * A sheet that has `field` more than once gives each a `name`.
 */
export type BindDraft = (
  field: PageTextField,
  savedText: string,
  saveText: (text: string) => void,
  name?: string,
) => DraftBinding;

/** Holds the open sheet and the text typed in it. A block that is left empty is deleted. */
export function useEditorState(blocks: Block[] | undefined) {
  const navigation = useNavigation();
  const { deleteBlockIfEmpty } = usePageWrites();
  const { sheet: sheetName } = useLocalSearchParams<{ sheet?: string }>();
  const [store] = useState(() => createStore(() => createInitialState(sheetName)));
  const state = useStore(store);
  const { sheet, drafts, blockedChange } = state;

  // Every row receives `setSheet`, so a new identity would re-render all of them.
  const actions = useMemo(() => {
    function dispatch(action: EditorAction) {
      const previousBlockId = getSelectedBlockId(store.getState().sheet);
      store.setState((current) => reduceEditorState(current, action));
      const blockId = getSelectedBlockId(store.getState().sheet);
      if (previousBlockId && previousBlockId !== blockId) deleteBlockIfEmpty(previousBlockId);
    }
    const setSheet = (next: Sheet | null) => dispatch({ type: 'setSheet', sheet: next });
    return { dispatch, setSheet, closeSheet: () => setSheet(null) };
  }, [store, deleteBlockIfEmpty]);
  const { dispatch, setSheet, closeSheet } = actions;
  const openParentSheet = useCallback(() => setSheet(getParentSheet(sheet)), [setSheet, sheet]);

  // The selected block can be deleted, here or on another device.
  const selectedBlockId = getSelectedBlockId(sheet);
  const isBlockMissing = !!selectedBlockId && !blocks?.some(({ id }) => id === selectedBlockId);
  useEffect(() => {
    if (isBlockMissing) dispatch({ type: 'discardDrafts' });
  }, [isBlockMissing, dispatch]);

  useEffect(() => navigation.addListener('beforeRemove', closeSheet), [navigation, closeSheet]);
  usePreventRemove(hasDraftOverLimit(state), closeSheet);
  useAndroidBack(sheet !== null, openParentSheet);

  const bindDraft: BindDraft = (field, savedText, saveText, name = field) => ({
    field,
    // The draft takes precedence, so that a late snapshot cannot replace text during typing.
    value: drafts.find((draft) => draft.name === name)?.text ?? savedText,
    onChangeText(text) {
      dispatch({ type: 'setDraft', draft: { name, field, text } });
      if (getLengthErrorCode(field, text) === undefined) saveText(text);
    },
  });

  return {
    sheet,
    setSheet,
    closeSheet,
    openParentSheet,
    bindDraft,
    isConfirmingDiscard: blockedChange !== null,
    discardDrafts: () => dispatch({ type: 'discardDrafts' }),
    keepDrafts: () => dispatch({ type: 'keepDrafts' }),
  };
}

export type Editor = ReturnType<typeof useEditorState>;
