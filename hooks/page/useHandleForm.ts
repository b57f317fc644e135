import { useState } from 'react';

import { useIsOnline } from '@/contexts/connectivity';
import { getErrorCode } from '@/domain/errors';

import { useHandleAvailability } from './useHandleAvailability';
import { useAction } from '../queries/useAction';

/** Claims a first handle, or with `currentHandle` changes it. */
export function useHandleForm(currentHandle?: string) {
  const isOnline = useIsOnline();
  const [input, setInput] = useState(currentHandle ?? '');
  const { availability, refetchAvailability } = useHandleAvailability(input, currentHandle);
  const save = useAction(currentHandle ? 'changeHandle' : 'claimHandle');
  const isSaving = save.isPending || save.isSuccess;

  return {
    input,
    availability,
    refetchAvailability,
    isSaving,
    /** The handle to save, or `null` while there is none or the phone is offline. */
    savableHandle: availability.status === 'available' && isOnline ? availability.handle : null,
    /** A handle that was taken meanwhile is reported by `availability` instead. */
    saveError: getErrorCode(save.error) === 'handle-unavailable' ? null : save.error,

    changeInput: (text: string) => {
      if (save.isError) save.reset();
      setInput(text);
    },

    saveHandle: (handle: string, onSuccess?: () => void) =>
      save.mutate({ handle }, { onSuccess, onError: refetchAvailability }),
  };
}

export type HandleFormState = ReturnType<typeof useHandleForm>;
