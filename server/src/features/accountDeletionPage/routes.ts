import { readFile } from 'node:fs/promises';
import type { Endpoint } from '@tandem/core';
import * as v from 'valibot';
import type { Dependencies } from '../../Dependencies';
import type { Router } from '../../http/Router';
import { toRouteOptions } from '../../http/toRouteOptions';
import { FONT_FILES } from '../../pdf/pdfTheme';
import { resolveFontPath } from '../../pdf/resolveFontPath';
import { renderDeletionPage } from './renderDeletionPage';

const getDeletionPageEndpoint = {
  method: 'GET',
  path: '/account-deletion',
  access: 'public',
  summary: 'Explain how to have an account deleted, in English and French',
  response: v.never(),
  responseMediaTypes: ['text/html'],
} satisfies Endpoint;

export function addAccountDeletionPageRoutes({ app }: Router, { config }: Dependencies): void {
  app.route({
    ...toRouteOptions(getDeletionPageEndpoint),
    handler: (_request, reply) => reply.type('text/html; charset=utf-8').send(renderDeletionPage(config)),
  });

  for (const fileName of Object.values(FONT_FILES)) {
    app.get(`/fonts/${fileName}`, async (_request, reply) => {
      const font = await readFile(resolveFontPath(fileName));
      return reply.type('font/ttf').header('cache-control', 'public, max-age=604800').send(font);
    });
  }
}
