import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useServices } from '@/contexts/services';
import { useSession } from '@/contexts/session';
import { handleSchema } from '@/domain/handle';
import { getValidationCode, type ValidationCode } from '@/domain/validation';

const INPUT_DEBOUNCE_MS = 300;

export type HandleAvailability =
  | { status: 'empty' | 'current' | 'checking' | 'unavailable' }
  | { status: 'invalid'; code: ValidationCode }
  | { status: 'failed'; error: Error }
  | { status: 'available'; handle: string };

function useDebouncedValue(value: string): string {
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedValue(value), INPUT_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return debouncedValue;
}

/** The status is `available` only after the server has answered for exactly this input. */
export function useHandleAvailability(input: string, currentHandle?: string) {
  const { pagesRepository } = useServices().backend;
  const { userId } = useSession();
  const isTyping = useDebouncedValue(input) !== input;
  const { data: handle = '', error: validationError } = handleSchema.safeParse(input);
  const check = useQuery({
    queryKey: ['handle-availability', handle],
    queryFn: () => pagesRepository.isHandleAvailable(handle, userId),
    enabled: handle !== '' && handle !== currentHandle && !isTyping,
    gcTime: 0,
  });

  function getAvailability(): HandleAvailability {
    if (input.trim() === '') return { status: 'empty' };
    if (handle === currentHandle) return { status: 'current' };
    if (isTyping) return { status: 'checking' };
    const code = getValidationCode(validationError?.issues);
    if (code) return { status: 'invalid', code };
    if (check.isPending || check.isFetching) return { status: 'checking' };
    if (check.isError) return { status: 'failed', error: check.error };
    return check.data ? { status: 'available', handle } : { status: 'unavailable' };
  }

  return { availability: getAvailability(), refetchAvailability: () => void check.refetch() };
}
