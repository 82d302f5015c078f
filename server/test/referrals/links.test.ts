import { afterAll, expect, test } from 'vitest';

import { anInviter } from '../support/inviter';
import { startTestServer } from '../support/test-server';

const server = await startTestServer();
afterAll(server.stop);

test.each([
  ['the code', '>ACDE3479<'],
  ['the App Store link', 'https://apps.apple.com/app/id1234567890'],
  [
    'a Google Play link that carries the code',
    'https://play.google.com/store/apps/details?id=com.example.predictions&amp;referrer=invite%3DACDE3479',
  ],
])('the invite page shows %s', async (_name, text) => {
  expect((await server.app.inject('/invite/acde3479')).body).toContain(text);
});

test('the page is the same whether or not anyone has the code', async () => {
  const { code } = await anInviter(server);

  const known = await server.app.inject(`/invite/${code}`);
  const unknown = await server.app.inject('/invite/AAAAAAAA');

  expect(known.body.replaceAll(code, 'AAAAAAAA')).toBe(unknown.body);
});

test('a mangled link still leads to the stores', async () => {
  const page = await server.app.inject('/invite/ACD');

  expect(page.body).toContain('Get it on Google Play');
});

test('text in a link never reaches the page', async () => {
  const page = await server.app.inject(`/invite/${encodeURIComponent('<b>hello</b>')}`);

  expect(page.body).not.toMatch(/hello/i);
});

test('opening the page leaves no code in the log', async () => {
  await server.app.inject('/invite/ACDE3479');

  expect(server.logLines.join()).not.toContain('ACDE3479');
});

test('iOS is told to open invite links in the app', async () => {
  const file = await server.app.inject('/.well-known/apple-app-site-association');

  expect(file.json().applinks.details).toEqual([
    { appIDs: ['EXAMPLE123.com.example.predictions'], components: [{ '/': '/invite/*' }] },
  ]);
});

test('Android is told which app may open them', async () => {
  const file = await server.app.inject('/.well-known/assetlinks.json');

  expect(file.json()).toEqual([
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: 'com.example.predictions',
        sha256_cert_fingerprints: server.services.publishedApp.google.fingerprints,
      },
    },
  ]);
});
