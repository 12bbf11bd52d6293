import { MAX_IMPORT_BYTES } from '@tandem/core/back-office';
import type { FastifyInstance, FastifyRequest, RouteOptions } from 'fastify';
import { decodeCsv } from '../csv/decodeCsv';

/** Adds a route whose body is the text of a CSV file. Clients label such files with many media types. */
export function addCsvRoute(app: FastifyInstance, route: RouteOptions): void {
  // A plugin has its own body parsers.
  void app.register((csvApp, _options, done) => {
    csvApp.removeAllContentTypeParsers();
    csvApp.addContentTypeParser('*', { parseAs: 'buffer' }, (request: FastifyRequest, content: Buffer) =>
      decodeCsv(content, request.headers['content-type']),
    );
    csvApp.route({ ...route, bodyLimit: MAX_IMPORT_BYTES });
    done();
  });
}
