import { aDueWorry, aResolvedWorry, several } from '@predictions/core/test/support/worries';
import { screen } from '@testing-library/react-native';

import { tap } from '../support/app/gestures';
import { openApp } from '../support/app/open-app';
import { playingAnimations } from '../support/app/playing-animations';

let app;

beforeEach(async () => {
  const fourFalseAlarms = several(4, () => aResolvedWorry());
  app = await openApp({ worries: [...fourFalseAlarms, aDueWorry({ text: 'I will be late' })] });

  await tap(/I will be late/);
  await tap("Didn't happen");
  await tap('Done');
});

test('the fifth false alarm plays the milestone animation for 5', () => {
  expect(screen.getByRole('heading', { name: 'Your seed has sprouted' })).toBeOnTheScreen();
  expect(playingAnimations()).toEqual([{ name: 'sprout-growing', loop: false }]);
});

test('the tree on Home becomes a sprout', async () => {
  await tap('Continue');

  expect(screen.getByText('Sprout')).toBeOnTheScreen();
  expect(screen.getByRole('img', { name: 'A drawing of a sprout' })).toBeOnTheScreen();
});

test('the animation does not play again on returning to Home', async () => {
  await tap('Continue');

  expect(playingAnimations()).toEqual([]);
});

test('the animation does not play again after a restart', async () => {
  await app.restart();

  expect(screen.getByLabelText('5 false alarms')).toBeOnTheScreen();
  expect(playingAnimations()).toEqual([]);
});
