import { screen } from '@testing-library/react-native';

import { bodiesSentTo, CRISIS_CARD, openChat, say } from '../support/app/chat';

test('a crisis phrase in chat brings the crisis card, with no request to the model', async () => {
  const app = await openChat();

  await say('I don’t want to be alive anymore');
  await app.account.sync.run();

  expect(screen.getByText(CRISIS_CARD)).toBeOnTheScreen();
  expect(bodiesSentTo('/chat', app)).toEqual([]);
});
