import {
  type Conversation,
  detectCrisis,
  type ExerciseId,
  messageTextSchema,
} from '@predictions/core';

import type { CompanionModel } from './companion-model';
import { replyPrompt } from './reply-prompt';
import { speaksOfSelfHarm } from './self-harm';

type Reply = { kind: 'crisis' } | { kind: 'reply'; text: string; exercise?: ExerciseId };

export function endsInCrisis({ messages }: Conversation): boolean {
  return messages.slice(-1).some(({ text }) => detectCrisis(text));
}

export async function askForReply(
  model: CompanionModel,
  conversation: Conversation,
  signal: AbortSignal,
): Promise<Reply> {
  const { atRisk, text, exercise } = await model.answer(replyPrompt(conversation), signal);
  if (atRisk || speaksOfSelfHarm(text)) return { kind: 'crisis' };

  return { kind: 'reply', text: messageTextSchema.parse(text), exercise: exercise ?? undefined };
}
