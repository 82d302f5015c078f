import { z } from 'zod';

import { storeIdSchema } from './plans';

// Apple's signed transaction carries three certificates, and runs to about 6,000 characters.
const MAX_RECEIPT_LENGTH = 32_768;

export const purchaseRequestSchema = z.object({
  store: storeIdSchema,
  /** Apple's signed transaction, or Google's purchase token. */
  receipt: z
    .string()
    .max(MAX_RECEIPT_LENGTH)
    .regex(/^[ -~]+$/, 'Must be printable ASCII.'),
});
export type PurchaseRequest = z.infer<typeof purchaseRequestSchema>;
