import type { IdentityProvider } from '@predictions/core';
import type { AuthProvider } from '@predictions/mobile/src/device/auth';

type SheetAnswer = 'approve' | 'cancel' | 'fail';

export interface StandInAuth extends AuthProvider {
  chooseUser(name: string): void;
  /** How the platform's sheet ends from now on. */
  answerWith(answer: SheetAnswer): void;
}

/** Signs in at once. The token is the user's name, which the dev server takes on trust. */
export function createStandInAuth(
  providers: IdentityProvider[] = ['apple', 'google'],
): StandInAuth {
  let user = 'first';
  let sheetAnswer: SheetAnswer = 'approve';

  return {
    providers,
    systemButtons: {},
    chooseUser(name) {
      user = name;
    },
    answerWith(answer) {
      sheetAnswer = answer;
    },
    signIn() {
      switch (sheetAnswer) {
        case 'approve':
          return Promise.resolve({ subject: user, identityToken: user });
        case 'cancel':
          return Promise.resolve(null);
        case 'fail':
          return Promise.reject(new Error('The platform could not sign in.'));
      }
    },
  };
}
