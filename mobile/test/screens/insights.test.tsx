import { aDueWorry, aResolvedWorry, several } from '@predictions/core/test/support/worries';
import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { goBack, happen, tap } from '../../../test/support/app/gestures';
import { openApp } from '../../../test/support/app/open-app';

const about = (text, count, changes) => several(count, () => aResolvedWorry({ text, ...changes }));

test.each([
  "False alarm rate: 100%. 3 of your 3 resolved worries didn't happen.",
  'Reality gap: +80. Your predictions ran 80 points above what happened.',
  'Work: 36% accuracy, from 3 resolved',
])('offline, a screen reader hears "%s"', async (label) => {
  await openApp({ worries: about('My boss', 3), at: '/insights', online: false });

  expect(screen.getByLabelText(label)).toBeOnTheScreen();
});

describe('after a worry is resolved on another screen', () => {
  async function resolveAFourth() {
    const due = aDueWorry();
    await openApp({ worries: [...about('My boss', 3), due], at: '/insights' });

    await happen(() => router.navigate(`/worries/${due.id}`));
    await tap("Didn't happen");
  }

  test('Insights does no sums while it is out of view', async () => {
    await resolveAFourth();

    expect(
      screen.getByLabelText(/^Work: .* from 3 resolved/, { includeHiddenElements: true }),
    ).toBeOnTheScreen();
  });

  test('Insights is up to date on coming back', async () => {
    await resolveAFourth();

    await goBack();

    expect(screen.getByLabelText(/^Work: .* from 4 resolved/)).toBeOnTheScreen();
  });
});

describe('with many patterns', () => {
  const worries = [...about('My boss', 4), ...about('The rent', 4), ...about('The exam', 3)];

  test('only the strongest are listed at first', async () => {
    await openApp({ worries, at: '/insights' });

    expect(screen.getAllByText(/^“\w+”$/).map((text) => text.props.children)).toEqual([
      '“boss”',
      '“rent”',
    ]);
  });

  test('the rest are a tap away', async () => {
    await openApp({ worries, at: '/insights' });

    await tap('Show 1 more');

    expect(screen.getByText('“exam”')).toBeOnTheScreen();
  });

  test('a row after a hidden one opens its own pattern', async () => {
    await openApp({ worries, at: '/insights' });

    await tap('Work');

    expect(screen.getByRole('heading', { name: 'Work' })).toBeOnTheScreen();
  });
});

describe('a pattern', () => {
  const boss = about('My boss', 4);
  const rent = about('The rent', 4);

  async function openTheBossPattern() {
    const app = await openApp({ worries: [...boss, ...rent], at: '/insights' });
    await tap('“boss”');

    return app;
  }

  test('lists the worries behind it', async () => {
    await openTheBossPattern();

    expect(screen.getAllByText(/My boss|The rent/).map((text) => text.props.children)).toEqual(
      several(4, () => 'My boss'),
    );
  });

  test('keeps its word out of the address', async () => {
    const app = await openTheBossPattern();

    expect(app.pathname()).toBe('/patterns/0');
  });

  test('stays open when a delete lowers its rank', async () => {
    const app = await openTheBossPattern();

    await happen(() => app.account.journal.deleteWorry(boss[0].id));

    expect(screen.getAllByText('My boss')).toHaveLength(3);
  });

  test('says so when it no longer has three worries', async () => {
    const app = await openTheBossPattern();

    await happen(() => app.account.journal.deleteWorry(boss[0].id));
    await happen(() => app.account.journal.deleteWorry(boss[1].id));

    expect(screen.getByText('No longer a pattern')).toBeOnTheScreen();
  });

  test('of false alarms about health says to get a symptom checked', async () => {
    await openApp({ worries: about('A headache', 3, { category: 'health' }), at: '/insights' });

    expect(screen.getByText(/get it checked/)).toBeOnTheScreen();
  });
});
