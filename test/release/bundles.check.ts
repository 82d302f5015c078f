import { readdirSync, readFileSync } from 'node:fs';

import { beforeAll, describe, expect, test } from 'vitest';

import { expo } from './expo';

beforeAll(() =>
  expo('mobile', ['export', '--platform', 'ios', '--platform', 'android', '--source-maps']),
);

describe.each(['ios', 'android'])('the %s bundle', (platform) => {
  function read(extension) {
    const folder = `mobile/dist/_expo/static/js/${platform}`;
    const file = readdirSync(folder).find((name) => name.endsWith(extension));

    return readFileSync(`${folder}/${file}`);
  }

  const sourceMap = () => JSON.parse(read('.map'));
  const shippedFiles = () => sourceMap().sources;

  test('carries the id by which Sentry finds its source map', () => {
    expect(read('.hbc').includes(`sentry-dbid-${sourceMap().debugId}`)).toBe(true);
  });

  test('holds the real services', () => {
    expect(shippedFiles()).toContain('/mobile/src/device/real-services.ts');
  });

  test.each([
    ['dev/', /^\/dev\//],
    ['a test folder', /^\/((core|mobile)\/)?test\//],
    ['the server', /^\/server\//],
    ['react-native-web', /\/react-native-web\//],
  ])('holds nothing from %s', (_, forbidden) => {
    expect(shippedFiles().filter((file) => forbidden.test(file))).toEqual([]);
  });
});

test("a build without the publisher's settings names what is missing", async () => {
  await expect(expo('mobile', ['config'], {})).rejects.toThrow(/TERMS_URL/);
});
