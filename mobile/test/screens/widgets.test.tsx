import { EMPTY_WIDGET_SNAPSHOT } from '@predictions/core';
import { aDueWorry, aResolvedWorry, aWorry } from '@predictions/core/test/support/worries';
import { waitFor } from '@testing-library/react-native';

import { happen, tap } from '../../../test/support/app/gestures';
import { openApp } from '../../../test/support/app/open-app';

test('resolving a worry offline updates the widgets', async () => {
  const worry = aDueWorry({ probability: 80 });
  const { widgets } = await openApp({
    worries: [worry],
    at: `/worries/${worry.id}`,
    online: false,
  });

  await tap("Didn't happen");

  expect(widgets.snapshot()).toEqual({
    score: { gap: 80, resolved: 1 },
    pending: 0,
    deadlines: [],
  });
});

test('hiding scores takes the gap off the widgets', async () => {
  const { widgets } = await openApp({ worries: [aResolvedWorry(), aWorry()], at: '/settings' });

  await tap('Hide scores', 'switch');

  expect(widgets.snapshot()).toMatchObject({ score: null, pending: 1 });
});

test.each(['signOut', 'deleteAccount'])('%s clears the widgets', async (leave) => {
  const { widgets, phone } = await openApp({ worries: [aResolvedWorry(), aWorry()] });
  await waitFor(() => expect(widgets.snapshot().pending).toBe(1));

  await happen(phone[leave]);

  expect(widgets.snapshot()).toEqual(EMPTY_WIDGET_SNAPSHOT);
});
