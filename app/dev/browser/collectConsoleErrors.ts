import type { Page } from 'playwright-core';

/** Chromium logs this for each response with an error status, which a screen may be meant to show. */
const HTTP_ERROR_MESSAGE = /^Failed to load resource: the server responded with a status of 4\d\d/;

/** Returns an array that receives the page's console errors and uncaught exceptions. */
export function collectConsoleErrors(page: Page): string[] {
  const errors: string[] = [];
  page.on('pageerror', (error) => errors.push(`uncaught exception: ${error.message}`));
  page.on('console', (message) => {
    if (message.type() === 'error' && !HTTP_ERROR_MESSAGE.test(message.text())) {
      errors.push(`console error: ${message.text()}`);
    }
  });
  return errors;
}
