import type { IdentityProvider } from '@predictions/core';
import { signInAsync } from 'expo-apple-authentication';
import type { ComponentType } from 'react';
import { Platform } from 'react-native';
import {
  GoogleOneTapSignIn,
  isCancelledResponse,
  isSuccessResponse,
} from 'react-native-nitro-google-signin';

import { AppleButton } from './apple-button';

export interface PlatformIdentity {
  /** The platform's lasting id for this person. */
  subject: string;
  identityToken: string;
  authorizationCode?: string;
}

export interface AuthProvider {
  /** The ways to sign in that this phone offers. */
  providers: IdentityProvider[];
  /** For the providers whose button the system draws. */
  systemButtons: Partial<Record<IdentityProvider, ComponentType<{ onPress: () => void }>>>;
  /** Shows the platform's sheet. Null when the person closes it. `nonce` goes into the token. */
  signIn(provider: IdentityProvider, nonce: string): Promise<PlatformIdentity | null>;
}

interface GoogleClientIds {
  webClientId: string;
  iosClientId: string;
}

export function createAuth(google: GoogleClientIds): AuthProvider {
  return {
    providers: Platform.OS === 'ios' ? ['apple', 'google'] : ['google'],
    systemButtons: { apple: AppleButton },
    signIn: (provider, nonce) =>
      provider === 'apple' ? signInWithApple(nonce) : signInWithGoogle(google, nonce),
  };
}

async function signInWithApple(nonce: string): Promise<PlatformIdentity | null> {
  try {
    // No scopes are requested, so Apple shares neither a name nor an address.
    const { user, identityToken, authorizationCode } = await signInAsync({ nonce });
    if (identityToken === null) throw new Error('Apple gave no identity token.');

    return { subject: user, identityToken, authorizationCode: authorizationCode ?? undefined };
  } catch (error) {
    if (isAppleCancellation(error)) return null;
    throw error;
  }
}

function isAppleCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_REQUEST_CANCELED';
}

async function signInWithGoogle(
  clientIds: GoogleClientIds,
  nonce: string,
): Promise<PlatformIdentity | null> {
  // The library takes its nonce with its configuration, so each attempt configures it anew.
  GoogleOneTapSignIn.configure({ ...clientIds, nonce });
  await GoogleOneTapSignIn.checkPlayServices();

  const response = await GoogleOneTapSignIn.presentExplicitSignIn();
  if (isCancelledResponse(response)) return null;
  if (!isSuccessResponse(response)) throw new Error(`Google sign-in ended in ${response.type}.`);

  // Until it is signed out, the library stores the person's name, address and token.
  await GoogleOneTapSignIn.signOut();

  return { subject: response.data.user.id, identityToken: response.data.idToken };
}
