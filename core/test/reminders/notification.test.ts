import { expect, test } from 'vitest';

import { isDealtWith } from '../../src';
import { aDueWorry, aResolvedWorry, aWorry, NOW } from '../support/worries';

const TO_WORRY = { screen: 'worry', worryId: 'this' };

test.each([
  ['a reminder whose worry is due', false, TO_WORRY, [aDueWorry({ id: 'this' })]],
  ['a reminder whose worry is resolved', true, TO_WORRY, [aResolvedWorry({ id: 'this' })]],
  ['a reminder whose worry is gone', true, TO_WORRY, [aDueWorry()]],
  ['a digest with something due', false, { screen: 'home' }, [aDueWorry()]],
  ['a digest with nothing due', true, { screen: 'home' }, [aWorry()]],
  ["the weekly report's push", false, { screen: 'weekly' }, []],
])('%s is dealt with: %s', (_, expected, destination, worries) => {
  expect(isDealtWith(destination, worries, NOW)).toBe(expected);
});
