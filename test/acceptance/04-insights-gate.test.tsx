import { aResolvedWorry, several } from '@predictions/core/test/support/worries';
import { screen } from '@testing-library/react-native';

import { openApp } from '../support/app/open-app';

test('with two resolved worries, Insights asks for three', async () => {
  await openApp({ worries: several(2, () => aResolvedWorry()), at: '/insights' });

  expect(screen.getByText('Resolve 3 worries to see insights')).toBeOnTheScreen();
});

test('with three resolved worries, Insights shows the ring', async () => {
  await openApp({
    worries: several(3, () => aResolvedWorry({ probability: 80 })),
    at: '/insights',
  });

  expect(screen.getByRole('img', { name: 'Accuracy 36%' })).toBeOnTheScreen();
});
