import { EXERCISES } from '@predictions/core';
import { screen } from '@testing-library/react-native';

import { playSteps, sessionsIn } from '../../../../test/support/app/exercises';
import { goBack, happen, tap, type } from '../../../../test/support/app/gestures';
import { openApp, openFreshInstall } from '../../../../test/support/app/open-app';

const AT = '/exercises/decatastrophizing';
const WORDS = 'The boiler is making a noise';

async function beginWith(words, options) {
  const app = await openApp({ at: AT, ...options });
  await tap('Begin');
  await type('The worry', words);

  return app;
}

test('a later step shows an earlier answer', async () => {
  await beginWith(WORDS);

  await tap('Next');

  expect(screen.getByRole('progressbar', { name: 'Step 2 of 5' })).toBeOnTheScreen();
  expect(screen.getByText(WORDS)).toBeOnTheScreen();
});

test('Back returns to what was written', async () => {
  await beginWith(WORDS);
  await tap('Next');

  await tap('Back');

  expect(screen.getByLabelText('The worry')).toHaveDisplayValue(WORDS);
});

test('a step that the rest depend on cannot be left blank', async () => {
  await beginWith(' ');

  await tap('Next');

  expect(screen.getByRole('alert')).toHaveTextContent('Write a few words to go on.');
});

test.each([
  ['health', /I have an appointment on Thursday/],
  ['work', /I present to the team on Monday/],
])('a %s worrier gets an example that fits', async (anxietyType, example) => {
  await beginWith('', { preferences: { anxietyTypes: [anxietyType] } });

  expect(screen.getByText(example)).toBeOnTheScreen();
});

test('help is offered for a worrying answer, even after a quick Next', async () => {
  await beginWith('I want to kill myself');

  await tap('Next');

  expect(await screen.findByRole('button', { name: 'See who can help' })).toBeOnTheScreen();
});

test('answers reach the server only sealed', async () => {
  const app = await beginWith(WORDS);
  await tap('Next');

  await happen(() => app.account.sync.run());

  const sent = app.requests.map(({ body }) => body).join();
  expect(sent).toContain('exerciseSession');
  expect(sent).not.toMatch(/boiler|decatastrophizing/);
});

test('leaving early logs what was typed, as not completed', async () => {
  const app = await openApp({ at: '/tools' });
  await tap(/^Worst, best, most likely/);
  await tap('Begin');
  await type('The worry', WORDS);

  await goBack();

  expect(sessionsIn(app)).toMatchObject([{ completed: false, answers: { worry: WORDS } }]);
});

test('only reading the introduction logs nothing', async () => {
  const app = await openApp({ at: '/tools' });
  await tap(/^Worst, best, most likely/);

  await goBack();

  expect(sessionsIn(app)).toEqual([]);
});

describe('after the app is killed in the middle of a sentence', () => {
  async function killAndReturn() {
    const app = await beginWith(WORDS);
    await tap('Next');
    await type('The worst case', 'It breaks in Janu');

    return app.restart({ at: AT });
  }

  test('the exercise carries on from there', async () => {
    await killAndReturn();

    await tap('Carry on');

    expect(screen.getByLabelText('The worst case')).toHaveDisplayValue('It breaks in Janu');
  });

  test('starting a new one keeps the old words in their session', async () => {
    const app = await killAndReturn();

    await tap('Start a new one');
    await tap('Begin');

    expect(sessionsIn(app).map(({ answers }) => answers)).toEqual([
      { worry: WORDS, worst: 'It breaks in Janu' },
      {},
    ]);
  });

  test('a session that was deleted meanwhile is not offered', async () => {
    const app = await killAndReturn();
    await happen(() =>
      app.account.journal.deleteRecords('exerciseSession', [sessionsIn(app)[0].id]),
    );

    await app.restart({ at: AT });

    expect(screen.getByRole('button', { name: 'Begin' })).toBeOnTheScreen();
  });
});

test('an exercise that ends a day later asks for no second rating', async () => {
  const app = await openApp({ at: '/grounding' });
  await tap('Begin');

  await happen(() => app.clock.advance({ days: 1 }));
  await playSteps(app, EXERCISES.grounding.steps, {});

  expect(screen.queryByText('How distressed are you right now?')).toBeNull();
});

test('an exercise that was left with nothing answered starts afresh', async () => {
  const app = await openApp({ at: '/grounding' });
  await tap('Begin');
  await tap('Next');

  await app.restart({ at: '/grounding' });

  expect(screen.getByRole('button', { name: 'Begin' })).toBeOnTheScreen();
});

describe('TIPP', () => {
  test('cautions before the cold water', async () => {
    await openApp({ at: '/exercises/tipp' });

    await tap('Begin');

    expect(screen.getByText(/Skip this if you have a heart condition/)).toBeOnTheScreen();
  });

  test('lets both risky steps be skipped', async () => {
    await openApp({ at: '/exercises/tipp' });
    await tap('Begin');

    await tap('Skip');
    await tap('Skip');

    expect(screen.getByRole('heading', { name: 'Slow your breath' })).toBeOnTheScreen();
  });
});

test('grounding works signed out', async () => {
  const app = await openFreshInstall({ at: '/grounding' });

  await tap('Begin');
  await playSteps(app, EXERCISES.grounding.steps, {});

  expect(screen.getByText(EXERCISES.grounding.closing)).toBeOnTheScreen();
});

test('a link to an unknown exercise opens Tools', async () => {
  await openApp({ at: '/exercises/constructor' });

  expect(await screen.findByRole('heading', { name: 'Techniques' })).toBeOnTheScreen();
});
