import {
  type Conversation,
  detectCrisis,
  type ExerciseId,
  messageTextSchema,
} from '@predictions/core';

import type { CompanionModel } from './companion-model';
import { replyPrompt } from './reply-prompt';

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

  // The model's own words are checked too, in case it has been talked into the subject.
  if (atRisk || detectCrisis(text)) return { kind: 'crisis' };

  return { kind: 'reply', text: messageTextSchema.parse(text), exercise: exercise ?? undefined };
}
