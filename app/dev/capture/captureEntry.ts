import { readdir, rm } from 'node:fs/promises';
import path from 'node:path';
import type { BrowserContext, Page } from 'playwright-core';
import type { DevApi } from '../api/createDevApi';
import { collectConsoleErrors } from '../browser/collectConsoleErrors';
import type { AppDriver } from '../browser/createAppDriver';
import { launchApp } from '../browser/launchApp';
import type { CatalogueEntry } from '../catalogue/CatalogueEntry';
import { listOverflowingTexts } from './listOverflowingTexts';
import { scrollToNextPage } from './scrollToNextPage';
import { startEntry } from './startEntry';
import type { Variant } from './variants';

const MAX_PAGE_COUNT = 3;

export interface CaptureEnvironment {
  browserContext: BrowserContext;
  previewUrl: string;
  api: DevApi;
  outputDirectory: string;
}

export interface Capture {
  imagePaths: string[];
  problems: string[];
}

async function deletePreviousImages(outputDirectory: string, baseName: string): Promise<void> {
  const fileNames = (await readdir(outputDirectory)).filter((fileName) => fileName.startsWith(`${baseName}.`));
  await Promise.all(fileNames.map((fileName) => rm(path.join(outputDirectory, fileName))));
}

async function saveImage(page: Page, imagePath: string): Promise<string> {
  // The pointer would leave a hover style, which a phone does not have.
  await page.mouse.move(0, 0);
  await page.screenshot({ path: imagePath, animations: 'disabled' });
  return imagePath;
}

/** Saves the screen as it is, then the content below it. */
async function saveScrolledImages(app: AppDriver, basePath: string): Promise<string[]> {
  const imagePaths = [await saveImage(app.page, `${basePath}.png`)];
  while (imagePaths.length < MAX_PAGE_COUNT && (await app.page.evaluate(scrollToNextPage))) {
    await app.waitUntilIdle();
    imagePaths.push(await saveImage(app.page, `${basePath}.${imagePaths.length + 1}.png`));
  }
  return imagePaths;
}

/** A failed step is reported as a problem, with a picture of where the entry stopped. */
export async function captureEntry(
  entry: CatalogueEntry,
  variant: Variant,
  environment: CaptureEnvironment,
): Promise<Capture> {
  const { browserContext, previewUrl, api, outputDirectory } = environment;
  const { viewport, colorScheme, language, fontScale } = variant;
  const baseName = `${entry.name}.${variant.name}`;
  const basePath = path.join(outputDirectory, baseName);
  await deletePreviousImages(outputDirectory, baseName);

  const page = await browserContext.newPage();
  const consoleErrors = collectConsoleErrors(page);
  try {
    await page.setViewportSize(viewport);
    await page.emulateMedia({ colorScheme });
    const hasSignedInBefore = entry.start !== 'freshInstall';
    const app = await launchApp(page, { previewUrl, language, fontScale, hasSignedInBefore });
    const context = await startEntry(entry, app, api);
    await entry.steps?.(context);
    await app.waitUntilIdle();
    const overflows = (await page.evaluate(listOverflowingTexts)).map((text) => `horizontal overflow: "${text}"`);
    const imagePaths = await saveScrolledImages(app, basePath);
    const { expectedError } = entry;
    const unexpectedErrors = consoleErrors.filter((error) => !expectedError || !error.includes(expectedError));
    return { imagePaths, problems: [...unexpectedErrors, ...overflows] };
  } catch (error) {
    return {
      imagePaths: [await saveImage(page, `${basePath}.failed.png`)],
      problems: [...consoleErrors, String(error)],
    };
  } finally {
    await page.close();
  }
}
