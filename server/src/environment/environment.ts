import { z } from 'zod';

import { accountVariables } from '../accounts/environment';
import { billingVariables } from '../billing/environment';
import { companionEnvironmentSchema } from '../companion/environment';
import { referralVariables } from '../referrals/environment';
import { reportVariables } from '../reports/environment';
import { databaseUrlVariable, listVariable, portVariable } from './variables';

const proxySchema = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  'Must be "none", or IP addresses and CIDR ranges.',
);

export const environmentSchema = z.object({
  DATABASE_URL: databaseUrlVariable,
  HOST: z.string().default('0.0.0.0'),
  PORT: portVariable.default(3000),
  // No default is safe: behind a proxy that is not trusted, everyone shares one rate limit.
  TRUSTED_PROXIES: listVariable
    .transform((proxies) => proxies.filter((proxy) => proxy !== 'none'))
    .pipe(z.array(proxySchema)),
  SENTRY_DSN: z.url().optional(),
  SENTRY_TRACES_SAMPLE_RATE: z.coerce.number().min(0).max(1).default(0.01),
  ...accountVariables,
  ...billingVariables,
  ...companionEnvironmentSchema.shape,
  ...referralVariables,
  ...reportVariables,
});

export type Environment = z.infer<typeof environmentSchema>;
