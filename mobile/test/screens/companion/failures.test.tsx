import { aMessage } from '@predictions/core/test/support/chat';
import { screen } from '@testing-library/react-native';

import { answering, aRefusal, openChat, say } from '../../../../test/support/app/chat';
import { tap } from '../../../../test/support/app/gestures';

const UNAVAILABLE = 'The companion is unavailable, try breathing tools';
const FIRST_REPLY = /Thank you for telling me/;

test('offline, the message stays in its box under a toast', async () => {
  await openChat({ online: false });

  await say('Hello');

  expect(await screen.findByText(/You're offline/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Hello');
});

test('on a full phone, the message stays in its box', async () => {
  const { storage } = await openChat();
  storage.setFull(true);

  await say('Hello');

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Hello');
});

test.each([
  [503, 'companion_unavailable', UNAVAILABLE],
  [429, 'too_many_requests', UNAVAILABLE],
  [429, 'daily_limit', "Let's rest here for today"],
  [402, 'subscription_required', "Your subscription couldn't be confirmed"],
])('%i %s is explained', async (status, code, explanation) => {
  await openChat({ intercept: answering('/chat', aRefusal(status, code)) });

  await say('Hello');

  expect(await screen.findByText(explanation)).toBeOnTheScreen();
});

test('a failed model leads to breathing', async () => {
  const app = await openChat({
    intercept: answering('/chat', aRefusal(503, 'companion_unavailable')),
  });
  await say('Hello');

  await tap('Box breathing');

  expect(app.pathname()).toBe('/breathing');
});

test('trying again answers the message without repeating it', async () => {
  await openChat({ intercept: answering('/chat', aRefusal(503, 'companion_unavailable')) });
  await say('Hello');

  await tap('Try again');

  expect(await screen.findByText(FIRST_REPLY)).toBeOnTheScreen();
  expect(screen.getAllByText('Hello')).toHaveLength(1);
});

test('a message left unanswered when the app closed can be tried again', async () => {
  await openChat({ records: { chatMessage: [aMessage('Hello')] } });

  await tap('Try again');

  expect(await screen.findByText(FIRST_REPLY)).toBeOnTheScreen();
});
