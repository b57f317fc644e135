import { createContext, type PropsWithChildren } from 'react';

import type { BlockTaps } from '@/domain/insights';
import { useBlockTaps } from '@/hooks/insights/useInsights';

/** `undefined` until the counts have loaded. The editor works without them. */
export const BlockTapsContext = createContext<BlockTaps | undefined>(undefined);

/** Gives the counts to the badges directly, so that they are not a prop of the memoized rows. */
export function BlockTapsProvider({ children }: PropsWithChildren) {
  return <BlockTapsContext value={useBlockTaps().data}>{children}</BlockTapsContext>;
}
