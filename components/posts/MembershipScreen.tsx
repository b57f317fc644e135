import type { PropsWithChildren, ReactNode } from 'react';

import { useTranslation } from '@/contexts/language';
import { useProduct } from '@/hooks/products/useProducts';

import { NotFoundState } from '../ui/NotFoundState';
import { QueryContent } from '../ui/QueryContent';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';

interface MembershipScreenProps extends PropsWithChildren {
  productId: string;
  title: string;
  actions?: ReactNode;
}

/** Shows its children only for a membership of the signed-in creator. */
export function MembershipScreen({ productId, title, actions, children }: MembershipScreenProps) {
  const { translate } = useTranslation();
  const productQuery = useProduct(productId);

  return (
    <Screen>
      <ScreenHeader
        title={title}
        subtitle={productQuery.data?.title || undefined}
        offlineMessage={translate('posts.offline')}
        actions={actions}
      />
      {/* The content reports a lost connection itself, so a cached product hides this query's. */}
      <QueryContent query={productQuery.data ? { ...productQuery, error: null } : productQuery}>
        {({ type }) => (type === 'membership' ? children : <NotFoundState />)}
      </QueryContent>
    </Screen>
  );
}
