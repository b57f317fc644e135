import { useIsOnline } from '@/contexts/connectivity';
import { useTranslation } from '@/contexts/language';
import type { Product } from '@/domain/product';
import { useAction } from '@/hooks/queries/useAction';

import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { FailureNotice } from '../ui/FailureNotice';
import { IconRow } from '../ui/IconRow';

export function VisibilityCard({ product: { id, isHidden } }: { product: Product }) {
  const { translate } = useTranslation();
  const isOnline = useIsOnline();
  const visibility = useAction('setProductVisibility');
  const toggleVisibility = () => visibility.mutate({ productId: id, isVisible: isHidden });
  const detailKey = isHidden ? 'productForm.hiddenDetail' : 'productForm.onSaleDetail';

  return (
    <Card isDense className="gap-3">
      <IconRow
        icon={isHidden ? 'eye-off-outline' : 'eye-outline'}
        tone={isHidden ? 'neutral' : 'accent'}
        title={translate(isHidden ? 'productForm.notOnSale' : 'productForm.onSale')}
        detail={translate(isOnline ? detailKey : 'common.needsConnection')}
      >
        <Button
          isCompact
          variant="secondary"
          label={translate(isHidden ? 'productForm.show' : 'productForm.hide')}
          isBusy={visibility.isPending}
          isDisabled={!isOnline}
          onPress={toggleVisibility}
        />
      </IconRow>
      <FailureNotice
        error={visibility.error}
        onRetry={() => visibility.variables && visibility.mutate(visibility.variables)}
      />
    </Card>
  );
}
