import { listOpenClaimsEndpoint } from '@tandem/core/back-office';
import type { Browser } from 'playwright-core';
import { beforeAll, expect, it, vi } from 'vitest';
import { decideClaim } from '../api/createClaim';
import type { DevApi } from '../api/createDevApi';
import { createInsurancePlan } from '../api/createPlans';
import { connectToPreview } from '../stack/connectToPreview';
import type { PreviewServer } from '../stack/startPreviewServer';
import { startTemporaryStack } from '../stack/startTemporaryStack';
import { collectConsoleErrors } from './collectConsoleErrors';
import type { AppDriver } from './createAppDriver';
import { launchApp } from './launchApp';
import { launchChromium } from './launchChromium';
import { fillCredentials } from './signIn';

/** Covers a first bundle without Metro's cache. */
const SETUP_TIMEOUT_MS = 300_000;
const TEST_TIMEOUT_MS = 120_000;
const SUBMISSION_TIMEOUT_MS = 30_000;
/** Longer than the query cache's stale time and shorter than the lock's delay. */
const BACKGROUND_DURATION_MS = 120_000;

let browser: Browser;
let stack: PreviewServer;

beforeAll(async () => {
  browser = await launchChromium();
  return () => browser.close();
}, SETUP_TIMEOUT_MS);

beforeAll(async () => {
  stack = await startTemporaryStack({ hasDemoData: false });
  return stack.stop;
}, SETUP_TIMEOUT_MS);

async function signUpAndLinkPlan(app: AppDriver, api: DevApi) {
  const plan = await createInsurancePlan(api, { contract: { groupName: 'Fromagerie du Nord' } });
  const member = { email: 'alex@example.com', password: 'maple syrup on snow' };
  await app.press('welcome.accept');
  await fillCredentials(app, member);
  await app.press('auth.createAccount');
  await app.waitForText('auth.codeTitle');
  await app.fill('auth.code', await api.getLatestCode(member.email));
  await app.fill('plans.fields.contractNo', plan.contractNo);
  await app.fill('plans.fields.certificateNo', plan.certificateNo);
  await app.press('plans.linkThisPlan');
  await app.page.getByRole('button', { name: 'Fromagerie du Nord' }).waitFor();
}

async function submitClaimOffline(app: AppDriver) {
  await app.controlDevice('setOnline', false);
  await app.press('home.claim');
  await app.press('receipts.sources.camera');
  await app.press('receipts.sources.gallery');
  await app.press('claimForm.provider');
  await app.fill('claimForm.providerName', 'Clinique Rivière');
  await app.page.keyboard.press('Enter');
  await app.press('claimForm.benefit');
  await app.pressLabel('Physiotherapy');
  await app.fill('claimForm.amount', '95');
  await app.press('claimForm.review');
  await app.press('claimReview.submit');
  await app.waitUntilIdle();
}

function waitForOpenClaimId(api: DevApi) {
  return vi.waitUntil(async () => (await api.callBackOffice(listOpenClaimsEndpoint, { query: {} })).claims[0]?.id, {
    timeout: SUBMISSION_TIMEOUT_MS,
  });
}

it('shows a new member’s offline claim as paid after its decision', { timeout: TEST_TIMEOUT_MS }, async () => {
  const api = await connectToPreview(stack.url);
  const page = await browser.newPage({ viewport: { width: 390, height: 844 } });
  await page.clock.install();
  const consoleErrors = collectConsoleErrors(page);
  const app = await launchApp(page, { previewUrl: stack.url, language: 'en', fontScale: 1, hasSignedInBefore: false });
  await signUpAndLinkPlan(app, api);
  await submitClaimOffline(app);

  await app.controlDevice('setOnline', true);
  const claimId = await waitForOpenClaimId(api);
  await app.waitUntilIdle();
  await decideClaim(api, claimId, { status: 'Paid' });
  // The query cache measures staleness with the page's timers, not with the device's clock.
  await page.clock.fastForward(BACKGROUND_DURATION_MS);
  await app.controlDevice('spendTimeInBackground', 0);

  await page.getByText('Plan paid').waitFor();
  expect(await page.locator('#root').innerText()).toMatch(/Plan paid\s+\$72\.00/);
  expect(consoleErrors).toEqual([]);
});
