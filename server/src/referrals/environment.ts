import { z } from 'zod';

import { listVariable } from '../environment/variables';

const fingerprintSchema = z
  .string()
  .regex(/^([\dA-F]{2}:){31}[\dA-F]{2}$/, 'Must be SHA-256 fingerprints, such as "AB:CD:…".');

export const referralVariables = {
  GOOGLE_PLAY_FINGERPRINTS: listVariable.pipe(z.array(fingerprintSchema)),
};
