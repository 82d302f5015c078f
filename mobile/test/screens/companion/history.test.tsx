import { aMessage, aReply } from '@predictions/core/test/support/chat';
import { screen, waitFor } from '@testing-library/react-native';

import {
  answering,
  aRefusal,
  bodiesSentTo,
  openChat,
  say,
} from '../../../../test/support/app/chat';
import { tap, type } from '../../../../test/support/app/gestures';
import { serverRows } from '../../../../test/support/app/server-rows';

function openAChatWithOneReply(options) {
  return openChat({ records: { chatMessage: [aMessage(), aReply('Calm down.')] }, ...options });
}

test('a report sends only that reply', async () => {
  const app = await openAChatWithOneReply();

  await tap('Report this reply');

  expect(await screen.findByRole('button', { name: 'Reported' })).toBeDisabled();
  expect(bodiesSentTo('/chat/reports', app)).toEqual([{ text: 'Calm down.' }]);
});

test('nothing is reported unless the user agrees', async () => {
  const app = await openAChatWithOneReply();
  app.dialogs.answerWith(false);

  await tap('Report this reply');
  await app.account.sync.run();

  expect(bodiesSentTo('/chat/reports', app)).toEqual([]);
});

test('a report that failed can be sent again', async () => {
  await openAChatWithOneReply({
    intercept: answering('/chat/reports', aRefusal(500, 'server_error')),
  });
  await tap('Report this reply');
  await screen.findByText(/The report couldn't be sent/);

  await tap('Report this reply');

  expect(await screen.findByRole('button', { name: 'Reported' })).toBeOnTheScreen();
});

test('clearing the chat deletes it from the server too', async () => {
  const { account } = await openAChatWithOneReply();

  await tap('Clear chat');
  await account.sync.run();

  expect(screen.queryByText('Calm down.')).toBeNull();
  expect(await serverRows('sealed_records', account)).toMatchObject([
    { deleted: true },
    { deleted: true },
  ]);
});

test('the chat is kept unless the user agrees to clear it', async () => {
  const { dialogs } = await openAChatWithOneReply();
  dialogs.answerWith(false);

  await tap('Clear chat');

  expect(screen.getByText('Calm down.')).toBeOnTheScreen();
});

test('a reply that arrives after the chat was cleared is dropped', async () => {
  let answer;
  await openChat({ intercept: answering('/chat', new Promise((resolve) => (answer = resolve))) });
  await say('Hello');
  await tap('Clear chat');
  await type('Message', 'Something else');

  answer(Response.json({ kind: 'reply', text: 'Too late.', messagesLeft: 49 }));

  await waitFor(() => expect(screen.getByRole('button', { name: 'Send' })).toBeEnabled());
  expect(screen.queryByText('Too late.')).toBeNull();
});
