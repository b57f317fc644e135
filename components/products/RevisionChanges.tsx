import { useTranslation } from '@/contexts/language';
import type { Product } from '@/domain/product';
import { hasOpenRevision } from '@/domain/productChanges';
import { useProductChanges } from '@/hooks/products/useProductChanges';

import { ChangeRow } from './ChangeRow';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { InlineQueryContent } from '../ui/InlineQueryContent';

function ChangesCard({ product }: { product: Product }) {
  const { translate } = useTranslation();
  const changesQuery = useProductChanges(product);

  return (
    <Card className="gap-3">
      <AppText role="heading" variant="strong">
        {translate('products.changesTitle')}
      </AppText>
      <InlineQueryContent query={changesQuery}>
        {(changes) =>
          changes.length === 0 ? (
            <AppText color="secondary">{translate('products.noChanges')}</AppText>
          ) : (
            changes.map((change, index) => <ChangeRow key={index} change={change} />)
          )
        }
      </InlineQueryContent>
    </Card>
  );
}

/** Shows what differs from the approved copy. Renders nothing for a product without a revision. */
export function RevisionChanges({ product }: { product: Product }) {
  return hasOpenRevision(product) ? <ChangesCard product={product} /> : null;
}
