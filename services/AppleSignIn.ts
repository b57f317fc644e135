import type { ComponentType } from 'react';

export interface AppleIdentity {
  identityToken: string;
  /** Valid once, for five minutes. Account deletion revokes Apple's token with it. */
  authorizationCode: string;
  /** Apple provides the name only at the first authorization. */
  fullName: string | null;
}

export interface AppleAuthorization extends AppleIdentity {
  rawNonce: string;
}

export interface AppleButtonProps {
  colorScheme: 'light' | 'dark';
  onPress: () => void;
}

export interface AppleSignIn {
  /** Returns `null` if the user cancels. The token's `nonce` claim equals `hashedNonce`. */
  requestIdentity(hashedNonce: string): Promise<AppleIdentity | null>;
  Button: ComponentType<AppleButtonProps>;
}
