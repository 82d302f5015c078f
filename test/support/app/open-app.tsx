import { aSubscription } from '@predictions/core/test/support/subscriptions';
import { NOW, ZONE } from '@predictions/core/test/support/worries';
import { setEntitlement } from '@predictions/dev-mobile/set-entitlement';
import { createStandInClock } from '@predictions/dev-mobile/stand-ins/clock';
import { createStandInNetwork } from '@predictions/dev-mobile/stand-ins/network';
import { createStandInServices } from '@predictions/dev-mobile/stand-ins/services';
import { createStandInStore } from '@predictions/dev-mobile/stand-ins/store';
import { openPhone } from '@predictions/mobile/src/data/phone';
import { AppProviders } from '@predictions/mobile/src/shell/app-providers';
import { usePhone } from '@predictions/mobile/src/shell/phone';
import { act, screen, waitFor } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

/**
 * A phone that has never run the app, with an owner of its own. Every request that it sends is
 * noted in `requests`. `intercept` may answer one in the server's place.
 */
export function aNewPhone({
  now = NOW,
  timeZone = ZONE,
  user = crypto.randomUUID(),
  intercept,
  services,
} = {}) {
  const requests = [];

  async function send(request) {
    const sent = {
      method: request.method,
      path: new URL(request.url).pathname,
      body: await request.clone().text(),
    };
    requests.push(sent);

    return (await intercept?.(sent)) ?? globalThis.nodeFetch(request);
  }

  const clock = createStandInClock({ now, timeZone });
  const network = createStandInNetwork(send);
  const device = {
    ...createStandInServices(process.env.TEST_SERVER_URL),
    clock,
    network,
    store: createStandInStore({ clock, network }),
    ...services,
  };
  device.auth.chooseUser(user);

  return { ...device, user, requests };
}

/** Starts the app on that phone, on the real routes. It gives the phone's services too. */
export async function launch(device, { at = '/' } = {}) {
  let phone;

  function NotePhone() {
    phone = usePhone();
    return null;
  }

  const { getPathname } = renderRouter('mobile/src/app', {
    initialUrl: at,
    wrapper: ({ children }) => (
      <AppProviders services={device}>
        {children}
        <NotePhone />
      </AppProviders>
    ),
  });
  // renderRouter switches to fake timers, under which no request to a real server could finish.
  jest.useRealTimers();
  await waitFor(() => expect(screen.toJSON()).not.toBeNull());
  await act(async () => {});

  const app = {
    ...device,
    phone,
    pathname: getPathname,
    /** Kills the app and starts it again. */
    restart(options) {
      screen.unmount();
      return launch(device, options);
    },
  };

  return Object.defineProperty(app, 'account', {
    enumerable: true,
    get: () => phone?.state.getState().account,
  });
}

/**
 * Opens the app for someone who is signed in and has these `worries`, `records` (by kind) and
 * `preferences`, all synced. `prepare(account, phone)` can set up more before the app starts.
 */
export async function openApp({
  worries = [],
  records = {},
  preferences,
  entitlement = aSubscription(),
  prepare,
  online = true,
  at,
  ...phoneOptions
} = {}) {
  const device = aNewPhone(phoneOptions);
  const phone = await openPhone(device);
  await phone.signIn('google');

  const { account } = phone.state.getState();
  const everything = Object.entries({ worry: worries, ...records });
  account.journal.merge(
    everything.flatMap(([kind, values]) => values.map((value) => ({ kind, value }))),
  );
  if (preferences) account.preferences.update(preferences);
  await setEntitlement(account, device.clock, entitlement);
  await prepare?.(account, phone);
  await account.sync.run();
  phone.close();

  device.requests.length = 0;
  device.network.setOnline(online);

  return launch(device, { at });
}

export function openFreshInstall({ at, ...phoneOptions } = {}) {
  return launch(aNewPhone(phoneOptions), { at });
}
