import { getLengthErrorCode, type PageTextField } from '@/domain/pageText';

export type Sheet =
  | { type: 'profile' | 'socialLinks' | 'theme' | 'add' | 'products' }
  | { type: 'block' | 'schedule'; blockId: string };

interface Draft {
  /** Distinguishes the fields of one sheet. */
  name: string;
  field: PageTextField;
  text: string;
}

interface EditorState {
  sheet: Sheet | null;
  /** What was typed in the open sheet. A text over its limit exists only here. */
  drafts: Draft[];
  /** A change of sheet that waits for the user to confirm the loss of a text over its limit. */
  blockedChange: { sheet: Sheet | null } | null;
}

export type EditorAction =
  | { type: 'setSheet'; sheet: Sheet | null }
  | { type: 'setDraft'; draft: Draft }
  | { type: 'discardDrafts' | 'keepDrafts' };

const INITIAL_EDITOR_STATE: EditorState = { sheet: null, drafts: [], blockedChange: null };

/** `sheetName` is the route's `sheet` parameter, with which the Sell tab's checklist opens a step. */
export function createInitialState(sheetName: string | undefined): EditorState {
  const isKnownSheet = sheetName === 'profile' || sheetName === 'add';
  return { ...INITIAL_EDITOR_STATE, sheet: isKnownSheet ? { type: sheetName } : null };
}

export function getSelectedBlockId(sheet: Sheet | null): string | null {
  return sheet && 'blockId' in sheet ? sheet.blockId : null;
}

export function isProfileSelected(sheet: Sheet | null): boolean {
  return sheet?.type === 'profile' || sheet?.type === 'socialLinks';
}

/** Returns the sheet from which `sheet` is opened, or `null` if it is opened from the page. */
export function getParentSheet(sheet: Sheet | null): Sheet | null {
  if (sheet?.type === 'schedule') return { type: 'block', blockId: sheet.blockId };
  if (sheet?.type === 'socialLinks') return { type: 'profile' };
  return sheet?.type === 'products' ? { type: 'add' } : null;
}

export function hasDraftOverLimit({ drafts }: EditorState): boolean {
  return drafts.some(({ field, text }) => getLengthErrorCode(field, text) !== undefined);
}

function isSameSheet(first: Sheet | null, second: Sheet | null): boolean {
  return first?.type === second?.type && getSelectedBlockId(first) === getSelectedBlockId(second);
}

export function reduceEditorState(state: EditorState, action: EditorAction): EditorState {
  switch (action.type) {
    case 'setSheet': {
      const { sheet } = action;
      if (isSameSheet(sheet, state.sheet)) return state;
      if (hasDraftOverLimit(state)) return { ...state, blockedChange: { sheet } };
      return { ...INITIAL_EDITOR_STATE, sheet };
    }
    case 'setDraft': {
      const otherDrafts = state.drafts.filter(({ name }) => name !== action.draft.name);
      return { ...state, drafts: [...otherDrafts, action.draft] };
    }
    case 'discardDrafts':
      return { ...INITIAL_EDITOR_STATE, sheet: state.blockedChange?.sheet ?? null };
    case 'keepDrafts':
      return { ...state, blockedChange: null };
  }
}
