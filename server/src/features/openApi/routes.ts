import type { Endpoint } from '@tandem/core';
import * as v from 'valibot';
import type { Router } from '../../http/Router';
import { buildOpenApiDocument } from './buildOpenApiDocument';

const getOpenApiDocumentEndpoint = {
  method: 'GET',
  path: '/back-office/openapi.json',
  access: 'backOffice',
  summary: 'Read the OpenAPI 3.1 description of every route',
  response: v.record(v.string(), v.unknown()),
} satisfies Endpoint;

export function addOpenApiRoutes(router: Router): void {
  router.addBackOfficeRoute(getOpenApiDocumentEndpoint, () => Promise.resolve(buildOpenApiDocument(router.endpoints)));
}
