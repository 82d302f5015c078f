import { aResolvedWorry } from '@predictions/core/test/support/worries';
import { screen } from '@testing-library/react-native';

import { openApp } from '../support/app/open-app';

test('the ring shows 68% for a false alarm at 80% with a partial at 50%', async () => {
  await openApp({
    worries: [
      aResolvedWorry({ probability: 80, outcome: 'not' }),
      aResolvedWorry({ probability: 50, outcome: 'partial' }),
    ],
  });

  expect(screen.getByRole('img', { name: 'Accuracy 68%' })).toBeOnTheScreen();
});
