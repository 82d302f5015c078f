import { HOUR, MINUTE, SECOND } from '@predictions/core';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { RefusedError, UnreachableError } from '../../src/data/api/errors';
import { createScheduler } from '../../src/data/sync/scheduler';
import { aDevice } from './support/test-phone';

beforeEach(() => {
  vi.useFakeTimers({ now: 0 });
  // The longest of the random delays.
  vi.spyOn(Math, 'random').mockReturnValue(1);
});

afterEach(() => {
  vi.useRealTimers();
  vi.restoreAllMocks();
});

/** A scheduler that has made its first attempt. `attempts` holds the second at which each began. */
async function aScheduler(task = () => Promise.resolve()) {
  const device = aDevice();
  const attempts: number[] = [];
  const scheduler = createScheduler(device, () => {
    attempts.push(Date.now() / SECOND);
    return task();
  });
  scheduler.start();
  await pass(0);

  return { scheduler, device, attempts };
}

const pass = (time: number) => vi.advanceTimersByTimeAsync(time);
const failingWith = (error: Error) => () => Promise.reject(error);
const refusal = (status: number, retryAfter = 0) =>
  new RefusedError({ status, retryAfter, code: 'refused', message: 'No.' });

test('requests made during an attempt share one attempt after it', async () => {
  const takeASecond = () => new Promise<void>((resolve) => setTimeout(resolve, SECOND));
  const { scheduler, attempts } = await aScheduler(takeASecond);

  scheduler.nudge();
  scheduler.nudge();
  await pass(HOUR);

  expect(attempts).toEqual([0, 1]);
});

test('retries slow down to one in five minutes', async () => {
  const { attempts } = await aScheduler(failingWith(new UnreachableError()));

  await pass(20 * MINUTE);

  expect(attempts).toEqual([0, 2, 6, 14, 30, 62, 126, 254, 510, 810, 1110]);
});

test('reconnecting resets the backoff', async () => {
  const { device, attempts } = await aScheduler(failingWith(new UnreachableError()));
  await pass(20 * SECOND);

  device.network.setOnline(false);
  device.network.setOnline(true);
  await pass(2 * SECOND);

  expect(attempts).toEqual([0, 2, 6, 14, 20, 22]);
});

test('a retry waits as long as the server asks', async () => {
  const { attempts } = await aScheduler(failingWith(refusal(429, MINUTE)));

  await pass(MINUTE);

  expect(attempts).toEqual([0, 60]);
});

test('an unanswered request is not retried while the phone is offline', async () => {
  const { device, attempts } = await aScheduler(failingWith(new UnreachableError()));

  device.network.setOnline(false);
  await pass(HOUR);

  expect(attempts).toEqual([0]);
});

test('a failure on the phone itself is retried while the phone is offline', async () => {
  const { device, attempts } = await aScheduler(failingWith(new Error('The system is busy.')));

  device.network.setOnline(false);
  await pass(2 * SECOND);

  expect(attempts).toEqual([0, 2]);
});

test('nothing is retried while sign-in is needed', async () => {
  const { attempts } = await aScheduler(failingWith(refusal(401)));

  await pass(HOUR);

  expect(attempts).toEqual([0]);
});

test('coming to the foreground starts an attempt, even if the phone seems offline', async () => {
  const { device, attempts } = await aScheduler();
  device.network.setOnline(false);
  device.lifecycle.become('background');
  await pass(MINUTE);

  device.lifecycle.become('active');
  await pass(0);

  expect(attempts).toEqual([0, 60]);
});

test('a stopped scheduler leaves no timer', async () => {
  const { scheduler } = await aScheduler(failingWith(new UnreachableError()));

  scheduler.stop();

  expect(vi.getTimerCount()).toBe(0);
});

test.each([
  { failure: 'no answer', error: new UnreachableError(), reports: 0 },
  { failure: 'an overloaded server', error: refusal(503), reports: 0 },
  { failure: 'a bad request', error: refusal(400), reports: 1 },
  { failure: 'a full disk', error: new Error('The disk is full.'), reports: 1 },
])('$failure makes $reports crash reports', async ({ error, reports }) => {
  const { device } = await aScheduler(failingWith(error));

  expect(device.reports).toHaveLength(reports);
});
