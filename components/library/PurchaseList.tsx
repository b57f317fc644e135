import { useTranslation } from '@/contexts/language';
import type { Entitlement } from '@/domain/order';
import { type ProductType, productTypeSchema } from '@/domain/product';

import { PurchaseRow } from './PurchaseRow';
import { CardList } from '../ui/CardList';
import { SectionTitle } from '../ui/SectionTitle';

/** Returns each product type that has a purchase, followed by its purchases. */
function groupByProductType(entitlements: Entitlement[]): (ProductType | Entitlement)[] {
  return productTypeSchema.options.flatMap((type) => {
    const group = entitlements.filter(({ productType }) => productType === type);
    return group.length === 0 ? [] : [type, ...group];
  });
}

export function PurchaseList({ entitlements }: { entitlements: Entitlement[] }) {
  const { translate } = useTranslation();

  return (
    <CardList
      data={groupByProductType(entitlements)}
      keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
      getItemType={(item) => (typeof item === 'string' ? 'heading' : 'purchase')}
      renderItem={({ item }) =>
        typeof item === 'string' ? (
          <SectionTitle title={translate(`library.${item}`)} />
        ) : (
          <PurchaseRow entitlement={item} />
        )
      }
    />
  );
}
