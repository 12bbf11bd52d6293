import {
  buildReceiptKey,
  downloadFileEndpoint,
  MAX_ATTACHMENT_BYTES,
  receiptKeySchema,
  uploadFileEndpoint,
} from '@tandem/core';
import { downloadAttachmentEndpoint } from '@tandem/core/back-office';
import type { FastifyRequest } from 'fastify';
import * as v from 'valibot';
import { runMemberRead } from '../../db/runMemberRead';
import type { Dependencies } from '../../Dependencies';
import { ApiError } from '../../http/ApiError';
import { authenticateMember } from '../../http/authentication';
import type { Router } from '../../http/Router';
import { sendFile } from '../../http/sendFile';
import { toRouteOptions } from '../../http/toRouteOptions';
import { limitUploadsInProgress } from './limitUploadsInProgress';
import { readFile } from './readFile';
import { uploadFile } from './uploadFile';

/** Matches any key, so that a malformed one gets `file_key_invalid` instead of `not_found`. */
const ANY_FILE_URL = '/files/*';

/** Reads the key from the raw URL, because the decoded route parameter would accept an encoded slash. */
function parseStorageKey(request: FastifyRequest): string {
  const storageKey = /\/files\/([^?]*)/.exec(request.url)?.[1];
  if (!v.is(receiptKeySchema, storageKey)) {
    throw new ApiError('file_key_invalid', 'key does not match members/{uid}/receipts/{uuid}');
  }
  return storageKey;
}

export function addFileRoutes(router: Router, dependencies: Dependencies): void {
  const { app } = router;
  const { database, fileStore, clock } = dependencies;

  // A plugin has its own body parsers and hooks.
  void app.register((uploadApp, _options, done) => {
    uploadApp.removeAllContentTypeParsers();
    uploadApp.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, next) => next(null, body));
    limitUploadsInProgress(
      uploadApp,
      async (request) => (await authenticateMember(database, request, clock.now())).memberId,
    );

    uploadApp.route({
      ...toRouteOptions(uploadFileEndpoint),
      url: ANY_FILE_URL,
      bodyLimit: MAX_ATTACHMENT_BYTES,
      async handler(request) {
        const now = clock.now();
        const { memberId } = await authenticateMember(database, request, now);
        const originalContent = Buffer.isBuffer(request.body) ? request.body : Buffer.alloc(0);
        return uploadFile(dependencies, { memberId, storageKey: parseStorageKey(request), originalContent }, now);
      },
    });
    done();
  });

  app.route({
    ...toRouteOptions(downloadFileEndpoint),
    url: ANY_FILE_URL,
    async handler(request, reply) {
      const { memberId } = await authenticateMember(database, request, clock.now());
      const file = await runMemberRead(database, memberId, (transaction) =>
        readFile(transaction, fileStore, parseStorageKey(request)),
      );
      return sendFile(reply, file);
    },
  });

  router.addBackOfficeFileRoute(downloadAttachmentEndpoint, ({ transaction, params }) =>
    readFile(transaction, fileStore, buildReceiptKey(params.memberId, params.fileId)),
  );
}
