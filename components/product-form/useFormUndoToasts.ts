import { useEffect, useEffectEvent, useRef } from 'react';

import { toast } from '@/services/toast';

import { useUndoToast } from '../ui/useUndoToast';

/** Undo edits the open form, so its toasts are dismissed when the form closes. */
export function useFormUndoToasts() {
  const showRemovalToast = useUndoToast();
  const toastIdsRef = useRef<(string | number)[]>([]);

  function showUndoToast(message: string, onUndo: () => void) {
    toastIdsRef.current.push(showRemovalToast(message, onUndo));
  }

  function dismissUndoToasts() {
    for (const toastId of toastIdsRef.current.splice(0)) toast.dismiss(toastId);
  }

  const dismissAtClose = useEffectEvent(dismissUndoToasts);
  useEffect(() => () => dismissAtClose(), []);

  return { showUndoToast, dismissUndoToasts };
}
