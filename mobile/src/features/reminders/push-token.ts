import type { PushTokenRequest } from '@predictions/core';

import type { Account } from '../../data/account';
import type { Phone } from '../../data/phone';
import type { SessionState } from '../../data/session/session';
import type { Services } from '../../shell/services';
import { HAS_PUSH_TOKEN } from './remembered';

/** Makes the step that lets pushes reach this phone for as long as someone is signed in. */
export function createPushTokenStep(
  { notifications, network }: Services,
  { state, installation }: Phone,
): () => Promise<void> {
  // The server keeps the token with the session, so each launch and each sign-in sends it once.
  let sentFor: SessionState | null = null;

  async function sendToken({ api, session, preferences }: Account): Promise<void> {
    const current = session.state.getState();
    if (current === sentFor || current.status !== 'connected' || !network.isOnline()) return;
    if (!preferences.state.getState().remindersEnabled) return;
    if ((await notifications.permission()) !== 'granted') return;

    const body: PushTokenRequest = { token: await notifications.pushToken() };
    installation.set(HAS_PUSH_TOKEN, true);
    await api.request({ method: 'PUT', path: '/push-token', body });
    sentFor = current;
  }

  /** The server never hears of a sign-out that was made offline, so the token itself is ended. */
  async function dropToken(): Promise<void> {
    if (!installation.get(HAS_PUSH_TOKEN)) return;

    await notifications.dropPushToken();
    installation.remove(HAS_PUSH_TOKEN);
  }

  return () => {
    const { account } = state.getState();

    return account ? sendToken(account) : dropToken();
  };
}
