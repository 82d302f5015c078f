import { inviteCodeInReferrer, readInviteCode } from '@predictions/core';
import { useEffect } from 'react';

import type { Phone } from '../../data/phone';
import type { InstallReferrer } from '../../device/install-referrer';
import { usePhone } from '../../shell/phone';
import { useServices } from '../../shell/services';
import { useLocalValue } from '../../shell/use-local-value';
import { HAS_READ_REFERRER, RECEIVED_CODE } from './remembered';

// The server refuses a sign-in whose code is very long, and no code may block a sign-in.
const MAX_SENT_LENGTH = 32;

/** The code to sign in with: from a link, from Google Play, or as typed. */
export function useInviteCode(): string | undefined {
  const { installReferrer, monitoring } = useServices();
  const phone = usePhone();
  const text = useLocalValue(phone.local, RECEIVED_CODE)?.trim();

  useEffect(() => {
    adoptReferrer(installReferrer, phone).catch(monitoring.report);
  }, [installReferrer, phone, monitoring]);

  if (!text) return undefined;
  return readInviteCode(text) ?? text.slice(0, MAX_SENT_LENGTH);
}

async function adoptReferrer(
  installReferrer: InstallReferrer,
  { local, installation }: Phone,
): Promise<void> {
  if (installation.get(HAS_READ_REFERRER)) return;

  const code = inviteCodeInReferrer(await installReferrer.read());
  if (code !== null && local.get(RECEIVED_CODE) === null) local.set(RECEIVED_CODE, code);
  installation.set(HAS_READ_REFERRER, true);
}
