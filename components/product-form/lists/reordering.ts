import { useSelector } from '@tanstack/react-form';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import type { AccessibilityActionEvent } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';

import { useTranslation } from '@/contexts/language';

import { useFormActions } from '../productFormContext';

export const DRAG_DELAY_MS = 300;

export type ListField = 'assets' | 'questions';

export function useMoveItem(field: ListField) {
  const { form } = useFormActions();

  return (fromIndex: number, toIndex: number) => {
    void impactAsync(ImpactFeedbackStyle.Light);
    form.moveFieldValues(field, fromIndex, toIndex);
  };
}

/** The moves of one item, for its buttons and its accessibility actions. */
export function useItemMoves(field: ListField, index: number) {
  const { translate } = useTranslation();
  const { form } = useFormActions();
  const itemCount = useSelector(form.store, ({ values }) => values[field].length);
  const moveItem = useMoveItem(field);
  const moves = [
    { name: 'moveUp', icon: 'arrow-up', toIndex: index - 1 },
    { name: 'moveDown', icon: 'arrow-down', toIndex: index + 1 },
  ] as const;

  return moves.map(({ name, icon, toIndex }) => ({
    name,
    icon,
    label: translate(`productContent.${name}`),
    isPossible: toIndex >= 0 && toIndex < itemCount,
    applyMove: () => moveItem(index, toIndex),
  }));
}

/** Returns the props that let a row's pressable be moved by a drag or by a screen reader. */
export function useReorderProps(field: ListField, index: number) {
  const startDrag = useReorderableDrag();
  const moves = useItemMoves(field, index).filter(({ isPossible }) => isPossible);

  return {
    delayLongPress: DRAG_DELAY_MS,
    onLongPress() {
      void impactAsync(ImpactFeedbackStyle.Medium);
      startDrag();
    },
    accessibilityActions: moves.map(({ name, label }) => ({ name, label })),
    onAccessibilityAction({ nativeEvent }: AccessibilityActionEvent) {
      moves.find(({ name }) => name === nativeEvent.actionName)?.applyMove();
    },
  };
}
