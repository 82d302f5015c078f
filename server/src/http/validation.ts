import type { FastifySchemaCompiler } from 'fastify';
import type { z } from 'zod';

import { RefusalError } from './refusal';

const MAX_ISSUES_NAMED = 5;

/** Names each field at fault and never its value. `whole` names the input itself. */
export function describeIssues(error: z.ZodError, whole: string): string {
  return error.issues
    .slice(0, MAX_ISSUES_NAMED)
    .map((issue) => `${issue.path.join('.') || whole}: ${issue.message}`)
    .join('; ');
}

export const validatorCompiler: FastifySchemaCompiler<z.ZodType> =
  ({ schema, httpPart = 'request' }) =>
  (input) => {
    const result = schema.safeParse(input);
    if (result.success) return { value: result.data };

    const message = describeIssues(result.error, httpPart);
    return { error: new RefusalError(400, 'invalid_request', message) };
  };
