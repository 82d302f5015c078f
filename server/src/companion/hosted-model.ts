import OpenAI from 'openai';
import { zodResponseFormat } from 'openai/helpers/zod';
import { z } from 'zod';

import { type CompanionModel, modelAnswerSchema } from './companion-model';
import type { CompanionEnvironment } from './environment';

const TEMPERATURE = 0.5;
const TOKENS_AROUND_THE_TEXT = 100;

/** A model on our own OpenAI-compatible server, such as llama-server or vLLM. */
export function createHostedModel(environment: CompanionEnvironment): CompanionModel {
  const client = new OpenAI({
    baseURL: environment.COMPANION_MODEL_URL,
    // The client insists on a key, even for a server that asks for none.
    apiKey: environment.COMPANION_MODEL_API_KEY ?? 'none',
    maxRetries: 0,
    // Otherwise OPENAI_LOG=debug would print what people wrote.
    logLevel: 'off',
  });

  return {
    async answer({ task, instructions, turns, maxLength }, signal) {
      const format = modelAnswerSchema.extend({ text: z.string().max(maxLength) });
      const { choices } = await client.chat.completions.create(
        {
          model: environment.COMPANION_MODEL_NAME,
          messages: [
            { role: 'system', content: instructions },
            ...turns.map(({ role, text }) => ({ role, content: wellFormed(text) })),
          ],
          response_format: zodResponseFormat(format, task),
          max_tokens: maxLength + TOKENS_AROUND_THE_TEXT,
          temperature: TEMPERATURE,
        },
        { signal },
      );

      const { content, refusal } = choices[0]?.message ?? {};
      if (refusal) return { atRisk: false, text: refusal, exercise: null };

      // An answer that ran out of room is broken JSON, and so a failure like any other.
      return modelAnswerSchema.parse(JSON.parse(content ?? ''));
    },
  };
}

/** llama-server refuses half an emoji, and quotes the message in its log as it does so. */
function wellFormed(text: string): string {
  return Buffer.from(text).toString();
}
