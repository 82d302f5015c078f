import type { App } from './app';

/**
 * Fastify closes only the connections that are idle when shutdown begins. One that was busy would
 * be kept alive after its answer, and hold the process until the caller let go.
 */
export function closeConnectionsOnShutdown(app: App): void {
  let isShuttingDown = false;

  app.addHook('preClose', (done) => {
    isShuttingDown = true;
    done();
  });

  app.addHook('onSend', (_request, reply, _payload, done) => {
    if (isShuttingDown) void reply.header('connection', 'close');
    done();
  });
}
