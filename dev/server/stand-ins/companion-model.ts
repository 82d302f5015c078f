import { setTimeout } from 'node:timers/promises';

import { type ExerciseId, MINUTE } from '@predictions/core';
import type { CompanionModel } from '@predictions/server/src/companion/companion-model';

const SCRIPT: { cue: RegExp; text: string; exercise: ExerciseId }[] = [
  {
    cue: /\b(promise|sure|certain|reassure)\b/i,
    text: "I can't promise how this will go, and I know how hard it is not to know. Would you try letting the question stay open for a few minutes?",
    exercise: 'making-room',
  },
  {
    cue: /\b(panic\w*|heart|breathe|shaking)\b/i,
    text: "That sounds frightening. You don't have to work anything out right now. Shall we slow your breathing first?",
    exercise: 'breathing',
  },
  {
    cue: /\b(sleep|thinking|thoughts?|replaying)\b/i,
    text: 'Going over the same thing is exhausting. You could try watching the thoughts pass, without answering them.',
    exercise: 'leaves-on-a-stream',
  },
  {
    cue: /\b(work|boss|meeting|exam|money|tomorrow)\b/i,
    text: 'It makes sense that this is on your mind: it matters to you. It may help to put the worst case beside the other ways it could go.',
    exercise: 'decatastrophizing',
  },
];

const OPENING = 'Thank you for telling me. What is it that you are afraid will happen?';
const FOLLOW_UP = 'That sounds hard. What would you say to a friend who told you the same thing?';

/** Canned replies. A message with #fail, #slow or #risk in it gets that from the model instead. */
export const scriptedModel: CompanionModel = {
  async answer({ task, turns }, signal) {
    const message = turns.at(-1)?.text ?? '';
    if (task === 'lesson')
      return { atRisk: false, text: `Take this slowly. ${message}`, exercise: null };

    // Unanswered messages arrive joined into one turn, and an old #fail must not fail for ever.
    const latest = message.split('\n\n').at(-1) ?? '';
    if (latest.includes('#fail')) throw new Error('The scripted model was asked to fail.');
    if (latest.includes('#slow')) await setTimeout(MINUTE, undefined, { signal });

    const line = SCRIPT.find(({ cue }) => cue.test(latest));
    const question = turns.length === 1 ? OPENING : FOLLOW_UP;

    return {
      atRisk: latest.includes('#risk'),
      text: line?.text ?? question,
      exercise: line?.exercise ?? null,
    };
  },
};
