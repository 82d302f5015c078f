import { SECOND } from '@predictions/core';
import { waitFor } from '@testing-library/react-native';

import { happen, tap } from '../support/app/gestures';
import { logWorry } from '../support/app/journeys';
import { openApp } from '../support/app/open-app';
import { serverRows } from '../support/app/server-rows';

test('a worry resolved in airplane mode reaches the table within 30 seconds of reconnecting', async () => {
  const { account, clock, network } = await openApp({ online: false });
  await logWorry('The flight will be cancelled');
  await happen(() => clock.advance({ days: 2 }));
  await tap(/The flight will be cancelled/);
  await tap("Didn't happen");
  expect(await serverRows('worries', account)).toEqual([]);

  await happen(() => network.setOnline(true));

  await waitFor(
    async () =>
      expect(await serverRows('worries', account)).toMatchObject([
        { category: 'work', outcome: 'not' },
      ]),
    { timeout: 30 * SECOND },
  );
});
