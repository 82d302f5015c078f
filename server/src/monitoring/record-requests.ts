import type { App } from '../http/app';
import type { Monitor, RequestSummary } from './monitor';

export function recordRequests(app: App, monitor: Monitor): void {
  app.addHook('onResponse', (request, reply, done) => {
    const summary: RequestSummary = {
      method: request.method,
      route: request.routeOptions.url ?? 'unknown',
      status: reply.statusCode,
      milliseconds: Math.round(reply.elapsedTime),
    };

    request.log.info(summary, 'Answered');
    monitor.reportRequest(summary);
    done();
  });
}
