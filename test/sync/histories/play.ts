import { syncOnce, syncUntilQuiet } from '../support/syncing';
import { type Fault, loseReply, loseRequest, noFault, repeatRequest } from '../support/wire';
import { aMortalPhone, type MortalPhone } from './mortal-phone';
import { aPerson, pickFrom } from './person';
import type { Step } from './steps';

/** Plays a history on one person's three phones, then lets them sync in peace. */
export async function play(serverUrl: string, history: Step[]) {
  const [user, iCloud] = [crypto.randomUUID(), new Map<string, string>()];
  const phones = await Promise.all([0, 1, 2].map(() => aMortalPhone(serverUrl, user, iCloud)));
  const person = aPerson();
  const oldRequests: (() => Promise<Response>)[] = [];

  const repeatLater: Fault = (deliver) => {
    oldRequests.push(deliver);
    return deliver();
  };
  const faults = { none: noFault, loseRequest, loseReply, repeat: repeatRequest, repeatLater };

  async function act(phone: MortalPhone, action: Step['action']) {
    switch (action.type) {
      case 'sync': {
        const editMeanwhile = () => action.meanwhile && person.edit(phone, action.meanwhile);
        phone.wire.next('/sync', (deliver) => faults[action.fault](deliver).finally(editMeanwhile));
        await syncOnce(phone);
        return phone.wire.next('/sync', noFault);
      }
      case 'repeatOldRequest':
        return (await pickFrom(oldRequests, action.pick)?.())?.text();
      case 'moveClock':
        return phone.device.clock.advance(action.by);
      case 'planKill':
        return phone.planKill(action.kill);
      default:
        return person.edit(phone, action);
    }
  }

  try {
    for (const step of history) {
      const phone = phones[step.phone];
      await act(phone, step.action);
      await phone.relaunchIfKilled();
    }

    phones.forEach((phone) => phone.cancelKills());
    await syncUntilQuiet(...phones);
    return { phones, person };
  } finally {
    phones.forEach((phone) => phone.app.close());
  }
}
