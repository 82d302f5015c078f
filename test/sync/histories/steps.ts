import { DAY, HOUR } from '@predictions/core';
import fc from 'fast-check';

/** A number that picks one item of a list, however long that list is by then. */
const pick = fc.nat(11);

const edit = fc.oneof(
  { weight: 3, arbitrary: fc.record({ type: fc.constant('log'), pick }) },
  { weight: 3, arbitrary: fc.record({ type: fc.constant('resolve'), pick, outcome: pick }) },
  { weight: 2, arbitrary: fc.record({ type: fc.constant('undo'), pick }) },
  { weight: 1, arbitrary: fc.record({ type: fc.constant('delete'), pick }) },
);

const sync = fc.record({
  type: fc.constant('sync'),
  fault: fc.constantFrom('none', 'loseRequest', 'loseReply', 'repeat', 'repeatLater'),
  /** Made on the same phone after the server has answered, before the reply arrives. */
  meanwhile: fc.option(edit, { freq: 2 }),
});

const moveClock = fc.record({
  type: fc.constant('moveClock'),
  by: fc.constantFrom(1, HOUR, -HOUR, 365 * DAY, -365 * DAY),
});

const kill = fc.record({
  /** How many more storage writes succeed. Those of the next launch count too. */
  afterWrites: fc.nat(16),
  /** Whether the file that was being written is left empty, as by a kill during compaction. */
  emptiesFile: fc.boolean(),
});

const step = fc.record({
  phone: fc.nat(2),
  action: fc.oneof(
    { weight: 5, arbitrary: edit },
    { weight: 5, arbitrary: sync },
    { weight: 1, arbitrary: moveClock },
    { weight: 1, arbitrary: fc.record({ type: fc.constant('repeatOldRequest'), pick }) },
    { weight: 2, arbitrary: fc.record({ type: fc.constant('planKill'), kill }) },
  ),
});

export const histories = fc.array(step, { maxLength: 40, size: 'max' });

type ValueOf<T> = T extends fc.Arbitrary<infer Value> ? Value : never;
export type Edit = ValueOf<typeof edit>;
export type Kill = ValueOf<typeof kill>;
export type Step = ValueOf<typeof step>;
