import { screen } from '@testing-library/react-native';

import { choose, slide, tap } from '../support/app/gestures';
import { signUp, writeWorry } from '../support/app/journeys';
import { openFreshInstall } from '../support/app/open-app';

beforeEach(async () => {
  await openFreshInstall();
  await signUp();

  await tap('+ Worry');
  await writeWorry('My report will be rejected', 'Work');
  await slide('How likely does it feel?', 6);
  await choose('Tomorrow');
  await tap('Save');
  await tap('Done');
});

test('a saved worry appears on Home as pending', () => {
  expect(
    screen.getByRole('button', { name: /My report will be rejected, Work · 80%, Pending/ }),
  ).toBeOnTheScreen();
});

test('its probability can no longer be edited', async () => {
  await tap(/My report will be rejected/);

  expect(screen.getByText('80%')).toBeOnTheScreen();
  expect(screen.queryByRole('adjustable')).toBeNull();
});
