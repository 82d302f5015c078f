import { aDueWorry, aResolvedWorry, NOW, several } from '@predictions/core/test/support/worries';
import { createStandInBiometrics } from '@predictions/dev-mobile/stand-ins/biometrics';
import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { goBack, happen, tap } from '../../../test/support/app/gestures';
import { openApp } from '../../../test/support/app/open-app';
import { playingAnimations } from '../../../test/support/app/playing-animations';
import { APP_LOCK_ENABLED } from '../../src/features/privacy/app-lock';

const falseAlarms = (count) => several(count, () => aResolvedWorry());
const sprouted = { milestone: [{ id: 'milestone-5', threshold: 5, reachedAt: NOW, seen: true }] };
const milestonesOf = (app) => app.account.journal.state.getState().records.milestone;

/** Stops on the screen that offers Undo. */
async function resolveTheFifthFalseAlarm(options) {
  const worries = [...falseAlarms(4), aDueWorry({ text: 'I will be late' })];
  const app = await openApp({ worries, ...options });

  await tap(/I will be late/);
  await tap("Didn't happen");

  return app;
}

describe('the tree on Home', () => {
  test.each([
    [0, '0 false alarms', 'Seed', '5 more to a sprout'],
    [1, '1 false alarm', 'Seed', '4 more to a sprout'],
  ])('at %i it reads "%s", "%s", "%s"', async (count, label, stage, distance) => {
    await openApp({ worries: falseAlarms(count) });

    expect(screen.getByLabelText(label)).toBeOnTheScreen();
    expect(screen.getByText(stage)).toBeOnTheScreen();
    expect(screen.getByText(distance)).toBeOnTheScreen();
  });

  test('its bar shows the way to the next stage', async () => {
    await openApp({ worries: falseAlarms(7), records: sprouted });

    expect(
      screen.getByRole('progressbar', { name: 'Growth toward a sapling', value: { now: 70 } }),
    ).toBeOnTheScreen();
  });

  test('an oak has no distance left to show', async () => {
    await openApp({ worries: falseAlarms(100) });

    await tap('Continue');

    expect(screen.getByText('Oak')).toBeOnTheScreen();
    expect(screen.queryByText(/more to/)).toBeNull();
  });

  test('deleting a false alarm does not shrink it', async () => {
    const worries = falseAlarms(5);
    const { account } = await openApp({ worries, records: sprouted });

    await happen(() => account.journal.deleteWorry(worries[0].id));

    expect(screen.getByLabelText('4 false alarms')).toBeOnTheScreen();
    expect(screen.getByText('Sprout')).toBeOnTheScreen();
  });
});

describe('a milestone', () => {
  test('is not reached by an outcome that was undone', async () => {
    const app = await resolveTheFifthFalseAlarm();

    await tap('Undo');
    await goBack();

    expect(screen.getByText('Seed')).toBeOnTheScreen();
    expect(milestonesOf(app)).toEqual([]);
  });

  test('does not play again when the count climbs back after a delete', async () => {
    const app = await resolveTheFifthFalseAlarm({ records: sprouted });

    await tap('Done');

    expect(app.pathname()).toBe('/');
  });

  test('that is passed on the way to a higher one is recorded without playing', async () => {
    const app = await openApp({ worries: falseAlarms(12) });

    expect(milestonesOf(app)).toMatchObject([
      { threshold: 5, seen: false },
      { threshold: 10, seen: true },
    ]);
  });

  test('that is the highest of several reached at once is the one that plays', async () => {
    await openApp({ worries: falseAlarms(12) });

    expect(playingAnimations()).toMatchObject([{ name: 'sapling-growing' }]);
  });

  test('is recorded without playing while scores are hidden', async () => {
    const app = await resolveTheFifthFalseAlarm({ preferences: { scoresHidden: true } });

    await tap('Done');

    expect(milestonesOf(app)).toMatchObject([{ threshold: 5, seen: false }]);
    expect(app.pathname()).toBe('/');
  });

  test('waits until the app is back in view', async () => {
    const { account, lifecycle } = await openApp({ worries: falseAlarms(4) });
    await happen(() => lifecycle.become('background'));
    await happen(() => account.journal.merge([{ kind: 'worry', value: aResolvedWorry() }]));
    expect(playingAnimations()).toEqual([]);

    await happen(() => lifecycle.become('active'));

    expect(playingAnimations()).toHaveLength(1);
  });

  test('waits until the app is unlocked', async () => {
    const biometrics = createStandInBiometrics();
    biometrics.answerWith('declined');
    const app = await openApp({
      worries: falseAlarms(5),
      services: { biometrics },
      prepare: ({ local }) => local.set(APP_LOCK_ENABLED, true),
    });
    expect(milestonesOf(app)).toEqual([]);

    biometrics.answerWith('confirmed');
    await tap('Unlock');

    expect(playingAnimations()).toHaveLength(1);
  });

  test('that cannot be saved does not play', async () => {
    const app = await resolveTheFifthFalseAlarm({ online: false });
    app.storage.setFull(true);

    await tap('Done');

    expect(app.pathname()).toBe('/');
  });

  test('plays offline', async () => {
    await resolveTheFifthFalseAlarm({ online: false });

    await tap('Done');

    expect(playingAnimations()).toHaveLength(1);
  });

  test('is a still picture under Reduce Motion', async () => {
    await resolveTheFifthFalseAlarm();
    jest.spyOn(AccessibilityInfo, 'isReduceMotionEnabled').mockResolvedValueOnce(true);

    await tap('Done');

    expect(screen.getByRole('heading', { name: 'Your seed has sprouted' })).toBeOnTheScreen();
    expect(playingAnimations()).toEqual([]);
  });

  test('cannot be claimed by a link', async () => {
    const app = await openApp({ at: '/milestone' });

    expect(app.pathname()).toBe('/');
  });
});

describe('a new phone', () => {
  const ROWS_PER_PAGE = 1000;

  function refuseLaterPages({ path, body }) {
    const isLaterPage = path === '/sync' && JSON.parse(body).cursor > 0;

    return isLaterPage ? new Response(null, { status: 503 }) : undefined;
  }

  test('does not replay a milestone that it has no key to open', async () => {
    const { user } = await openApp({ worries: falseAlarms(5), records: sprouted });
    screen.unmount();

    await openApp({ user });

    expect(playingAnimations()).toEqual([]);
    expect(screen.getByLabelText('5 false alarms')).toBeOnTheScreen();
  });

  test('does not replay a milestone that is on a page it has yet to pull', async () => {
    const aFullPage = several(ROWS_PER_PAGE, () => aResolvedWorry({ outcome: 'happened' }));
    const worries = [...falseAlarms(5), ...aFullPage];
    const { user, cloudKeychain } = await openApp({ worries, records: sprouted });
    screen.unmount();

    await openApp({
      user,
      services: { cloudKeychain },
      intercept: refuseLaterPages,
    });

    expect(playingAnimations()).toEqual([]);
    expect(screen.getByLabelText('5 false alarms')).toBeOnTheScreen();
  });
});
