import { View } from 'react-native';

import { useTranslation } from '@/contexts/language';
import { formatKrw } from '@/domain/price';
import type { Asset } from '@/domain/product';
import { getAssetName, type ProductChange } from '@/domain/productChanges';
import type { MessageKey, Translate } from '@/i18n/createTranslator';
import { type Tone, tones } from '@/theme/tokens';

import { AppText } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';

const APPEARANCES: Record<ProductChange['kind'], [MessageKey, IconName, Tone]> = {
  title: ['products.changedTitle', 'pencil', 'info'],
  price: ['products.changedPrice', 'pricetag', 'info'],
  added: ['products.added', 'add-circle', 'accent'],
  removed: ['products.removed', 'remove-circle', 'danger'],
  renamed: ['products.renamed', 'pencil', 'info'],
  reordered: ['products.reordered', 'swap-vertical', 'info'],
  sample: ['products.sample', 'gift', 'info'],
};

function formatValues(
  change: ProductChange,
  translate: Translate,
): { before?: string; after?: string } {
  const formatOptionalPrice = (priceKrw: number | null) =>
    priceKrw === null ? translate('products.noPrice') : formatKrw(priceKrw);
  const formatSample = (asset: Asset | null) =>
    asset ? getAssetName(asset) : translate('products.noSample');

  switch (change.kind) {
    case 'title':
      return { before: change.before, after: change.after || translate('products.untitled') };
    case 'price':
      return {
        before: formatOptionalPrice(change.before),
        after: formatOptionalPrice(change.after),
      };
    case 'added':
      return { after: getAssetName(change.asset) };
    case 'removed':
      return { before: getAssetName(change.asset) };
    case 'renamed':
      return { before: change.before, after: getAssetName(change.asset) };
    case 'reordered':
      return { after: translate('products.reorderedDetail') };
    case 'sample':
      return { before: formatSample(change.before), after: formatSample(change.after) };
  }
}

export function ChangeRow({ change }: { change: ProductChange }) {
  const { translate } = useTranslation();
  const [labelKey, icon, tone] = APPEARANCES[change.kind];
  const label = translate(labelKey);
  const { before, after } = formatValues(change, translate);

  return (
    <View
      accessible
      // A screen reader does not announce the strikethrough.
      aria-label={
        before && after ? translate('products.changeLabel', { label, before, after }) : undefined
      }
      className="gap-0.5"
    >
      <View className="flex-row items-center gap-1.5">
        <Icon name={icon} size={14} color={tones[tone].foreground} />
        <AppText variant="badge" color={tones[tone].foreground}>
          {label}
        </AppText>
      </View>
      <View className="flex-row flex-wrap items-center gap-x-2 pl-5">
        {before && (
          <AppText color="secondary" className="shrink line-through">
            {before}
          </AppText>
        )}
        {after && (
          <AppText variant="row" className="shrink">
            {after}
          </AppText>
        )}
      </View>
    </View>
  );
}
