import { setTimeout as after } from 'node:timers/promises';

import { SECOND } from '@predictions/core';

import { storeUnavailable } from './receipt-verifier';

// Well under the time that the phone waits. Neither store's library has a limit of its own.
const TIMEOUT = 6 * SECOND;

/** Null when the store answers that it knows no such purchase. */
export async function askStore<Answer>(
  question: Promise<Answer>,
  meansUnknown: (error: unknown) => boolean,
): Promise<Answer | null> {
  try {
    return await Promise.race([question, giveUp()]);
  } catch (error) {
    if (meansUnknown(error)) return null;
    throw storeUnavailable(error);
  }
}

async function giveUp(): Promise<never> {
  await after(TIMEOUT, undefined, { ref: false });
  throw new Error('The store took too long.');
}
