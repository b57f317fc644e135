import { getLengthErrorCode, type PageTextField } from '@/domain/pageText';

export type Sheet = { type: 'profile' | 'add' | 'products' } | { type: 'block'; blockId: string };

interface EditorState {
  sheet: Sheet | null;
  /** What was typed in the open sheet. A text over its limit exists only here. */
  drafts: { field: PageTextField; text: string }[];
  /** A change of sheet that waits for the user to confirm the loss of a text over its limit. */
  blockedChange: { sheet: Sheet | null } | null;
}

type EditorAction =
  | { type: 'setSheet'; sheet: Sheet | null }
  | { type: 'setDraft'; field: PageTextField; text: string }
  | { type: 'discardDrafts' | 'keepDrafts' };

export const INITIAL_EDITOR_STATE: EditorState = { sheet: null, drafts: [], blockedChange: null };

/** The profile is stored in the page document, so it has no block id of its own. */
export const PROFILE_ROW_ID = '#profile';

export function getSelectedRowId(sheet: Sheet | null): string | null {
  if (sheet?.type === 'block') return sheet.blockId;
  return sheet?.type === 'profile' ? PROFILE_ROW_ID : null;
}

export function hasDraftOverLimit({ drafts }: EditorState): boolean {
  return drafts.some(({ field, text }) => getLengthErrorCode(field, text) !== undefined);
}

export function reduceEditorState(state: EditorState, action: EditorAction): EditorState {
  switch (action.type) {
    case 'setSheet': {
      const { sheet } = action;
      const rowId = getSelectedRowId(sheet);
      if (rowId !== null && rowId === getSelectedRowId(state.sheet)) return state;
      if (hasDraftOverLimit(state)) return { ...state, blockedChange: { sheet } };
      return { ...INITIAL_EDITOR_STATE, sheet };
    }
    case 'setDraft': {
      const { field, text } = action;
      const otherDrafts = state.drafts.filter((draft) => draft.field !== field);
      return { ...state, drafts: [...otherDrafts, { field, text }] };
    }
    case 'discardDrafts':
      return { ...INITIAL_EDITOR_STATE, sheet: state.blockedChange?.sheet ?? null };
    case 'keepDrafts':
      return { ...state, blockedChange: null };
  }
}
