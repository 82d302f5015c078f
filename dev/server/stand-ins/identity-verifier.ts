import type { IdentityVerifier } from '@predictions/server/src/accounts/identity-verifier';

/** The one token that is refused, so that a failed sign-in can be tried. */
export const REFUSED_IDENTITY_TOKEN = 'refused';

/** Signs anyone in: the token "first" is the user "first". */
export const trustingIdentityVerifier: IdentityVerifier = {
  subjectOf: ({ identityToken }) =>
    Promise.resolve(identityToken === REFUSED_IDENTITY_TOKEN ? null : identityToken),
};
