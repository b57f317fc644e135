import { skipToken, useQuery } from '@tanstack/react-query';

import { useSession } from '@/contexts/session';
import { queryKeys } from '@/services/account/queryKeys';

const TEXT_SCALES = [0.8, 0.9, 1, 1.15, 1.3, 1.5, 1.75, 2];

/** The reader's text size for all books, which the account's cache stores on this device. */
export function useTextScale() {
  const { queryClient } = useSession();
  const queryKey = queryKeys.readerTextScale;
  const { data: textScale = 1 } = useQuery<number>({ queryKey, queryFn: skipToken });

  return {
    textScale,
    smallerScale: TEXT_SCALES.findLast((scale) => scale < textScale),
    largerScale: TEXT_SCALES.find((scale) => scale > textScale),
    setTextScale: (scale: number) => queryClient.setQueryData(queryKey, scale),
  };
}
