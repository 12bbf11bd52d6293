import { MAX_ATTACHMENT_BYTES, receiptKeySchema } from '@tandem/core';
import type { FastifyRequest } from 'fastify';
import * as v from 'valibot';
import { runMemberTransaction, runOwnerTransaction } from '../../db/transactions';
import type { Dependencies } from '../../Dependencies';
import { ApiError } from '../../http/ApiError';
import { authenticateBackOffice, authenticateMember } from '../../http/authentication';
import type { Router } from '../../http/Router';
import { sendFile } from '../../http/sendFile';
import { readFile } from './readFile';
import { uploadFile } from './uploadFile';

/** Reads the key from the raw URL, because the decoded route parameter would accept an encoded slash. */
function parseStorageKey(request: FastifyRequest): string {
  const storageKey = /\/files\/([^?]*)/.exec(request.url)?.[1];
  if (!v.is(receiptKeySchema, storageKey)) {
    throw new ApiError('file_key_invalid', 'key does not match members/{uid}/receipts/{uuid}');
  }
  return storageKey;
}

export function addFileRoutes({ app }: Router, dependencies: Dependencies): void {
  const { database, fileStore, clock } = dependencies;

  // A plugin has its own body parsers and hooks.
  void app.register((uploadApp, _options, done) => {
    uploadApp.removeAllContentTypeParsers();
    uploadApp.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, next) => next(null, body));
    // Refuses an anonymous request before its body is buffered.
    uploadApp.addHook('onRequest', (request) => authenticateMember(database, request, clock.now()));

    uploadApp.put('/files/*', { bodyLimit: MAX_ATTACHMENT_BYTES }, async (request) => {
      const now = clock.now();
      const { memberId } = await authenticateMember(database, request, now);
      const originalContent = Buffer.isBuffer(request.body) ? request.body : Buffer.alloc(0);
      return uploadFile(dependencies, { memberId, storageKey: parseStorageKey(request), originalContent }, now);
    });
    done();
  });

  app.get('/files/*', async (request, reply) => {
    const { memberId } = await authenticateMember(database, request, clock.now());
    const file = await runMemberTransaction(database, memberId, (transaction) =>
      readFile(transaction, fileStore, parseStorageKey(request)),
    );
    return sendFile(reply, file);
  });

  app.get('/back-office/files/*', async (request, reply) => {
    await authenticateBackOffice(database, request);
    const file = await runOwnerTransaction(database, (transaction) =>
      readFile(transaction, fileStore, parseStorageKey(request)),
    );
    return sendFile(reply, file);
  });
}
