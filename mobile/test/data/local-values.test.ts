import { expect, test, vi } from 'vitest';
import { z } from 'zod';

import { launch } from './support/test-phone';

const DRAFT = { key: 'draft', schema: z.object({ text: z.string() }), fallback: { text: '' } };

async function aPhoneWithADraft() {
  const phone = await launch();
  phone.app.local.set(DRAFT, { text: 'What if' });
  await phone.restart();

  return phone;
}

test('a value survives a restart', async () => {
  const { app } = await aPhoneWithADraft();

  expect(app.local.get(DRAFT)).toEqual({ text: 'What if' });
});

test('a value keeps its identity between reads', async () => {
  const { app } = await aPhoneWithADraft();

  expect(app.local.get(DRAFT)).toBe(app.local.get(DRAFT));
});

test('a removed value is its fallback', async () => {
  const { app } = await aPhoneWithADraft();

  app.local.remove(DRAFT);

  expect(app.local.get(DRAFT)).toBe(DRAFT.fallback);
});

test('a value that does not fit its schema is its fallback', async () => {
  const { app } = await aPhoneWithADraft();

  expect(app.local.get({ key: DRAFT.key, schema: z.number(), fallback: 7 })).toBe(7);
});

test('a failed write leaves the value as it was', async () => {
  const { app, device } = await aPhoneWithADraft();
  device.storage.setFull(true);

  expect(() => app.local.set(DRAFT, { text: 'New' })).toThrow();
  expect(app.local.get(DRAFT)).toEqual({ text: 'What if' });
});

test('a listener hears of a change', async () => {
  const { app } = await launch();
  const listener = vi.fn();
  app.local.subscribe(listener);

  app.local.set(DRAFT, { text: 'What if' });

  expect(listener).toHaveBeenCalledOnce();
});
