import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';
import { KeyboardController } from 'react-native-keyboard-controller';

import { useTranslation } from '@/contexts/language';

import { ConfirmationDialog } from './ConfirmationDialog';

interface LeaveConfirmationProps {
  isRequired: boolean;
  /** Names what leaving loses. */
  message: string;
}

/** Intercepts the header's back button, Android's back button and the iOS back swipe. */
export function LeaveConfirmation({ isRequired, message }: LeaveConfirmationProps) {
  const { translate } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(isRequired, ({ data }) => {
    void KeyboardController.dismiss();
    setBlockedAction(data.action);
  });

  if (!blockedAction) return null;
  return (
    <ConfirmationDialog
      title={translate('sellerDetails.leaveTitle')}
      message={message}
      confirmLabel={translate('sellerDetails.leave')}
      onConfirm={() => {
        setBlockedAction(null);
        navigation.dispatch(blockedAction);
      }}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
