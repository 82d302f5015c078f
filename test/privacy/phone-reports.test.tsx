import './support/load-sentry';

import { startMonitoring } from '@predictions/mobile/src/device/monitoring';
import * as Sentry from '@sentry/react-native';

import { startWatchedMonitoring } from './support/watched-monitoring';

const WORDS = 'nobody will come to my party';

test('without a DSN, Sentry is never started', () => {
  startMonitoring(undefined).report(new Error(WORDS));

  expect(Sentry.getClient()).toBeUndefined();
});

describe('with a DSN', () => {
  let watched;

  beforeAll(async () => {
    watched = await startWatchedMonitoring();
  });
  afterEach(() => Sentry.getIsolationScope().clear());
  afterAll(() => watched.stop());

  function reportOf(error) {
    watched.monitoring.report(error);
    return watched.sent();
  }

  test('a report says where the error was made', async () => {
    expect(await reportOf(new RangeError(WORDS))).toMatch(/"RangeError".*"lineno":\d+,"colno":\d+/);
  });

  test.each([
    ['a message', () => new Error(WORDS)],
    ['a cause', () => new Error('Failed', { cause: new Error(WORDS) })],
    [
      'a message that looks like a stack',
      () => new Error(`Failed\n    at ${WORDS} (${WORDS}:1:1)`),
    ],
    ['a thrown string', () => WORDS],
    ['a thrown object', () => ({ name: WORDS, message: WORDS })],
  ])('words in %s stay out of the report', async (_where, makeError) => {
    const report = await reportOf(makeError());

    expect(report).toContain('"exception"');
    expect(report).not.toContain(WORDS);
  });

  test.each([
    ['a breadcrumb', () => Sentry.addBreadcrumb({ category: 'touch', message: WORDS })],
    ['a tag', () => Sentry.setTag('route', WORDS)],
    ['the user', () => Sentry.setUser({ id: WORDS })],
    ["the phone's name", () => Sentry.setContext('device', { name: WORDS })],
  ])('words that Sentry gathered as %s stay out of the report', async (where, gather) => {
    gather();

    const report = await reportOf(new Error(where));

    expect(report).toContain('"exception"');
    expect(report).not.toContain(WORDS);
  });

  test('a task that gives a promise is timed too', async () => {
    await watched.monitoring.time('open', () => Promise.resolve());

    expect(await watched.sent()).toContain('"transaction":"open"');
  });

  test('a timing is sent without what happened inside it', async () => {
    watched.monitoring.time('import', () => Sentry.startSpan({ name: WORDS }, () => undefined));

    const timing = await watched.sent();

    expect(timing).toContain('"transaction":"import"');
    expect(timing).not.toContain(WORDS);
  });
});
