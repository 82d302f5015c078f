import { z } from 'zod';

/** The body of every 4xx and 5xx answer. */
export const refusalSchema = z.object({
  /** For programs, such as "invalid_request" or "account_deleted". */
  code: z.string(),
  /** For people. Where input is at fault, it names the field. */
  message: z.string(),
});
export type Refusal = z.infer<typeof refusalSchema>;
