import { useTranslation } from '@/contexts/language';
import { getSocialIconName } from '@/domain/linkIcons';
import type { TapTarget } from '@/hooks/insights/listTapTargets';
import { useProduct } from '@/hooks/products/useProducts';

import { CountRow } from './CountRow';
import { getLinkBlockLabel } from '../editor/getLinkBlockLabel';
import { getLinkIcon } from '../editor/getLinkIcon';
import { getProductAbsenceKey } from '../editor/getProductAbsenceKey';
import { ProductCover } from '../products/ProductCover';
import { IconTile } from '../ui/IconTile';

interface ProductTapRowProps {
  productId: string;
  count: number;
  totalCount: number;
}

function ProductTapRow({ productId, ...counts }: ProductTapRowProps) {
  const { translate } = useTranslation();
  const productQuery = useProduct(productId);
  const product = productQuery.data;

  if (!product) {
    const label = translate(getProductAbsenceKey(productQuery));
    return (
      <CountRow
        {...counts}
        label={label}
        leading={<IconTile icon="cube-outline" tone="neutral" />}
      />
    );
  }
  return (
    <CountRow
      {...counts}
      label={product.title || translate('editor.untitledProduct')}
      leading={<ProductCover type={product.type} coverKey={product.coverKey} size={40} />}
    />
  );
}

export function TapRow({ target, totalCount }: { target: TapTarget; totalCount: number }) {
  const { translate } = useTranslation();
  const counts = { count: target.tapCount, totalCount };

  if (target.type === 'deleted') {
    return (
      <CountRow
        {...counts}
        label={translate('insights.deletedBlocks')}
        leading={<IconTile icon="trash-outline" tone="neutral" />}
      />
    );
  }
  if (target.type === 'social') {
    return (
      <CountRow
        {...counts}
        label={translate('insights.socialIcon', {
          platform: translate(`editor.${target.platform}`),
        })}
        leading={<IconTile icon={getSocialIconName(target.platform)} tone="info" />}
      />
    );
  }
  const { block } = target;
  if (block.kind === 'product') return <ProductTapRow {...counts} productId={block.productId} />;
  return (
    <CountRow
      {...counts}
      label={getLinkBlockLabel(block) || translate('editor.newLink')}
      leading={<IconTile icon={getLinkIcon(block.url)} tone="accent" />}
    />
  );
}
