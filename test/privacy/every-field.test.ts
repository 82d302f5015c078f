import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { expect, test } from 'vitest';

const FEATURES = 'mobile/src/features';
const TEXT_FIELD = /<(TextField|Input|TextInput|AnswerField)\s/;

// Add a file here once canary.test.tsx types its marker into each of that file's fields.
const FILLED_BY_THE_CANARY = [
  'answer-field',
  'composer',
  'coping-questions',
  'delete-account-screen',
  'enter-code-screen',
  'history-filters',
  'open-day',
  'open-worry',
  'people-fields',
  'question-page',
  'safety-plan-screen',
  'scenario-fields',
  'willingness-screen',
  'worry-form-screen',
];
const MEANT_FOR_THE_SERVER = ['address-step', 'code-step', 'invite-code-field'];

test('the canary knows of every text field in the app', () => {
  const withFields = readdirSync(FEATURES, { recursive: true })
    .filter((path) => path.endsWith('.tsx'))
    .filter((path) => TEXT_FIELD.test(readFileSync(join(FEATURES, path), 'utf8')))
    .map((path) => basename(path, '.tsx'));

  expect(withFields.sort()).toEqual([...FILLED_BY_THE_CANARY, ...MEANT_FOR_THE_SERVER].sort());
});
