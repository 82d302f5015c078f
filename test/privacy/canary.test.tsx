import { aResolvedWorry } from '@predictions/core/test/support/worries';
import { screen } from '@testing-library/react-native';

import { CRISIS_TEXT, openChat, say } from '../support/app/chat';
import { signUp } from '../support/app/journeys';
import { openApp, openFreshInstall } from '../support/app/open-app';
import { MARKED_WORDS, startCanary } from './support/canary';
import { JOURNAL_FORMS, markEveryEmptyField } from './support/forms';

let canary;

beforeAll(async () => {
  canary = await startCanary();
});
afterAll(() => canary.stop());

test.each(JOURNAL_FORMS)('the words of $name are readable only on the phone', async (form) => {
  const app = await openApp({ ...form.opening, services: canary.services });

  await form.fillIn(app);

  expect(JSON.stringify(app.account.journal.state.getState())).toContain(MARKED_WORDS);
  expect(await canary.placesWithMarker(app)).toEqual([]);
});

test("the words of onboarding's worry are readable only on the phone", async () => {
  const app = await openFreshInstall({ services: canary.services });

  await signUp(MARKED_WORDS);

  expect(await canary.placesWithMarker(app)).toEqual([]);
});

test.each(['/history', '/settings/enter-code', '/settings/delete-account'])(
  'what is typed at %s stays on the phone',
  async (at) => {
    const app = await openApp({ at, worries: [aResolvedWorry()], services: canary.services });

    await markEveryEmptyField();

    expect(await canary.placesWithMarker(app)).toEqual([]);
  },
);

test('a chat message is readable only in the request that asks for its reply', async () => {
  const app = await openChat({ services: canary.services });

  await say(MARKED_WORDS);
  await screen.findByRole('button', { name: 'Report this reply' });

  expect(await canary.placesWithMarker(app)).toEqual(['POST /chat']);
});

test('the marker is found where the server does keep words, in a reported reply', async () => {
  const app = await openApp({ services: canary.services });
  const body = { text: MARKED_WORDS };

  await app.account.api.request({ method: 'POST', path: '/chat/reports', body });
  const places = await canary.placesWithMarker(app);
  // The other tests search the same tables.
  await app.phone.deleteAccount();

  expect(places).toEqual(['POST /chat/reports', 'public.reply_reports']);
});

test('a message that shows a crisis is readable only on the phone', async () => {
  const app = await openChat({ services: canary.services });

  await say(`${CRISIS_TEXT}. ${MARKED_WORDS}`);

  expect(await canary.placesWithMarker(app)).toEqual([]);
});

test('a crash on the phone that quotes words does not pass them on', async () => {
  const app = await openApp({ services: canary.services });

  app.monitoring.report(new Error(MARKED_WORDS));

  expect(await canary.placesWithMarker(app)).toEqual([]);
});

test('a crash on the server that quotes words does not pass them on', async () => {
  const app = await openApp({ services: canary.services });

  const crash = await globalThis.nodeFetch(`${app.serverUrl}/crash?about=${MARKED_WORDS}`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(MARKED_WORDS),
  });

  expect(crash.status).toBe(500);
  expect(await canary.placesWithMarker(app)).toEqual([]);
});
