import { readdirSync, readFileSync } from 'node:fs';
import type { IncomingMessage, ServerResponse } from 'node:http';
import path from 'node:path';
import { runServer } from 'metro';
import type { PreviewSettings } from '../preview/previewWindow';
import { APP_DIRECTORY, loadPreviewMetroConfig } from './loadPreviewMetroConfig';

const DIRECTORIES_BY_URL_PREFIX = {
  '/': path.join(APP_DIRECTORY, 'dev/preview/public'),
  '/fonts/': path.join(APP_DIRECTORY, 'assets/fonts'),
  '/pdfjs/': path.dirname(require.resolve('unpdf/pdfjs')),
};

const CONTENT_TYPES: Record<string, string> = {
  '.html': 'text/html',
  '.css': 'text/css',
  '.js': 'text/javascript',
  '.mjs': 'text/javascript',
  '.svg': 'image/svg+xml',
  '.ttf': 'font/ttf',
};

/** Maps each URL path to a function that reads its content. */
function listStaticFiles(settings: PreviewSettings): Map<string, () => Buffer | string> {
  const staticFiles = new Map<string, () => Buffer | string>();
  for (const [urlPrefix, directory] of Object.entries(DIRECTORIES_BY_URL_PREFIX)) {
    for (const fileName of readdirSync(directory)) {
      staticFiles.set(urlPrefix + fileName, () => readFileSync(path.join(directory, fileName)));
    }
  }
  return staticFiles.set('/settings.js', () => `window.previewSettings = ${JSON.stringify(settings)};`);
}

/** Serves the preview's pages and its bundle on 127.0.0.1 until the process exits. */
export async function startPreviewServer(port: number, settings: PreviewSettings): Promise<void> {
  const staticFiles = listStaticFiles(settings);

  function serveStaticFile({ url = '/' }: IncomingMessage, response: ServerResponse, next: () => void): void {
    const urlPath = url === '/' ? '/index.html' : url;
    const readContent = staticFiles.get(urlPath);
    const contentType = CONTENT_TYPES[path.extname(urlPath)];
    if (readContent && contentType) {
      response.writeHead(200, { 'Content-Type': contentType }).end(readContent());
    } else {
      next();
    }
  }

  const config = await loadPreviewMetroConfig(port);
  await runServer(config, { host: '127.0.0.1', unstable_extraMiddleware: [serveStaticFile], watch: true });
}
