import { z } from 'zod';

export const EMAIL_CODE_LENGTH = 6;
export const EMAIL_CODE_MINUTES = 10;
// The longest that SMTP can carry.
const MAX_ADDRESS_LENGTH = 254;

export const emailCodeRequestSchema = z.object({
  address: z
    .string()
    .trim()
    .max(MAX_ADDRESS_LENGTH, 'That is too long for an email address.')
    .pipe(z.email('Enter an address like name@example.com.')),
});

export const confirmEmailRequestSchema = z.object({
  code: z
    .string()
    .trim()
    .regex(
      new RegExp(`^\\d{${EMAIL_CODE_LENGTH}}$`),
      `Enter the ${EMAIL_CODE_LENGTH} digits from the email.`,
    ),
});

export const weeklyEmailSchema = z.object({
  /** Null while the weekly email is off. */
  address: z.string().nullable(),
});
export type WeeklyEmail = z.infer<typeof weeklyEmailSchema>;
