import { View } from 'react-native';

import { useTranslation } from '@/contexts/language';
import { calculateCommission } from '@/domain/commission';
import {
  discountCodeSchema,
  type DiscountFormValues,
  reductionInputSchemas,
} from '@/domain/discountInputs';
import { calculateDiscount } from '@/domain/discountRules';
import { limits } from '@/domain/limits';
import { formatKrw } from '@/domain/price';
import { usePlanTier } from '@/hooks/account/usePlanTier';
import { useProductsWithApproval } from '@/hooks/discounts/useProductsWithApproval';
import { usePurchasedProduct } from '@/hooks/library/useLibrary';

import { CommissionBreakdown } from '../../orders/CommissionBreakdown';
import { AppText } from '../../ui/AppText';
import { Notice } from '../../ui/Notice';

/** Used until the approved copy of a product is known. */
const EXAMPLE_PRICE_KRW = 20_000;

/** Prices the chosen product, or the newest one. Renders nothing until `value` is valid. */
export function DiscountExample({ values }: { values: DiscountFormValues }) {
  const { translate } = useTranslation();
  const { kind, productId } = values;
  const tier = usePlanTier();
  const products = useProductsWithApproval().data?.items ?? [];
  const product = usePurchasedProduct(productId ?? products[0]?.id ?? null).data;
  const value = reductionInputSchemas[kind].safeParse(values.value).data;
  if (value === undefined || !tier) return null;

  const priceKrw = product?.priceKrw ?? EXAMPLE_PRICE_KRW;
  const { discountKrw, isCapped } = calculateDiscount(priceKrw, { kind, value });
  const code = discountCodeSchema.safeParse(values.code).data ?? '';
  const isMembership = product?.type === 'membership';
  const coversMembership =
    isMembership || (productId === null && products.some(({ type }) => type === 'membership'));

  return (
    <View className="gap-2">
      <AppText variant="label" color="secondary" numberOfLines={1}>
        {product
          ? translate('discounts.exampleOf', { title: product.title })
          : translate('discounts.example')}
      </AppText>
      <CommissionBreakdown
        split={calculateCommission(priceKrw - discountKrw, tier)}
        redemption={{ code, discountKrw }}
        amountLabel={translate(isMembership ? 'discounts.firstMonthPays' : 'discounts.buyerPays')}
        netLabel={translate('productForm.youReceive')}
      />
      {isCapped && (
        <Notice
          tone="warning"
          icon="information-circle"
          message={translate('discounts.minimumNote', { amount: formatKrw(limits.minPriceKrw) })}
        />
      )}
      {coversMembership && <Notice tone="info" message={translate('discounts.membershipNote')} />}
    </View>
  );
}
