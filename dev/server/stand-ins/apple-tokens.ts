import type { AppleTokens } from '@predictions/server/src/accounts/apple-tokens';

export interface RecordingAppleTokens extends AppleTokens {
  revoked: string[];
}

export function createRecordingAppleTokens(): RecordingAppleTokens {
  const revoked: string[] = [];

  return {
    revoked,
    exchange: (authorizationCode) => Promise.resolve(`token-for-${authorizationCode}`),
    revoke(refreshToken) {
      revoked.push(refreshToken);
      return Promise.resolve();
    },
  };
}
