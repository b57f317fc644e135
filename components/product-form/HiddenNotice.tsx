import { useIsOnline } from '@/contexts/connectivity';
import { useTranslation } from '@/contexts/language';
import { useProductVisibility } from '@/hooks/products/useProductActions';

import { Button } from '../ui/Button';
import { FailureNotice } from '../ui/FailureNotice';
import { Notice } from '../ui/Notice';

export function HiddenNotice({ productId }: { productId: string }) {
  const { translate } = useTranslation();
  const isOnline = useIsOnline();
  const visibility = useProductVisibility(productId);
  const showProduct = () => visibility.mutate(true);

  return (
    <>
      <Notice tone="neutral" icon="eye-off" message={translate('productForm.hiddenNote')}>
        {isOnline && (
          <Button
            isCompact
            variant="on-tint"
            label={translate('productForm.show')}
            isBusy={visibility.isPending}
            onPress={showProduct}
          />
        )}
      </Notice>
      <FailureNotice error={visibility.error} onRetry={showProduct} />
    </>
  );
}
