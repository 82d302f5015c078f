import type { Phone } from '@predictions/mobile/src/data/phone';
import type { Device } from '@predictions/mobile/test/data/support/test-phone';

interface RunningPhone {
  app: Phone;
  device: Device;
}

/** Phones in these stories are offline, apart from while they do `action` and then sync. */
export async function online<T>(phone: RunningPhone, action: () => T | Promise<T>) {
  phone.device.network.setOnline(true);

  try {
    return await action();
  } finally {
    await phone.app.state.getState().account?.sync.run();
    phone.device.network.setOnline(false);
  }
}

/** Exactly one attempt: the sync that reconnecting starts. */
export async function syncOnce(phone: RunningPhone) {
  phone.device.network.setOnline(true);
  await phone.app.state.getState().account?.sync.run();
  phone.device.network.setOnline(false);
}

/** In the first round every phone uploads, in this order. In the second they all catch up. */
export async function syncUntilQuiet(...phones: RunningPhone[]) {
  for (const phone of [...phones, ...phones]) await syncOnce(phone);
}
