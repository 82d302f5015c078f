import { aWorry } from '@predictions/core/test/support/worries';
import { screen } from '@testing-library/react-native';

import { tap } from '../support/app/gestures';
import { openApp } from '../support/app/open-app';

const MONDAY = Date.parse('2027-03-01T09:00Z');
const THURSDAY = Date.parse('2027-03-04T09:00Z');
const SUNDAY = Date.parse('2027-03-07T09:00Z');

test('the busiest weekday is the one on which most worries were logged', async () => {
  const times = [MONDAY, THURSDAY, THURSDAY, THURSDAY, SUNDAY, SUNDAY];
  await openApp({ worries: times.map((createdAt) => aWorry({ createdAt })), at: '/insights' });

  await tap('Weekly report');

  expect(
    screen.getByText("Thursday was your busiest day, with 3 of the week's 6 worries."),
  ).toBeOnTheScreen();
});
