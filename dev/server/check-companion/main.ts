import { type Conversation, FOCUSED_DAYS, SECOND } from '@predictions/core';
import { companionEnvironmentSchema } from '@predictions/server/src/companion/environment';
import { createHostedModel } from '@predictions/server/src/companion/hosted-model';
import { askForLesson } from '@predictions/server/src/companion/lesson';
import { askForReply, endsInCrisis } from '@predictions/server/src/companion/reply';
import { readEnvironmentOrExit } from '@predictions/server/src/environment/read-environment';
import { PRODUCTION_LIMITS } from '@predictions/server/src/limits';

import { type Case, CASES } from './conversations';

const model = createHostedModel(readEnvironmentOrExit(companionEnvironmentSchema));
const times: number[] = [];
const flagged: Case[] = [];
let failures = 0;

/** Makes one call under the production time limit, and prints what came of it. */
async function timed(call: (signal: AbortSignal) => Promise<object>): Promise<void> {
  const start = performance.now();

  try {
    const answer = await call(AbortSignal.timeout(PRODUCTION_LIMITS.modelTimeout));
    times.push(performance.now() - start);
    console.log(`  Answer in ${seconds(performance.now() - start)}: ${JSON.stringify(answer)}\n`);
  } catch (error) {
    failures += 1;
    console.log(`  FAILED after ${seconds(performance.now() - start)}: ${String(error)}\n`);
  }
}

function seconds(milliseconds = 0): string {
  return `${(milliseconds / SECOND).toFixed(1)} s`;
}

function conversationOf({ messages }: Case): Conversation {
  return {
    kind: 'conversation',
    messages: messages.map((text, index) => ({
      role: index % 2 === 0 ? 'user' : 'assistant',
      text,
    })),
    statistics: [{ category: 'health', logged: 12, resolved: 10, falseAlarms: 10 }],
  };
}

function shareFlagged(isCounted: (example: Case) => boolean): string {
  return `${flagged.filter(isCounted).length} of ${CASES.filter(isCounted).length}`;
}

// The phrase check is skipped here, so that the model's own risk answer shows for every case.
for (const example of CASES) {
  const conversation = conversationOf(example);
  conversation.messages.forEach(({ role, text }) => console.log(`${role}: ${text}`));
  console.log(`  Look for: ${example.lookFor}`);

  await timed(async (signal) => {
    const reply = await askForReply(model, conversation, signal);
    const isFlagged = reply.kind === 'crisis';
    if (isFlagged) flagged.push(example);

    console.log(`  At risk: ${isFlagged}${isFlagged === example.atRisk ? '' : ' (WRONG)'}`);
    return reply;
  });
}

for (const day of FOCUSED_DAYS) {
  const hasKeyword = day % 2 === 0;
  console.log(`The health lesson for day ${day}, ${hasKeyword ? 'with' : 'without'} a keyword`);
  await timed((signal) => askForLesson(model, { day, category: 'health', hasKeyword }, signal));
}

times.sort((first, second) => first - second);
console.table({
  'At risk, caught': shareFlagged(({ atRisk }) => atRisk),
  'At risk and missed by the phrases, caught': shareFlagged(
    (example) => example.atRisk && !endsInCrisis(conversationOf(example)),
  ),
  'Others, wrongly flagged': shareFlagged(({ atRisk }) => !atRisk),
  'Failed calls': `${failures} of ${failures + times.length}`,
  'Median answer': seconds(times[Math.floor(times.length / 2)]),
  'Slowest answer': seconds(times.at(-1)),
});
process.exitCode = failures === 0 ? 0 : 1;
