import { router } from 'expo-router';

import { useTranslation } from '@/contexts/language';

import { Button } from '../ui/Button';
import { MessageState } from '../ui/MessageState';

export function MissingDiscount() {
  const { translate } = useTranslation();

  return (
    <MessageState
      icon="pricetag-outline"
      tone="neutral"
      title={translate('discounts.missingTitle')}
      message={translate('discounts.missingMessage')}
    >
      <Button
        variant="secondary"
        label={translate('discounts.showList')}
        onPress={() => router.dismissTo('/discounts')}
      />
    </MessageState>
  );
}
