import type { ChatRequest, ConversationAnswer, LessonAnswer } from '@predictions/core';

import { requireEntitlement } from '../billing/require-entitlement';
import { RefusalError } from '../http/refusal';
import type { Services } from '../services';
import { withinDailyLimit } from './daily-limit';
import { askForLesson } from './lesson';
import { askForReply, endsInCrisis } from './reply';

export async function answerChat(
  services: Services,
  userId: string,
  request: ChatRequest,
  signal: AbortSignal,
): Promise<ConversationAnswer | LessonAnswer> {
  const { companionModel } = services;

  if (request.kind === 'lesson') {
    await requireEntitlement(services, userId, 'program');
    return withinDailyLimit(services, { userId, kind: 'lesson' }, () =>
      askForLesson(companionModel, request, signal).catch(refuseAsUnavailable),
    );
  }

  // Crisis help comes before the subscription and the limit, so that neither can withhold it.
  if (endsInCrisis(request)) return { kind: 'crisis' };

  await requireEntitlement(services, userId, 'chat');
  return withinDailyLimit(services, { userId, kind: 'message' }, async (messagesLeft) => {
    const reply = await askForReply(companionModel, request, signal).catch(refuseAsUnavailable);

    return reply.kind === 'crisis' ? reply : { ...reply, messagesLeft };
  });
}

function refuseAsUnavailable(cause: unknown): never {
  throw new RefusalError(503, 'companion_unavailable', 'The companion is unavailable.', { cause });
}
