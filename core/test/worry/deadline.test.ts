import { expect, test } from 'vitest';

import { availablePresets, deadlineFor, HOUR } from '../../src';
import { NOW, ZONE } from '../support/worries';

test.each([
  ['Pacific/Honolulu', '2027-03-10T23:59-10:00', '2027-03-11T18:00-10:00'],
  ['Pacific/Honolulu', '2027-03-11T00:01-10:00', '2027-03-12T18:00-10:00'],
  ['Asia/Kathmandu', '2027-03-10T23:59+05:45', '2027-03-11T18:00+05:45'],
  ['Asia/Kathmandu', '2027-03-11T00:01+05:45', '2027-03-12T18:00+05:45'],
  ['Pacific/Kiritimati', '2027-12-31T23:59+14:00', '2028-01-01T18:00+14:00'],
  ['Pacific/Kiritimati', '2028-01-01T00:01+14:00', '2028-01-02T18:00+14:00'],
])('in %s at %s, tomorrow is %s', (zone, now, expected) => {
  expect(deadlineFor('tomorrow', Date.parse(now), zone)).toBe(Date.parse(expected));
});

test.each([
  ['forward', '2027-03-13T23:59-05:00', '2027-03-14T18:00-04:00'],
  ['back', '2027-11-06T23:59-04:00', '2027-11-07T18:00-05:00'],
  ['back later that day', '2027-11-07T00:01-04:00', '2027-11-08T18:00-05:00'],
])('tomorrow is still at 18:00 when the clocks go %s', (_, now, expected) => {
  expect(deadlineFor('tomorrow', Date.parse(now), 'America/New_York')).toBe(Date.parse(expected));
});

test.each([
  ['hour', '2027-03-10T13:00Z'],
  ['tonight', '2027-03-10T21:00Z'],
  ['week', '2027-03-17T18:00Z'],
  ['month', '2027-04-10T18:00+01:00'],
])('at noon, the preset "%s" is %s', (preset, expected) => {
  expect(deadlineFor(preset, NOW, ZONE)).toBe(Date.parse(expected));
});

test('a month after 31 January is the last day of February', () => {
  expect(deadlineFor('month', Date.parse('2027-01-31T12:00Z'), ZONE)).toBe(
    Date.parse('2027-02-28T18:00Z'),
  );
});

test('tonight is on offer while it is an hour away', () => {
  expect(availablePresets(NOW + 8 * HOUR, ZONE)).toContain('tonight');
});

test('tonight drops out once it is under an hour away', () => {
  expect(availablePresets(NOW + 8 * HOUR + 1, ZONE)).not.toContain('tonight');
});
