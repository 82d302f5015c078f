import { expect, test } from 'vitest';

import { helpRegionFor, phoneUrl } from '../../src';

test.each([
  ['GB', 'GB'],
  ['nz', 'NZ'],
  ['JP', 'elsewhere'],
  [null, 'elsewhere'],
])('a phone set to %s gets the help for %s', (countryCode, region) => {
  expect(helpRegionFor(countryCode)).toBe(region);
});

test.each([
  ['000', 'tel:000'],
  ['0800 111 0 111', 'tel:08001110111'],
  ['+1 (202) 555-0123', 'tel:+12025550123'],
])('%s is dialled as %s', (number, url) => {
  expect(phoneUrl('tel', number)).toBe(url);
});
