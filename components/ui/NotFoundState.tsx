import { router } from 'expo-router';

import { useTranslation } from '@/contexts/language';

import { Button } from './Button';
import { MessageState } from './MessageState';

export function NotFoundState() {
  const { translate } = useTranslation();

  return (
    <MessageState
      icon="compass-outline"
      title={translate('common.notFoundTitle')}
      message={translate('common.notFoundMessage')}
    >
      <Button label={translate('common.goHome')} onPress={() => router.replace('/')} />
    </MessageState>
  );
}
