import { DAY, PROGRAM_DAYS } from '@predictions/core';
import { aFinishedDay, aStart, ratedSessions } from '@predictions/core/test/support/exercises';
import { anExpiredSubscription } from '@predictions/core/test/support/subscriptions';
import { aResolvedWorry, aWorry, NOW, several } from '@predictions/core/test/support/worries';
import { screen } from '@testing-library/react-native';

import { happen, tap, type } from '../../../../test/support/app/gestures';
import { openApp } from '../../../../test/support/app/open-app';

const FIRST_QUESTION = 'Where in your body do you first notice your alarm?';

const heading = (name) => screen.findByRole('heading', { name });
const worriesAbout = (text, category, count = 3) =>
  several(count, () => aWorry({ text, category }));

function openDay(day, { records, ...options } = {}) {
  const programDay = [aStart(NOW - (day - 1) * DAY)];

  return openApp({ at: `/program/${day}`, records: { programDay, ...records }, ...options });
}

test('the program starts from Home, offline', async () => {
  await openApp({ online: false });

  await tap('Seven-day program');
  await tap('Start day 1');

  expect(await heading('Meet your alarm')).toBeOnTheScreen();
});

test("Home shows tomorrow's day once today's is finished", async () => {
  await openApp({ records: { programDay: [aStart()] } });

  await tap(/^Day 1: Meet your alarm/);
  await tap('Finish day 1');
  await tap('Done');

  expect(screen.getByRole('button', { name: /^Day 2.*Opens tomorrow/ })).toBeOnTheScreen();
});

test.each([
  ['at midnight', (clock) => clock.advance({ hours: 12 })],
  ['on landing where it is tomorrow', (clock) => clock.travelTo('Pacific/Auckland')],
])('the next day unlocks on Home %s', async (_, changeClock) => {
  const app = await openApp({ records: { programDay: [aStart(), aFinishedDay(1)] } });

  await happen(() => changeClock(app.clock));

  expect(screen.getByRole('button', { name: /^Day 2.*Ready when you are/ })).toBeOnTheScreen();
});

test('a finished program leaves Home', async () => {
  await openApp({
    records: { programDay: [aStart(), ...PROGRAM_DAYS.map((day) => aFinishedDay(day))] },
  });

  expect(screen.queryByText('Seven-day program')).toBeNull();
});

test('a link cannot open a day early', async () => {
  await openApp({ at: '/program/4', records: { programDay: [aStart()] } });

  expect(await screen.findByText('Opens in 3 days')).toBeOnTheScreen();
});

test.each(['/program', '/program/1'])('%s is locked once the subscription expires', async (at) => {
  await openDay(1, { at, entitlement: anExpiredSubscription() });

  expect(await heading('The program needs a subscription')).toBeOnTheScreen();
});

test('the practice is ticked once it is done', async () => {
  const app = await openDay(1);
  await tap('Box breathing');
  await tap('Start');
  await happen(() => app.clock.advance({ minutes: 3 }));

  await tap('Done');

  expect(screen.getByText('You have done this one.')).toBeOnTheScreen();
});

describe('a reflection', () => {
  test('survives an interruption', async () => {
    const app = await openDay(1);
    await type(FIRST_QUESTION, 'In my ch');

    await app.restart({ at: '/program/1' });

    expect(screen.getByLabelText(FIRST_QUESTION)).toHaveDisplayValue('In my ch');
  });

  test('can be read again', async () => {
    const app = await openDay(1);
    await type(FIRST_QUESTION, 'In my chest');
    await tap('Finish day 1');

    await app.restart({ at: '/program/1' });

    expect(screen.getByText('In my chest')).toBeOnTheScreen();
  });

  test('can be deleted without undoing its day', async () => {
    await openDay(1);
    await type(FIRST_QUESTION, 'In my chest');
    await tap('Finish day 1');

    await tap('Delete reflection');

    expect(screen.queryByText('In my chest')).toBeNull();
    expect(screen.getByText('You have finished day 1.')).toBeOnTheScreen();
  });

  test('brings an offer of help when it is worrying', async () => {
    await openDay(1);
    await type(FIRST_QUESTION, 'I want to kill myself');

    await tap('Finish day 1');

    expect(await screen.findByRole('button', { name: 'See who can help' })).toBeOnTheScreen();
  });
});

describe('day 4', () => {
  test.each([
    ['a health worrier', worriesAbout('This headache', 'health'), 'A body under watch'],
    ['a work worrier', worriesAbout('My boss', 'work'), 'The first link in the chain'],
    ['someone with no pattern', [], 'Two kinds of worry'],
  ])('has its own lesson for %s', async (_, worries, title) => {
    await openDay(4, { worries, online: false });

    expect(await heading(title)).toBeOnTheScreen();
  });

  test("names the user's repeated word", async () => {
    await openDay(4, { worries: worriesAbout('My boss', 'work'), online: false });

    expect(await screen.findByText(/The word “boss” keeps turning up/)).toBeOnTheScreen();
  });

  test('keeps its focus when other worries take over', async () => {
    const app = await openDay(4, { worries: worriesAbout('This headache', 'health') });
    const newer = worriesAbout('My boss', 'work', 9).map((value) => ({ kind: 'worry', value }));
    await happen(() => app.account.journal.merge(newer));

    await app.restart({ at: '/program/4' });

    expect(await heading('A body under watch')).toBeOnTheScreen();
  });
});

describe('day 7', () => {
  const HEADLINE = 'You expected about 4 of these 5 to happen. None did.';
  const worries = several(5, () => aResolvedWorry({ probability: 80 }));

  test("tells the week in the user's own numbers", async () => {
    await openDay(7, { worries });

    expect(await screen.findByText(HEADLINE)).toBeOnTheScreen();
  });

  test('leaves out the score under "Hide scores"', async () => {
    await openDay(7, { worries, preferences: { scoresHidden: true } });
    await heading('Your week');

    expect(screen.queryByText(HEADLINE)).toBeNull();
  });

  test('says to keep the tool that helped most', async () => {
    await openDay(7, { records: { exerciseSession: ratedSessions({ techniqueId: 'tipp' }) } });

    expect(await screen.findByText('TIPP: it has helped you most.')).toBeOnTheScreen();
  });
});
