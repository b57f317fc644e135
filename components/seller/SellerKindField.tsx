import { View } from 'react-native';

import { useTranslation } from '@/contexts/language';

import type { SellerKind } from './sellerFormValues';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { ScalePressable } from '../ui/ScalePressable';
import { useFormField } from '../ui/useAppForm';

const KINDS = [
  { kind: 'individual', icon: 'person-outline' },
  { kind: 'business', icon: 'business-outline' },
] as const;

export function SellerKindField() {
  const { translate } = useTranslation();
  const { value, setValue } = useFormField<SellerKind>();

  return (
    <View
      role="radiogroup"
      aria-label={translate('sellerDetails.identityTitle')}
      className="flex-row gap-3"
    >
      {KINDS.map(({ kind, icon }) => {
        const isSelected = kind === value;
        return (
          <ScalePressable
            key={kind}
            role="radio"
            aria-checked={isSelected}
            onPress={() => setValue(kind)}
            className={`min-h-[52px] flex-1 flex-row items-center justify-center gap-2 rounded-input border bg-card px-2 ${isSelected ? 'border-2 border-accent' : 'border-border'}`}
          >
            <Icon name={icon} size={19} color={isSelected ? 'accent' : 'secondary'} />
            <AppText variant="row" color={isSelected ? 'accent' : 'secondary'} className="shrink">
              {translate(`sellerDetails.${kind}`)}
            </AppText>
          </ScalePressable>
        );
      })}
    </View>
  );
}
