import type { Language } from '@tandem/core';
import type { Page } from 'playwright-core';
import { buildSignedOutStorage } from '../device/buildSignedOutStorage';
import type { PhoneState } from '../device/fakePhone';
import { PHONE_STORAGE_KEY } from '../preview/previewWindow';
import { createAppDriver, LOAD_TIMEOUT_MS, type AppDriver } from './createAppDriver';

const STEP_TIMEOUT_MS = 15_000;

export interface LaunchOptions {
  previewUrl: string;
  language: Language;
  fontScale: number;
  /** The terms are accepted and the app opens on Sign-in. */
  hasSignedInBefore: boolean;
}

/** Opens the phone's frame in `page`, replacing what the phone held. */
export async function launchApp(page: Page, options: LaunchOptions): Promise<AppDriver> {
  const { previewUrl, language, fontScale, hasSignedInBefore } = options;
  const phoneState: Partial<PhoneState> = {
    language,
    fontScale,
    storage: hasSignedInBefore ? buildSignedOutStorage(language) : {},
  };

  page.setDefaultTimeout(STEP_TIMEOUT_MS);
  // Any document of the preview's origin gives access to its localStorage.
  await page.goto(`${previewUrl}/apiUrl.js`);
  await page.evaluate(({ key, json }) => localStorage.setItem(key, json), {
    key: PHONE_STORAGE_KEY,
    json: JSON.stringify(phoneState),
  });
  const app = createAppDriver(page, language);
  await page.goto(`${previewUrl}/phone.html`, { timeout: LOAD_TIMEOUT_MS });
  return app;
}
