import Ionicons from '@expo/vector-icons/Ionicons';
import { randomUUID } from 'expo-crypto';
import { Pressable, Text } from 'react-native';

import type { AppleButtonProps, AppleSignIn } from '@/services/AppleSignIn';
import { radii } from '@/theme/tokens';

import { APPLE_TEST_USER } from '../fakes/apple/appleTestUser';
import { createIdentityToken } from '../fakes/apple/createIdentityToken';

const { firstName, lastName } = APPLE_TEST_USER;

const BUTTON_LABEL = 'Sign in with Apple';

function FakeAppleButton({ colorScheme, onPress }: AppleButtonProps) {
  const [backgroundColor, color] = colorScheme === 'dark' ? ['white', 'black'] : ['black', 'white'];

  return (
    <Pressable
      role="button"
      aria-label={BUTTON_LABEL}
      onPress={onPress}
      style={{
        height: 52,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 8,
        borderRadius: radii.button,
        backgroundColor,
      }}
    >
      <Ionicons name="logo-apple" size={20} color={color} />
      <Text style={{ color, fontSize: 16, fontWeight: '600' }}>{BUTTON_LABEL}</Text>
    </Pressable>
  );
}

export const fakeAppleSignIn: AppleSignIn = {
  requestIdentity: (nonce) =>
    Promise.resolve({
      identityToken: createIdentityToken(APPLE_TEST_USER, { clientId: 'example.madang', nonce }),
      authorizationCode: randomUUID(),
      fullName: `${firstName} ${lastName}`,
    }),
  Button: FakeAppleButton,
};
