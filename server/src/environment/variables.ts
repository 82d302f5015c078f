import { createPrivateKey } from 'node:crypto';

import { z } from 'zod';

export const databaseUrlVariable = z
  .string()
  .regex(/^postgres(ql)?:\/\//, 'Must start with postgresql://.');

export const portVariable = z.coerce.number().int().min(0).max(65_535);

/** Values with commas between them. */
export const listVariable = z
  .string()
  .transform((text) => text.split(',').map((item) => item.trim()))
  .pipe(z.array(z.string().min(1)));

/** The text of a PEM file, such as a .p8 from Apple. */
export const privateKeyVariable = z.string().transform((pem, context) => {
  try {
    return createPrivateKey(pem);
  } catch {
    context.addIssue('Must be a private key in PEM form.');
    return z.NEVER;
  }
});
