import type { PropsWithChildren } from 'react';

import { SheetScrollView } from '../../ui/SheetScrollView';

export function SheetContent({ children }: PropsWithChildren) {
  return <SheetScrollView className="pt-1">{children}</SheetScrollView>;
}
