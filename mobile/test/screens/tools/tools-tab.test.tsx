import { aSession, ratedSessions } from '@predictions/core/test/support/exercises';
import { anExpiredSubscription } from '@predictions/core/test/support/subscriptions';
import { screen } from '@testing-library/react-native';

import { sessionsIn } from '../../../../test/support/app/exercises';
import { slide, tap, type } from '../../../../test/support/app/gestures';
import { openApp } from '../../../../test/support/app/open-app';

const openTools = (exerciseSession) => openApp({ at: '/tools', records: { exerciseSession } });

test.each([
  ['health', /^Make room for a feeling.*For health anxiety/],
  ['work', /^Solve it or shelve it.*For work stress/],
])('a %s worrier sees their best match first, with the reason', async (anxietyType, first) => {
  await openApp({ at: '/tools', preferences: { anxietyTypes: [anxietyType] } });

  expect(screen.getAllByRole('button', { name: /minutes\./ })[0]).toHaveAccessibleName(first);
});

test('techniques stay open after the subscription expires', async () => {
  await openApp({ at: '/tools', entitlement: anExpiredSubscription() });

  await tap(/^TIPP/);

  expect(screen.getByRole('button', { name: 'Begin' })).toBeOnTheScreen();
});

test('a tool with three rated sessions shows how much it helps', async () => {
  await openTools(ratedSessions({ count: 3, before: 7, after: 4 }));

  expect(
    screen.getByText('Distress fell by 3 points on average, over 3 rated sessions.'),
  ).toBeOnTheScreen();
});

test('the safety plan does not show as a past session', async () => {
  await openTools([aSession(), aSession({ techniqueId: 'safety-plan' })]);

  expect(screen.getByText('1 session')).toBeOnTheScreen();
});

describe('a past session', () => {
  async function openSession() {
    const app = await openTools([
      aSession({ techniqueId: 'radical-acceptance', answers: { fact: 'The shop has closed' } }),
    ]);
    await tap('Past sessions');
    await tap('Radical acceptance');

    return app;
  }

  test('can be read again', async () => {
    await openSession();

    expect(screen.getByText('The shop has closed')).toBeOnTheScreen();
  });

  test.each([
    ['is deleted once that is confirmed', true, 0],
    ['is kept when deleting is cancelled', false, 1],
  ])('%s', async (_, answer, left) => {
    const app = await openSession();
    app.dialogs.answerWith(answer);

    await tap('Delete session');

    expect(sessionsIn(app)).toHaveLength(left);
  });
});

describe('willingness', () => {
  async function checkIn(note, earlier = []) {
    const app = await openTools(earlier);
    await tap('Willingness');
    await slide('How willing are you to feel what you feel?', 2);
    await type('Note (optional)', note);
    await tap('Save');

    return app;
  }

  test('is logged with its note', async () => {
    const app = await checkIn('Nerves, for the interview');

    expect(sessionsIn(app)).toMatchObject([
      { willingness: 7, answers: { note: 'Nerves, for the interview' } },
    ]);
  });

  test('joins the chart of earlier check-ins', async () => {
    await checkIn('', [aSession({ techniqueId: 'willingness', willingness: 2 })]);

    expect(screen.getByLabelText('Willingness, oldest first: 2, 7')).toBeOnTheScreen();
  });

  test('offers help for a worrying note', async () => {
    await checkIn('I want to kill myself');

    expect(await screen.findByRole('button', { name: 'See who can help' })).toBeOnTheScreen();
  });
});
