import { EMPTY_WORRY_DRAFT, EXERCISES } from '@predictions/core';
import { screen } from '@testing-library/react-native';

import { playSteps, sessionsIn } from '../../../../test/support/app/exercises';
import { slide, tap, type } from '../../../../test/support/app/gestures';
import { writeWorry } from '../../../../test/support/app/journeys';
import { openApp } from '../../../../test/support/app/open-app';
import { WORRY_DRAFT } from '../../../src/features/worries/worry-draft';

describe('a technique started from a just-saved worry', () => {
  const WORRY = 'The boiler will break';

  async function playFromWorry() {
    const app = await openApp();
    await tap('+ Worry');
    await writeWorry(WORRY);
    await tap('Save');
    await tap('Choose another exercise');
    await tap(/^Worst, best, most likely/);
    await tap('Begin');
    await type('The worst case', 'A cold week');
    await tap('Next');

    return app;
  }

  test("keeps the worry's words in view", async () => {
    await playFromWorry();

    expect(screen.getByText(WORRY)).toBeOnTheScreen();
  });

  test('makes no copy of them that would outlive the worry', async () => {
    const app = await playFromWorry();

    expect(sessionsIn(app)[0].answers).toEqual({ worst: 'A cold week' });
  });
});

describe('Test the fear', () => {
  const { steps, examples } = EXERCISES['test-the-fear'];
  const WAITING = { ...EMPTY_WORRY_DRAFT, text: 'I will miss the train' };

  async function planExperiment(options) {
    const app = await openApp({ at: '/exercises/test-the-fear', ...options });
    await tap('Begin');
    await playSteps(app, steps.slice(0, -1), examples.social);
    await slide('How likely does that feel?', 4);
    await tap('Next');

    return app;
  }

  test('ends by offering its prediction as a worry', async () => {
    await planExperiment();

    await tap('Log this prediction');

    expect(await screen.findByLabelText('What are you afraid will happen?')).toHaveDisplayValue(
      examples.social.prediction,
    );
    expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ now: 70 });
  });

  test.each([
    ['no', false, WAITING.text],
    ['yes', true, examples.social.prediction],
  ])('asks before replacing a waiting draft, taking %s for an answer', async (_, answer, text) => {
    const app = await planExperiment({ prepare: ({ local }) => local.set(WORRY_DRAFT, WAITING) });
    app.dialogs.answerWith(answer);

    await tap('Log this prediction');

    expect(app.account.local.get(WORRY_DRAFT).text).toBe(text);
  });
});
