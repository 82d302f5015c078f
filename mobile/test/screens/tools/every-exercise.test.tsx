import { EXERCISE_NAMES, EXERCISES, stepsToPlay } from '@predictions/core';
import { screen } from '@testing-library/react-native';

import { playSteps, sessionsIn } from '../../../../test/support/app/exercises';
import { choose, tap } from '../../../../test/support/app/gestures';
import { openApp } from '../../../../test/support/app/open-app';

function answersFor({ steps, examples }, option) {
  const choices = steps
    .filter(({ kind }) => kind === 'choose')
    .map(({ key, options }) => [key, options.at(option).answer]);

  return { ...examples?.general, ...Object.fromEntries(choices) };
}

const exercises = Object.values(EXERCISES);
const forked = exercises.filter(({ steps }) => steps.some((step) => step.onlyAfter));

test.each([
  ...exercises.map((exercise) => [exercise.id, exercise, answersFor(exercise, 0)]),
  ...forked.map((exercise) => [
    `the other branch of ${exercise.id}`,
    exercise,
    answersFor(exercise, -1),
  ]),
])('%s is played to its end, offline', async (_, exercise, answers) => {
  const steps = stepsToPlay(exercise, answers, false);
  const given = Object.entries(answers).filter(([key]) => steps.some((step) => step.key === key));
  const app = await openApp({ at: '/tools', online: false });

  await tap(new RegExp(`^${EXERCISE_NAMES[exercise.id]}`));
  await choose('8 of 10');
  await tap('Begin');
  await playSteps(app, steps, answers);
  await choose('3 of 10');

  expect(screen.getByText(exercise.closing)).toBeOnTheScreen();
  expect(given.filter(([, text]) => screen.queryByText(text) === null)).toEqual([]);
  expect(sessionsIn(app)).toMatchObject([
    {
      techniqueId: exercise.id,
      completed: true,
      distressBefore: 8,
      distressAfter: 3,
      answers: Object.fromEntries(given),
    },
  ]);
});
