import { aDueWorry, aResolvedWorry } from '@predictions/core/test/support/worries';
import { screen } from '@testing-library/react-native';

import { tap } from '../support/app/gestures';
import { openApp } from '../support/app/open-app';

beforeEach(async () => {
  await openApp({ worries: [aResolvedWorry(), aDueWorry({ text: 'I will miss the train' })] });

  await tap(/I will miss the train/);
  await tap("Didn't happen");
  await tap('Done');
});

test('"Didn\'t happen" resolves a worry whose deadline has passed', async () => {
  await tap('History');

  expect(
    screen.getByRole('button', { name: /I will miss the train.*Didn't happen/ }),
  ).toBeOnTheScreen();
});

test('the false alarm count goes up by one', () => {
  expect(screen.getByLabelText('2 false alarms')).toBeOnTheScreen();
});
