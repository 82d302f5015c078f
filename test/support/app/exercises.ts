import { screen } from '@testing-library/react-native';

import { choose, happen, tap, type } from './gestures';

export function sessionsIn(app) {
  return app.account.journal.state.getState().records.exerciseSession;
}

/** Does each step as a person would, waiting out the timed ones. `answers` are by step. */
export async function playSteps(app, steps, answers) {
  for (const step of steps) {
    await screen.findByRole('heading', { name: step.title });
    await doStep(app, step, answers[step.key]);
    await tap('Next');
  }
}

async function doStep(app, step, answer) {
  switch (step.kind) {
    case 'write':
      return type(step.label, answer);
    case 'choose':
      return choose(answer);
    case 'timed':
    case 'animated':
      if (!step.leadIn) await tap('Start');
      return happen(() => app.clock.advance({ seconds: step.seconds }));
    case 'count':
      return tap('I noticed one');
  }
}
