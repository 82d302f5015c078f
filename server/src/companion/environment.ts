import { z } from 'zod';

export const companionEnvironmentSchema = z.object({
  COMPANION_MODEL_URL: z.url({
    protocol: /^https?$/,
    error: 'Must be an address such as http://127.0.0.1:8080/v1.',
  }),
  COMPANION_MODEL_NAME: z.string(),
  COMPANION_MODEL_API_KEY: z.string().optional(),
});

export type CompanionEnvironment = z.infer<typeof companionEnvironmentSchema>;
