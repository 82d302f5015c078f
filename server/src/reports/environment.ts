import { z } from 'zod';

export const mailEnvironmentSchema = z.object({
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    error: 'Must be an address such as smtps://user:password@mail.example.com.',
  }),
  MAIL_FROM: z.email('Must be an email address.'),
});

export type MailEnvironment = z.infer<typeof mailEnvironmentSchema>;

export const reportVariables = {
  ...mailEnvironmentSchema.shape,
  PUBLIC_URL: z
    .url({ protocol: /^https$/, error: 'Must be an https address.' })
    .transform((url) => url.replace(/\/$/, '')),
  EXPO_ACCESS_TOKEN: z.string().optional(),
};
