import { aResolvedWorry, several } from '@predictions/core/test/support/worries';
import { screen, waitFor, within } from '@testing-library/react-native';

import { tap } from '../support/app/gestures';
import { openApp } from '../support/app/open-app';

async function shareACard() {
  const worries = several(3, () => aResolvedWorry({ text: 'My boss is angry', probability: 80 }));
  const app = await openApp({ worries, at: '/insights' });

  await tap('Share a card');
  await tap('Share');
  await waitFor(() => expect(app.files.shared).toHaveLength(1));

  return app;
}

function textsIn(view) {
  const element = screen.UNSAFE_root.find((node) => node.instance === view);

  return within(element)
    .getAllByText(/./)
    .map((text) => text.props.children);
}

test('the captured picture holds nothing but statistics', async () => {
  const app = await shareACard();

  expect(textsIn(app.viewCapture.captured[0])).toEqual([
    'My worries, checked against reality',
    'So far',
    '36%',
    'accuracy',
    '3',
    'False alarms',
    'in 3 worries',
    '+80',
    'Reality gap',
    'percentage points',
    'Predictions',
  ]);
});

test('the picture goes to the share sheet', async () => {
  const app = await shareACard();

  expect(app.files.shared).toEqual([
    { uri: 'file:///captured-1.png', name: 'predictions.png', mimeType: 'image/png' },
  ]);
});
