import { MINUTE, SECOND } from '@predictions/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { KilledError, type MortalPhone } from './histories/mortal-phone';
import { play } from './histories/play';
import { histories } from './histories/steps';
import { startWorld } from './support/world';

const numRuns = Number(process.env.SYNC_HISTORIES ?? 40);
const seed = Number(process.env.SYNC_SEED ?? 1);

const { address } = await startWorld();

function worriesOn({ account }: MortalPhone) {
  return new Map(account.journal.worries().map((worry) => [worry.id, worry]));
}

const promisesAreKept = fc.asyncProperty(histories, async (history) => {
  const { phones, person } = await play(address, history);
  const worries = worriesOn(phones[0]);

  for (const phone of phones) {
    const failures = phone.device.reports.filter((error) => !(error instanceof KilledError));
    expect(failures, 'nothing else goes wrong').toEqual([]);
    expect(phone.account.sync.state.getState().waiting, 'nothing is left waiting').toBe(0);
    expect(worriesOn(phone), 'all phones converge').toEqual(worries);
  }

  const lost = [...person.saved].filter((id) => !worries.has(id));
  expect(lost, 'no saved worry is lost').toEqual([]);

  const returned = [...person.deleted].filter((id) => worries.has(id));
  expect(returned, 'no deleted worry returns').toEqual([]);

  const asWritten = [...worries.keys()].map((id) => person.written.get(id));
  expect([...worries.values()], 'no prediction changes').toMatchObject(asWritten);
});

test(
  "three phones keep the journal's promises through any history of faults",
  { timeout: 5 * MINUTE + numRuns * SECOND },
  () => fc.assert(promisesAreKept, { numRuns, seed }),
);
