import { useServices } from '@/contexts/services';
import { useSession } from '@/contexts/session';
import type { Page } from '@/domain/page';
import { queryKeys } from '@/services/account/queryKeys';
import { mapSource } from '@/services/firebase/deriveSources';

import { useSetupFlag } from './useSetupFlag';
import { useLiveQuery } from '../queries/useLiveQuery';
import { useQueryWithWrites } from '../queries/useQueuedWrites';

export interface SetupStep {
  name: 'photo' | 'link' | 'product' | 'share';
  isDone: boolean;
}

function useHasLink() {
  const { pagesRepository } = useServices().backend;
  const { userId } = useSession();
  const query = useLiveQuery({
    queryKey: queryKeys.setup('has-link'),
    source: mapSource(pagesRepository.watchOneLinkBlock(userId), (links) => links.length > 0),
  });
  return useQueryWithWrites(
    query,
    (hasLink, write) => hasLink || (write.type === 'saveBlock' && write.block.kind === 'link'),
  );
}

function useHasProduct() {
  const { productsRepository } = useServices().backend;
  const { userId } = useSession();
  const query = useLiveQuery({
    queryKey: queryKeys.setup('has-product'),
    source: mapSource(
      productsRepository.watchOwnProducts(userId, null, 1),
      ({ items }) => items.length > 0,
    ),
  });
  return useQueryWithWrites(
    query,
    (hasProduct, write) => hasProduct || write.type === 'saveProduct',
  );
}

/** The steps of a new creator, or `undefined` while one of them is not known. */
export function useSetupSteps(page: Page): SetupStep[] | undefined {
  const hasLink = useHasLink().data;
  const hasProduct = useHasProduct().data;
  const hasShared = useSetupFlag('has-shared').isSet;
  if (hasLink === undefined || hasProduct === undefined) return undefined;

  return [
    { name: 'photo', isDone: page.avatarKey !== null },
    { name: 'link', isDone: hasLink },
    { name: 'product', isDone: hasProduct },
    { name: 'share', isDone: hasShared },
  ];
}
