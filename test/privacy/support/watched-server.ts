import { fork } from 'node:child_process';
import { once } from 'node:events';

import { openSentryInbox } from './sentry-inbox';

/** In a process of its own, since Fastify cannot load in React Native's test environment. */
export async function startWatchedServer() {
  const inbox = await openSentryInbox();
  const server = fork('test/privacy/support/watched-server-main.mts', [inbox.dsn], {
    execArgv: ['--import', 'tsx'],
  });
  const exited = once(server, 'exit');

  async function nextMessage() {
    const [message] = await Promise.race([once(server, 'message'), exited]);
    if (!server.connected) throw new Error('The watched server stopped.');

    return message;
  }

  return {
    url: await nextMessage(),
    /** The tables that hold any of `texts`, with the log and the envelopes since last asked. */
    async inspect(texts) {
      server.send(texts);
      const { tables, log } = await nextMessage();

      return { tables, log, envelopes: inbox.envelopes.splice(0).join('\n') };
    },
    async stop() {
      server.disconnect();
      await exited;
      await inbox.close();
    },
  };
}
