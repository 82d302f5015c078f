import { expect, test } from 'vitest';

import {
  installReferrerFor,
  INVITE_CODE_ALPHABET,
  inviteCodeInReferrer,
  readInviteCode,
} from '../../src';

test.each(['ACDE3479', 'acde3479', ' ACDE 3479\n', 'acde-3479', 'ACDE\u00a03479'])(
  '%j is read as a code',
  (text) => {
    expect(readInviteCode(text)).toBe('ACDE3479');
  },
);

test.each(['', 'ACDE347', 'ACDE34799', 'ACDE347O', '<script>', 'ACDE347\0'])(
  '%j is no code',
  (text) => {
    expect(readInviteCode(text)).toBeNull();
  },
);

test('a code holds no character that can be taken for another', () => {
  expect(INVITE_CODE_ALPHABET).not.toMatch(/[0O1IL2Z5S6G8BUV]/);
});

test.each([
  [installReferrerFor('ACDE3479'), 'ACDE3479'],
  ['utm_source=chat&invite=ACDE3479', 'ACDE3479'],
  ['utm_source=google-play&utm_medium=organic', null],
  ['invite=nonsense!', null],
])('the install referrer %j gives the code %j', (referrer, code) => {
  expect(inviteCodeInReferrer(referrer)).toBe(code);
});
