import { startWatchedMonitoring } from './watched-monitoring';
import { startWatchedServer } from './watched-server';

const MARKER = 'zqxcanary';
const DISGUISES = ['utf8', 'hex', 'base64'].map((form) => Buffer.from(MARKER).toString(form));

/** Three times over, so that one of them lines up with base64's groups wherever the text starts. */
export const MARKED_WORDS = [MARKER, MARKER, MARKER].join(' ');

function isMarked(text) {
  return new RegExp(DISGUISES.join('|'), 'i').test(text);
}

/** A server and a phone's monitoring, both as in production, with all that they emit on record. */
export async function startCanary() {
  const server = await startWatchedServer();
  const phone = await startWatchedMonitoring();

  async function placesWithMarker({ account, requests }) {
    await account.sync.run();
    // A crash would carry off whatever Sentry has gathered. It drops one that repeats the last.
    phone.monitoring.report(new Error(crypto.randomUUID()));

    const { tables, log, envelopes } = await server.inspect(DISGUISES);
    const emitted = [
      ...requests.map(({ method, path, body }) => [`${method} ${path}`, path + body]),
      ["the server's log", log],
      ["the server's Sentry", envelopes],
      ["the phone's Sentry", await phone.sent()],
    ];

    const silent = emitted.find(([, text]) => text === '');
    if (silent) throw new Error(`Nothing reached ${silent[0]}, so a leak there would be missed.`);

    return [...emitted.filter(([, text]) => isMarked(text)).map(([place]) => place), ...tables];
  }

  return {
    services: { serverUrl: server.url, monitoring: phone.monitoring },
    placesWithMarker,
    stop: () => Promise.all([server.stop(), phone.stop()]),
  };
}
