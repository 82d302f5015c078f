import { z } from 'zod';

export const ANXIETY_TYPES = [
  'generalized',
  'health',
  'social',
  'work',
  'intrusive',
  'rumination',
  'overthinking',
  'chronic',
] as const;
export type AnxietyType = (typeof ANXIETY_TYPES)[number];

export const ANXIETY_TYPE_LABELS: Record<AnxietyType, string> = {
  generalized: 'Generalized anxiety',
  health: 'Health anxiety',
  social: 'Social anxiety',
  work: 'Work stress',
  intrusive: 'Intrusive thoughts',
  rumination: 'Rumination',
  overthinking: 'Overthinking',
  chronic: 'Chronic worry',
};

/** Settings that follow the account from phone to phone. The server can read them. */
export const preferencesSchema = z.object({
  anxietyTypes: z.array(z.enum(ANXIETY_TYPES)).max(ANXIETY_TYPES.length),
  blurEnabled: z.boolean(),
  remindersEnabled: z.boolean(),
  scoresHidden: z.boolean(),
});
export type Preferences = z.infer<typeof preferencesSchema>;

export const DEFAULT_PREFERENCES: Preferences = {
  anxietyTypes: [],
  blurEnabled: true,
  remindersEnabled: true,
  scoresHidden: false,
};
