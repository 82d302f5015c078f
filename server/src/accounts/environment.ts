import { z } from 'zod';

import { listVariable, privateKeyVariable } from '../environment/variables';

export const accountVariables = {
  DELETIONS_FILE: z.string(),
  APPLE_BUNDLE_ID: z.string(),
  APPLE_TEAM_ID: z.string(),
  APPLE_SIGN_IN_KEY_ID: z.string(),
  APPLE_SIGN_IN_PRIVATE_KEY: privateKeyVariable,
  GOOGLE_CLIENT_IDS: listVariable,
};
