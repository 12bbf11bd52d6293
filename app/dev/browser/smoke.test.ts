import type { Browser } from 'playwright-core';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { createInsurancePlan } from '../api/createPlans';
import { connectToPreview } from '../stack/connectToPreview';
import type { PreviewServer } from '../stack/startPreviewServer';
import { startTemporaryStack } from '../stack/startTemporaryStack';
import { collectConsoleErrors } from './collectConsoleErrors';
import { launchApp } from './launchApp';
import { launchChromium } from './launchChromium';
import { fillCredentials } from './signIn';

/** Covers a first bundle without Metro's cache. */
const SETUP_TIMEOUT_MS = 300_000;
const TEST_TIMEOUT_MS = 120_000;

let browser: Browser;
let stack: PreviewServer;

beforeAll(async () => {
  browser = await launchChromium();
  stack = await startTemporaryStack({ hasDemoData: false });
}, SETUP_TIMEOUT_MS);

afterAll(async () => {
  await browser.close();
  await stack.stop();
});

it('shows a new member’s linked plan on Home in the preview', { timeout: TEST_TIMEOUT_MS }, async () => {
  const api = await connectToPreview(stack.url);
  const plan = await createInsurancePlan(api, { contract: { groupName: 'Fromagerie du Nord' } });
  const member = { email: 'alex@example.com', password: 'maple syrup on snow' };
  const page = await browser.newPage({ viewport: { width: 390, height: 844 } });
  const consoleErrors = collectConsoleErrors(page);
  const app = await launchApp(page, { previewUrl: stack.url, language: 'en', fontScale: 1, hasSignedInBefore: false });

  await app.press('welcome.accept');
  await fillCredentials(app, member);
  await app.press('auth.createAccount');
  await app.waitForText('auth.codeTitle');
  await app.fill('auth.code', await api.getLatestCode(member.email));
  await app.fill('plans.fields.contractNo', plan.contractNo);
  await app.fill('plans.fields.certificateNo', plan.certificateNo);
  await app.press('plans.linkThisPlan');

  expect(await page.getByRole('button', { name: 'Group insurance' }).innerText()).toContain('Fromagerie du Nord');
  expect(consoleErrors).toEqual([]);
});
