import {
  chatRequestSchema,
  conversationAnswerSchema,
  lessonAnswerSchema,
  replyReportSchema,
} from '@predictions/core';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';

import { limitAccountRate, sessionOf } from '../accounts/require-session';
import type { App } from '../http/app';
import type { Services } from '../services';
import { answerChat } from './answer-chat';
import { reportReply } from './reports';

export function companionRoutes(app: App, services: Services): void {
  const { chatsPerMinutePerAccount, modelTimeout } = services.limits;

  app.post('/chat', {
    schema: {
      summary: "Get the companion's reply, or its wording of a program lesson",
      body: chatRequestSchema,
      response: { 200: z.union([conversationAnswerSchema, lessonAnswerSchema]) },
    },
    // Failed calls escape the daily limit, yet they still keep the model busy.
    onRequest: limitAccountRate(app, chatsPerMinutePerAccount),
    handler(request, reply) {
      const signal = abortOnTimeoutOrHangUp(reply, modelTimeout);
      return answerChat(services, sessionOf(request).userId, request.body, signal);
    },
  });

  app.post('/chat/reports', {
    schema: {
      summary: "Report one of the companion's replies",
      body: replyReportSchema,
      response: { 204: z.undefined() },
    },
    async handler(request, reply) {
      await reportReply(services, sessionOf(request).userId, request.body);
      return reply.status(204).send();
    },
  });
}

function abortOnTimeoutOrHangUp(reply: FastifyReply, timeout: number): AbortSignal {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeout);

  reply.raw.once('close', () => {
    clearTimeout(timer);
    controller.abort();
  });

  return controller.signal;
}
