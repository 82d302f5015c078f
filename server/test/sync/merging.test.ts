import { afterAll, expect, test } from 'vitest';

import {
  aSealedRow,
  aWorryRow,
  MONDAY,
  resolved,
  tombstoneOf,
  TUESDAY,
  WEDNESDAY,
} from '../support/rows';
import { startTestServer } from '../support/test-server';

const server = await startTestServer();
afterAll(server.stop);

const worry = aWorryRow();
const falseAlarm = resolved(worry, 'not', TUESDAY);
const cameTrueLater = { ...resolved(worry, 'happened', WEDNESDAY), noteEnc: 'bm90ZQ==' };
const undone = { ...worry, updatedAt: WEDNESDAY };
const deletedWorry = tombstoneOf(worry, MONDAY);

const session = aSealedRow();
const editedSession = { ...session, updatedAt: WEDNESDAY, bodyEnc: 'ZWRpdGVk' };
const deletedSession = tombstoneOf(session, MONDAY);

test.each([
  ['a newer resolve wins', falseAlarm, cameTrueLater, cameTrueLater],
  ['an older resolve loses', cameTrueLater, falseAlarm, cameTrueLater],
  ['a tie keeps what is stored', falseAlarm, resolved(worry, 'partial', TUESDAY), falseAlarm],
  ['a newer undo reopens the worry', falseAlarm, undone, undone],
  ['a delete beats a newer resolve', cameTrueLater, deletedWorry, deletedWorry],
  ['a deleted worry never returns', deletedWorry, cameTrueLater, deletedWorry],
  ['the first tombstone stays', deletedWorry, tombstoneOf(worry, WEDNESDAY), deletedWorry],
  ['a newer sealed record wins', session, editedSession, editedSession],
  ['an older sealed record loses', editedSession, session, editedSession],
  ['a delete beats a newer sealed record', editedSession, deletedSession, deletedSession],
  ['a deleted sealed record never returns', deletedSession, editedSession, deletedSession],
])('%s', async (_rule, stored, incoming, winner) => {
  const user = await server.signIn();
  await user.sync({ changes: [stored] });

  const { results } = await user.sync({ changes: [incoming] });

  expect(results).toEqual([{ status: 'merged', row: winner }]);
  expect((await user.sync()).rows).toEqual([winner]);
});

test.each([
  { textEnc: 'cmV3cml0dGVu' },
  { category: 'health' },
  { probability: 5 },
  { deadline: WEDNESDAY },
  { createdAt: TUESDAY },
])('a resolve cannot rewrite the prediction with %o', async (rewrite) => {
  const user = await server.signIn();
  await user.sync({ changes: [worry] });

  const { results } = await user.sync({ changes: [{ ...falseAlarm, ...rewrite }] });

  expect(results).toEqual([{ status: 'merged', row: falseAlarm }]);
  expect((await user.sync()).rows).toEqual([falseAlarm]);
});

test('times are compared as moments, whatever their offset', async () => {
  const user = await server.signIn();
  await user.sync({ changes: [falseAlarm] });

  await user.sync({ changes: [resolved(worry, 'happened', '2027-03-02T20:00:00+14:00')] });

  expect((await user.sync()).rows).toEqual([falseAlarm]);
});

test.each(['1970-01-01T00:00:00.000Z', '9999-12-31T23:59:59.999Z'])(
  'a phone whose clock says %s is taken at its word',
  async (time) => {
    const user = await server.signIn();
    const row = resolved(aWorryRow({ createdAt: time, deadline: time }), 'not', time);

    await user.sync({ changes: [row] });

    expect((await user.sync()).rows).toEqual([row]);
  },
);

test('a record sent twice in one request is merged in order', async () => {
  const user = await server.signIn();

  await user.sync({ changes: [worry, { ...falseAlarm, probability: 5 }] });

  expect((await user.sync()).rows).toEqual([falseAlarm]);
});

test('records of different kinds can share an id', async () => {
  const user = await server.signIn();
  const first = aSealedRow({ id: 'shared', kind: 'milestone' });
  const others = [aWorryRow({ id: 'shared' }), aSealedRow({ id: 'shared', kind: 'programDay' })];
  await user.sync({ changes: [first] });

  await user.sync({ changes: others });

  expect((await user.sync()).rows).toEqual([first, ...others]);
});

test('a deleted worry leaves none of its content in the table', async () => {
  const user = await server.signIn();
  await user.sync({ changes: [cameTrueLater] });

  await user.sync({ changes: [deletedWorry] });

  const stored = await server.database
    .selectFrom('worries')
    .select(['category', 'probability', 'deadline', 'outcome', 'textEnc', 'noteEnc'])
    .where('userId', '=', user.accountId)
    .executeTakeFirstOrThrow();
  expect(new Set(Object.values(stored))).toEqual(new Set([null]));
});
