import { once } from 'node:events';
import { createServer } from 'node:http';

import { expect, onTestFinished, test, vi } from 'vitest';

import { createHostedModel } from '../../src/companion/hosted-model';
import { environmentSchema } from '../../src/environment/environment';
import { loopbackServer } from '../support/loopback-server';
import { anAnswer, fromUser } from './chatting';

const PROMPT = {
  task: 'reply',
  instructions: 'Be kind.',
  turns: [fromUser('Hello')],
  maxLength: 1000,
};

// The bodies below have the shapes that llama-server answers with.
function aCompletion(message, finishReason = 'stop') {
  const choice = {
    index: 0,
    finish_reason: finishReason,
    message: { role: 'assistant', ...message },
  };

  return { body: { object: 'chat.completion', choices: [choice] } };
}

function anError(status, type) {
  return { status, body: { error: { code: status, type, message: type } } };
}

const ANSWERED = aCompletion({ content: JSON.stringify(anAnswer()) });
const LOADING = anError(503, 'unavailable_error');

function ask({ address }, { signal = new AbortController().signal, ...changes } = {}) {
  const model = createHostedModel({
    COMPANION_MODEL_URL: `${address}/v1`,
    COMPANION_MODEL_NAME: 'companion',
    COMPANION_MODEL_API_KEY: 'the-key',
  });

  return model.answer({ ...PROMPT, ...changes }, signal);
}

test('the answer is read from the JSON in the message', async () => {
  expect(await ask(await loopbackServer(ANSWERED))).toEqual(anAnswer());
});

test('the prompt is sent as a chat completion', async () => {
  const server = await loopbackServer(ANSWERED);

  await ask(server);

  const [{ body, ...request }] = server.requests;
  expect(request).toMatchObject({
    path: '/v1/chat/completions',
    headers: { authorization: 'Bearer the-key' },
  });
  expect(JSON.parse(body)).toMatchObject({
    model: 'companion',
    messages: [
      { role: 'system', content: 'Be kind.' },
      { role: 'user', content: 'Hello' },
    ],
    response_format: {
      type: 'json_schema',
      json_schema: {
        schema: {
          required: ['atRisk', 'text', 'exercise'],
          properties: { text: { maxLength: 1000 } },
        },
      },
    },
  });
});

test('half an emoji is not sent on', async () => {
  const server = await loopbackServer(ANSWERED);

  await ask(server, { turns: [fromUser('Hello \ud83d')] });

  expect(JSON.parse(server.requests[0].body).messages[1].content).toBe('Hello \ufffd');
});

test('a refusal becomes the text', async () => {
  const server = await loopbackServer(
    aCompletion({ content: null, refusal: "I can't help with that." }),
  );

  expect(await ask(server)).toEqual(anAnswer({ text: "I can't help with that." }));
});

test.each([
  ['a model that is still loading', LOADING],
  ['a prompt over the context', anError(400, 'exceed_context_size_error')],
  [
    'an answer that ran out of room',
    aCompletion({ content: '{"atRisk": false, "text": "That so' }, 'length'),
  ],
  ['an answer that ignores the schema', aCompletion({ content: '{"text": "Hello"}' })],
  ['an answer with no choices', { body: { choices: [] } }],
])('%s is a failure', async (_, answer) => {
  await expect(ask(await loopbackServer(answer))).rejects.toThrow();
});

test('a failed call is not repeated', async () => {
  const server = await loopbackServer(LOADING);

  await expect(ask(server)).rejects.toThrow();

  expect(server.requests).toHaveLength(1);
});

test('an answer that stalls part way can be abandoned', async () => {
  const server = createServer((_, response) =>
    response.writeHead(200, { 'content-type': 'application/json' }).write('{'),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());

  const answer = ask(
    { address: `http://127.0.0.1:${server.address().port}` },
    { signal: AbortSignal.timeout(200) },
  );

  await expect(answer).rejects.toThrow(/aborted/);
});

test("the client library's debug switch prints nothing", async () => {
  const debug = vi.spyOn(console, 'debug');
  vi.stubEnv('OPENAI_LOG', 'debug');
  onTestFinished(() => vi.unstubAllEnvs());

  await ask(await loopbackServer(ANSWERED));

  expect(debug).not.toHaveBeenCalled();
});

test.each(['COMPANION_MODEL_URL', 'COMPANION_MODEL_NAME'])('production needs %s', (name) => {
  const missing = environmentSchema.safeParse({}).error.issues.map(({ path }) => path[0]);

  expect(missing).toContain(name);
});
