import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
  AppleAuthenticationScope,
  formatFullName,
  signInAsync,
} from 'expo-apple-authentication';
import { Platform } from 'react-native';

import { radii } from '@/theme/tokens';

import type { AppleButtonProps, AppleIdentity, AppleSignIn } from '../AppleSignIn';
import { hasErrorCode } from './hasErrorCode';

async function requestIdentity(hashedNonce: string): Promise<AppleIdentity | null> {
  try {
    const { identityToken, authorizationCode, fullName } = await signInAsync({
      nonce: hashedNonce,
      requestedScopes: [AppleAuthenticationScope.FULL_NAME, AppleAuthenticationScope.EMAIL],
    });
    if (!identityToken || !authorizationCode) {
      throw new Error('The Apple credential has no identityToken or no authorizationCode.');
    }
    return {
      identityToken,
      authorizationCode,
      fullName: (fullName && formatFullName(fullName)) || null,
    };
  } catch (error) {
    if (hasErrorCode(error, 'ERR_REQUEST_CANCELED')) return null;
    throw error;
  }
}

function DeviceAppleButton({ colorScheme, onPress }: AppleButtonProps) {
  const { BLACK, WHITE } = AppleAuthenticationButtonStyle;
  return (
    <AppleAuthenticationButton
      buttonType={AppleAuthenticationButtonType.SIGN_IN}
      buttonStyle={colorScheme === 'dark' ? WHITE : BLACK}
      cornerRadius={radii.button}
      style={{ height: 52 }}
      onPress={onPress}
    />
  );
}

export const deviceAppleSignIn: AppleSignIn | null =
  Platform.OS === 'ios' ? { requestIdentity, Button: DeviceAppleButton } : null;
