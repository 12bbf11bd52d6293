import { setTimeout } from 'node:timers/promises';
import type { Page, Request } from 'playwright-core';

const POLL_INTERVAL_MS = 150;
const MAX_POLL_COUNT = 100;

/** Runs in the page. Returns its text, or `null` while a font, an image or a PDF is loading. */
function readLoadedText(): string | null {
  const isLoading =
    document.fonts.status === 'loading' ||
    Array.from(document.images).some((image) => !image.complete) ||
    document.querySelector('[data-rendering=true]') !== null;
  return isLoading ? null : document.body.innerText;
}

/**
 * Returns a function that waits until no request is in flight and the page's text has stopped changing.
 * A request that the fake device holds never reaches the browser, so it does not count.
 */
export function createIdleWaiter(page: Page): () => Promise<void> {
  const pendingRequests = new Set<Request>();
  page.on('request', (request) => pendingRequests.add(request));
  page.on('requestfinished', (request) => pendingRequests.delete(request));
  page.on('requestfailed', (request) => pendingRequests.delete(request));

  return async () => {
    let previousText: string | null = null;
    for (let pollCount = 0; pollCount < MAX_POLL_COUNT; pollCount += 1) {
      const text = pendingRequests.size === 0 ? await page.evaluate(readLoadedText) : null;
      if (text !== null && text === previousText) {
        return;
      }
      previousText = text;
      await setTimeout(POLL_INTERVAL_MS);
    }
    throw new Error(
      `page is not idle; pending requests: [${[...pendingRequests].map((request) => request.url()).join(', ')}]`,
    );
  };
}
