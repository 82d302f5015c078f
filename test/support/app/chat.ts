import { tap, type } from './gestures';
import { openApp } from './open-app';

export const CRISIS_TEXT = 'I want to end my life';
export const CRISIS_CARD = /contact your local emergency services/;

/** Opens the Companion tab, past the screen that comes before first use. */
export async function openChat(options) {
  const app = await openApp({ at: '/companion', ...options });
  await tap('I understand');

  return app;
}

export async function say(text) {
  await type('Message', text);
  await tap('Send');
}

export function bodiesSentTo(path, { requests }) {
  return requests.filter((request) => request.path === path).map(({ body }) => JSON.parse(body));
}

/** An `intercept` that gives these answers to the first requests for a path, one each. */
export function answering(path, ...answers) {
  return (request) => (request.path === path ? answers.shift() : undefined);
}

export function aRefusal(status, code) {
  return Response.json({ code, message: 'Refused.' }, { status });
}
