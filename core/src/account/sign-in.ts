import { z } from 'zod';

export const identityProviderSchema = z.enum(['apple', 'google']);
export type IdentityProvider = z.infer<typeof identityProviderSchema>;

export const signInRequestSchema = z.object({
  provider: identityProviderSchema,
  identityToken: z
    .string()
    .max(8192)
    .regex(/^[ -~]+$/, 'Must be printable ASCII.'),
  /** The token's nonce claim must be the SHA-256 of this value, in hexadecimal. */
  nonce: z.string().min(16).max(128),
  /** Apple only. The server exchanges it for the token that it revokes on account deletion. */
  authorizationCode: z.string().max(1024).optional(),
  /** The account that this phone's files last synced with. */
  lastAccountId: z.uuid().optional(),
  inviteCode: z.string().max(64).optional(),
});
export type SignInRequest = z.infer<typeof signInRequestSchema>;

export const sessionTokensSchema = z.object({
  accountId: z.uuid(),
  sessionToken: z.string(),
  refreshToken: z.string(),
});
export type SessionTokens = z.infer<typeof sessionTokensSchema>;

export const inviteResultSchema = z.enum([
  'joined',
  'own_code',
  'unknown_code',
  'existing_account',
]);
export type InviteResult = z.infer<typeof inviteResultSchema>;

export const signInResponseSchema = sessionTokensSchema.extend({
  /** Null when no code was sent. */
  invite: inviteResultSchema.nullable(),
});
export type SignInResponse = z.infer<typeof signInResponseSchema>;

export const refreshRequestSchema = z.object({
  refreshToken: z.string().min(1).max(256),
  lastAccountId: z.uuid(),
});
export type RefreshRequest = z.infer<typeof refreshRequestSchema>;
