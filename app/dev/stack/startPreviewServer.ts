import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import type { IncomingMessage, ServerResponse } from 'node:http';
import path from 'node:path';
import { runServer } from 'metro';
import { CommandError } from './CommandError';
import { APP_DIRECTORY, loadPreviewMetroConfig } from './loadPreviewMetroConfig';

const HOST = '127.0.0.1';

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

type Middleware = (request: IncomingMessage, response: ServerResponse, next: (error?: unknown) => void) => void;

export interface PreviewServer {
  url: string;
  stop: () => Promise<void>;
}

function createStaticMiddleware(apiUrl: Promise<string>): Middleware {
  const readersByUrlPath = new Map<string, () => Promise<Buffer | string>>();
  readersByUrlPath.set('/apiUrl.js', async () => `window.apiUrl = '${await apiUrl}';`);
  for (const [urlPrefix, directory] of Object.entries(DIRECTORIES_BY_URL_PREFIX)) {
    for (const fileName of readdirSync(directory)) {
      readersByUrlPath.set(urlPrefix + fileName, () => readFile(path.join(directory, fileName)));
    }
  }

  return ({ url = '/' }, response, next) => {
    const urlPath = url === '/' ? '/index.html' : url;
    const readContent = readersByUrlPath.get(urlPath);
    const contentType = CONTENT_TYPES[path.extname(urlPath)];
    if (readContent && contentType) {
      readContent().then((content) => response.writeHead(200, { 'Content-Type': contentType }).end(content), next);
    } else {
      next();
    }
  };
}

/** Serves the preview's pages and its bundle. `port` 0 takes a free port. It can start while the API is starting. */
export async function startPreviewServer(port: number, apiUrl: Promise<string>): Promise<PreviewServer> {
  const config = await loadPreviewMetroConfig(port);
  const options = { host: HOST, unstable_extraMiddleware: [createStaticMiddleware(apiUrl)], watch: true };
  const { httpServer } = await runServer(config, options).catch((error: unknown) => {
    if (error instanceof Error && 'code' in error && error.code === 'EADDRINUSE') {
      throw new CommandError(
        `Port ${port} is in use. Stop the program that holds it, or set PREVIEW_PORT to another port.`,
      );
    }
    throw error;
  });

  const address = httpServer.address();
  if (address === null || typeof address === 'string') {
    throw new TypeError('preview server has no TCP address');
  }
  return {
    url: `http://${HOST}:${address.port}`,
    async stop() {
      httpServer.close().closeAllConnections();
      await once(httpServer, 'close');
    },
  };
}
