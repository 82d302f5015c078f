import { errorCodes, type FastifyError, type FastifyReply, type FastifyRequest } from 'fastify';

import type { Monitor } from '../monitoring/monitor';
import type { App } from './app';
import { RefusalError } from './refusal';

/** Makes every failure an answer of the form `{ code, message }`. */
export function answerErrors(app: App, monitor: Monitor): void {
  app.setNotFoundHandler(() => {
    throw new RefusalError(404, 'not_found', 'There is no such route.');
  });

  app.setErrorHandler((error, request, reply) => {
    const refusal = refusalFor(error, request);
    if (refusal.status >= 500) {
      request.log.error({ err: error }, 'A request failed');
      monitor.reportError(error);
    }

    send(reply, refusal);
  });
}

/** Fastify's router refuses a malformed address before any hook or error handler runs. */
export function answerBadAddress(
  _error: FastifyError,
  _request: FastifyRequest,
  reply: FastifyReply,
): void {
  send(reply, new RefusalError(400, 'invalid_request', 'url: Is malformed or too long.'));
}

function send(reply: FastifyReply, { status, code, message }: RefusalError): void {
  void reply.status(status).type('application/json').send({ code, message });
}

function refusalFor(error: unknown, request: FastifyRequest): RefusalError {
  if (error instanceof RefusalError) return error;

  if (error instanceof errorCodes.FST_ERR_CTP_BODY_TOO_LARGE) {
    const message = `body: Must be at most ${request.routeOptions.bodyLimit} bytes.`;
    return new RefusalError(413, 'body_too_large', message);
  }
  if (error instanceof errorCodes.FST_ERR_CTP_INVALID_MEDIA_TYPE) {
    return new RefusalError(415, 'invalid_request', 'content-type: Must be application/json.');
  }
  if (isUnreadableBody(error, request)) {
    return new RefusalError(400, 'invalid_request', 'body: Must be complete, valid JSON.');
  }

  return new RefusalError(500, 'server_error', 'Something went wrong on our side. Try again soon.');
}

function isUnreadableBody(error: unknown, request: FastifyRequest): boolean {
  return (
    error instanceof errorCodes.FST_ERR_CTP_INVALID_JSON_BODY ||
    error instanceof errorCodes.FST_ERR_CTP_EMPTY_JSON_BODY ||
    error instanceof errorCodes.FST_ERR_CTP_INVALID_CONTENT_LENGTH ||
    // The phone lost its connection part way through the upload.
    error === request.raw.errored
  );
}
