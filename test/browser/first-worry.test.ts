import { MINUTE } from '@predictions/core';
import { expect, onTestFinished, test } from 'vitest';

import { launchChromium } from '../../dev/chromium';
import { startPreview } from './preview';

// Most of this time goes on the first bundle.
const TIMEOUT = 10 * MINUTE;

test(
  'a newcomer goes from onboarding to a score that the server has too',
  { timeout: TIMEOUT },
  async () => {
    const preview = await startPreview();
    onTestFinished(preview.stop);
    const browser = await launchChromium();
    onTestFinished(() => browser.close());
    const page = await browser.newPage({ viewport: { width: 390, height: 844 } });
    const tap = (name, role = 'button') => page.getByRole(role, { name, exact: true }).click();
    await preview.ready();
    await page.goto(preview.url, { timeout: TIMEOUT });
    page.setDefaultTimeout(2 * MINUTE);

    await tap('Work stress', 'checkbox');
    await tap('Continue');
    await page.getByRole('textbox').fill('I will be late for the interview');
    await tap('Work', 'radio');
    await tap('Save');
    await tap('Continue');
    await tap('Sign in with Google');
    await tap('Start free trial');
    await page.getByText('Pending').waitFor();
    await tap('Dev menu');
    await tap('+2 days');
    await tap('Close dev menu');
    await tap(/I will be late for the interview/);
    const synced = page.waitForResponse(
      async (response) =>
        response.url().endsWith('/sync') && (await response.text()).includes('"outcome":"not"'),
    );
    await tap("Didn't happen");
    await tap('Done');

    await page.getByRole('img', { name: 'Accuracy 51%' }).waitFor();
    expect((await (await synced).json()).results).toMatchObject([{ status: 'merged' }]);
  },
);
