import type { z } from 'zod';

/** For entry points. Names every variable that is missing or wrong, never its value, and exits. */
export function readEnvironmentOrExit<Environment>(schema: z.ZodType<Environment>): Environment {
  const variables = Object.fromEntries(Object.entries(process.env).filter(([, value]) => value));
  const result = schema.safeParse(variables);
  if (result.success) return result.data;

  for (const { path, message } of result.error.issues) {
    const name = String(path[0]);
    console.error(name in variables ? `${name}: ${message}` : `${name} is not set.`);
  }
  console.error('docs/server.md describes every variable.');
  process.exit(1);
}
