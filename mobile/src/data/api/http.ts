import { refusalSchema, SECOND } from '@predictions/core';
import ky from 'ky';

import { parseJson } from '../parse-json';
import type { DataServices } from '../services';
import { RefusedError, UnreachableError } from './errors';

const DEFAULT_TIMEOUT = 15 * SECOND;

export interface HttpRequest {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Such as "/sync". */
  path: string;
  body?: unknown;
  /** In milliseconds, until the last byte of the answer. */
  timeout?: number;
}

export interface Http {
  /** Resolves with the answer's JSON. Throws UnreachableError or RefusedError. Never retries. */
  send(request: HttpRequest, sessionToken?: string): Promise<unknown>;
  /** From now on nothing is sent, and answers that are still on their way are dropped. */
  close(): void;
}

export function createHttp(services: DataServices): Http {
  let isClosed = false;

  return {
    async send(request, sessionToken) {
      if (isClosed) throw new UnreachableError();
      const { response, text } = await fetchWhole(services, request, sessionToken);
      if (isClosed) throw new UnreachableError();

      return readAnswer(response, text);
    },
    close() {
      isClosed = true;
    },
  };
}

async function fetchWhole(
  { serverUrl, network }: DataServices,
  { method, path, body, timeout = DEFAULT_TIMEOUT }: HttpRequest,
  sessionToken: string | undefined,
): Promise<{ response: Response; text: string }> {
  let text = '';

  try {
    const response = await ky(serverUrl + path, {
      method,
      json: body,
      headers: sessionToken ? { authorization: `Bearer ${sessionToken}` } : {},
      timeout,
      retry: 0,
      throwHttpErrors: false,
      // ky's timeout covers only this function, and a connection can also stall mid-body.
      async fetch(input, init) {
        const answer = await network.fetch(input, init);
        text = await answer.text();
        return answer;
      },
    });

    return { response, text };
  } catch (cause) {
    throw new UnreachableError({ cause });
  }
}

function readAnswer({ ok, status, headers }: Response, text: string): unknown {
  const body = parseJson(text);
  if (ok && (body !== undefined || status !== 200)) return body;

  // What is neither JSON nor a refusal was cut short, or came from a proxy in front of the server.
  const refusal = refusalSchema.safeParse(body);
  if (!refusal.success) throw new UnreachableError();

  const retryAfter = (Number(headers.get('retry-after')) || 0) * SECOND;
  throw new RefusedError({ ...refusal.data, status, retryAfter });
}
