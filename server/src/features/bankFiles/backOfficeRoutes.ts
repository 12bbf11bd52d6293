import {
  createBankFileEndpoint,
  downloadBankFileEndpoint,
  listBankFileItemsEndpoint,
  listBankFilesEndpoint,
  postBankFileResultEndpoint,
} from '@tandem/core/back-office';
import { buildPage, PAGE_SIZE } from '../../db/pages';
import type { Dependencies } from '../../Dependencies';
import type { Router } from '../../http/Router';
import { listBankFiles, readBankFile } from './bankFiles';
import { createBankFile } from './createBankFile';
import { listBankFileItems } from './listBankFileItems';
import { postBankFileResult } from './postBankFileResult';

export function addBankFileBackOfficeRoutes(router: Router, { config }: Dependencies): void {
  router.addBackOfficeRoute(createBankFileEndpoint, ({ transaction, body, now }) =>
    createBankFile(transaction, config, body, now),
  );

  router.addBackOfficeRoute(listBankFilesEndpoint, ({ transaction, query }) =>
    listBankFiles(transaction, query.cursor),
  );

  router.addBackOfficeFileRoute(downloadBankFileEndpoint, ({ transaction, params }) =>
    readBankFile(transaction, config.encryptionKeys, params.bankFileId),
  );

  router.addBackOfficeRoute(listBankFileItemsEndpoint, async ({ transaction, params, query }) => {
    const items = await listBankFileItems(transaction, params.bankFileId, { ...query, limit: PAGE_SIZE + 1 });
    const { rows, nextCursor } = buildPage(items, ({ reference }) => reference);
    return { items: rows, nextCursor };
  });

  router.addBackOfficeRoute(postBankFileResultEndpoint, ({ transaction, params, body, now }) =>
    postBankFileResult(transaction, params.bankFileId, body.returnedReferences, now),
  );
}
