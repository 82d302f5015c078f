import { readdirSync, readFileSync } from 'node:fs';

import { beforeAll, describe, expect, test } from 'vitest';

import { expo } from './expo';

beforeAll(() =>
  expo('mobile', ['export', '--platform', 'ios', '--platform', 'android', '--source-maps']),
);

describe.each(['ios', 'android'])('the %s bundle', (platform) => {
  function shippedFiles() {
    const folder = `mobile/dist/_expo/static/js/${platform}`;
    const sourceMap = readdirSync(folder).find((name) => name.endsWith('.map'));

    return JSON.parse(readFileSync(`${folder}/${sourceMap}`, 'utf8')).sources;
  }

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
