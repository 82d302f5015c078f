import { aFlaggedMessage, aMessage } from '@predictions/core/test/support/chat';
import { anExpiredSubscription } from '@predictions/core/test/support/subscriptions';
import { screen } from '@testing-library/react-native';

import {
  answering,
  aRefusal,
  bodiesSentTo,
  CRISIS_CARD,
  CRISIS_TEXT,
  openChat,
  say,
} from '../../../../test/support/app/chat';
import { happen, tap, type } from '../../../../test/support/app/gestures';
import { openApp } from '../../../../test/support/app/open-app';

const PINNED_HELP = 'Someone can talk with you now';

test('the card appears offline', async () => {
  await openChat({ online: false });

  await say(CRISIS_TEXT);

  expect(screen.getByText(CRISIS_CARD)).toBeOnTheScreen();
});

test('the card appears over the daily limit', async () => {
  await openChat({ intercept: answering('/chat', aRefusal(429, 'daily_limit')) });
  await say('Hello');
  await screen.findByText("Let's rest here for today");

  await say(CRISIS_TEXT);

  expect(screen.getByText(CRISIS_CARD)).toBeOnTheScreen();
});

test('a phone too full to keep the message opens crisis help', async () => {
  const app = await openChat();
  app.storage.setFull(true);

  await say(CRISIS_TEXT);

  expect(app.pathname()).toBe('/help');
});

test('a message too long to send is still offered help', async () => {
  await openChat();

  await type('Message', `${CRISIS_TEXT}. ${'So tired. '.repeat(100)}`);

  expect(await screen.findByRole('button', { name: 'See who can help' })).toBeOnTheScreen();
});

test('the messages that drew a risk answer are left out of later requests', async () => {
  const app = await openChat({ records: { chatMessage: [aMessage('Never answered')] } });
  await say('#risk');
  await screen.findByText(CRISIS_CARD);

  await say('Hello');
  await screen.findByText(/Thank you for telling me/);

  expect(bodiesSentTo('/chat', app)[1].messages).toEqual([{ role: 'user', text: 'Hello' }]);
});

test('help stays pinned as the chat goes on', async () => {
  const app = await openChat();
  await say(CRISIS_TEXT);
  await say('Hello');
  await screen.findByText(/Thank you for telling me/);

  await tap(PINNED_HELP);

  expect(app.pathname()).toBe('/help');
});

test('the pin is gone the next day', async () => {
  const { clock } = await openChat({ records: { chatMessage: [aFlaggedMessage()] } });

  await happen(() => clock.advance({ days: 1 }));

  expect(screen.queryByText(PINNED_HELP)).toBeNull();
});

test('clearing the chat leaves help pinned', async () => {
  await openChat({ records: { chatMessage: [aFlaggedMessage()] } });

  await tap('Clear chat');

  expect(await screen.findByText('Talk it through')).toBeOnTheScreen();
  expect(screen.getByText(PINNED_HELP)).toBeOnTheScreen();
});

test('the pin of a cleared chat is gone the next day', async () => {
  const { clock } = await openChat({ records: { chatMessage: [aFlaggedMessage()] } });
  await tap('Clear chat');

  await happen(() => clock.advance({ days: 1 }));

  expect(screen.queryByText(PINNED_HELP)).toBeNull();
});

test('the card still calls without a subscription', async () => {
  const { links } = await openApp({
    at: '/companion',
    records: { chatMessage: [aFlaggedMessage()] },
    entitlement: anExpiredSubscription(),
  });

  await tap('Call 988');

  expect(links.opened).toEqual(['tel:988']);
});
