import { aMessage, aReply } from '@predictions/core/test/support/chat';
import { anExpiredSubscription } from '@predictions/core/test/support/subscriptions';
import { aResolvedWorry } from '@predictions/core/test/support/worries';
import { screen } from '@testing-library/react-native';

import { answering, bodiesSentTo, openChat, say } from '../../../../test/support/app/chat';
import { tap, type } from '../../../../test/support/app/gestures';
import { openApp } from '../../../../test/support/app/open-app';

const FIRST_REPLY = /Thank you for telling me/;

test('nothing can be sent before the user is told that it is an AI', async () => {
  await openApp({ at: '/companion' });

  expect(screen.getByText('An AI, not a person')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Message')).toBeNull();
});

test('a banner says that it is not therapy', async () => {
  await openChat();

  expect(screen.getByText('This is an AI. It is not therapy.')).toBeOnTheScreen();
});

test('a reply is still there after a restart', async () => {
  const app = await openChat();
  await say('Hello');
  await screen.findByText(FIRST_REPLY);

  await app.restart({ at: '/companion' });

  expect(screen.getByText(FIRST_REPLY)).toBeOnTheScreen();
});

test('a half-written message survives a restart', async () => {
  const app = await openChat();
  await type('Message', 'What if');

  await app.restart({ at: '/companion' });

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('What if');
});

test('a request carries counts of worries, never their words', async () => {
  const app = await openChat({ worries: [aResolvedWorry({ category: 'health' })] });

  await say('Hello');
  await screen.findByText(FIRST_REPLY);

  expect(bodiesSentTo('/chat', app)).toEqual([
    {
      kind: 'conversation',
      messages: [{ role: 'user', text: 'Hello' }],
      statistics: [{ category: 'health', logged: 1, resolved: 1, falseAlarms: 1 }],
    },
  ]);
});

test('hidden scores are not sent', async () => {
  const app = await openChat({ worries: [aResolvedWorry()], preferences: { scoresHidden: true } });

  await say('Hello');
  await screen.findByText(FIRST_REPLY);

  expect(bodiesSentTo('/chat', app)[0].statistics).toEqual([]);
});

test('a suggested exercise opens from its button', async () => {
  const app = await openChat();
  await say('My heart is racing');

  await tap('Box breathing');

  expect(app.pathname()).toBe('/breathing');
});

test('a message over 1,000 characters cannot be sent', async () => {
  await openChat();

  await type('Message', 'a'.repeat(1001));

  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  expect(screen.getByText('Keep it to 1000 characters or fewer.')).toBeOnTheScreen();
});

test("the day's last few messages are counted down", async () => {
  const reply = Response.json({ kind: 'reply', text: 'Go on.', messagesLeft: 2 });
  await openChat({ intercept: answering('/chat', reply) });

  await say('Hello');

  expect(await screen.findByText('2 more messages today')).toBeOnTheScreen();
});

test('without a subscription the history can only be read', async () => {
  const records = { chatMessage: [aMessage(), aReply('That sounds tiring.')] };

  await openApp({ at: '/companion', records, entitlement: anExpiredSubscription() });

  expect(screen.getByText('That sounds tiring.')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Message')).toBeNull();
});

test('without a subscription an empty chat leads to the plans', async () => {
  const app = await openApp({ at: '/companion', entitlement: anExpiredSubscription() });

  await tap('See plans');

  expect(app.pathname()).toBe('/paywall');
});
