import { randomUUID } from 'node:crypto';
import type { Language } from '@tandem/core';
import type { DatabaseTransaction } from '../../db/Database';
import { acquireAdvisoryLock } from '../../db/transactions';
import type { Dependencies } from '../../Dependencies';
import { ApiError } from '../../http/ApiError';
import type { DownloadableFile } from '../../http/sendFile';
import { renderPdf } from '../../pdf/renderPdf';
import { assertFeature, getPlanTerms, type PlanTerms } from '../savings/getPlanTerms';
import { buildStatementContent } from './buildStatementContent';
import { listPlanStatements } from './listStatements';
import { loadAccountStatements } from './loadAccountStatements';

interface StatementKey {
  planId: string;
  period: string;
  language: Language;
}

async function renderStatement(
  transaction: DatabaseTransaction,
  { config }: Dependencies,
  plan: PlanTerms,
  { period, language }: StatementKey,
  now: Date,
): Promise<Buffer> {
  const statement = (await listPlanStatements(transaction, plan)).find((candidate) => candidate.period === period);
  if (!statement) {
    throw new ApiError('not_found', `plan ${plan.id} has no statement for ${period}`);
  }
  const accounts = await loadAccountStatements(transaction, plan.id, statement);
  return renderPdf({
    ...buildStatementContent(plan, statement, accounts, language),
    insurer: config.insurer,
    createdAt: now,
  });
}

/** `transaction` is a member transaction. The first download in a language renders the PDF; later ones read it back. */
export async function getStatementFile(
  transaction: DatabaseTransaction,
  dependencies: Dependencies,
  { planId, period, language }: { planId: string; period: string; language?: Language },
  now: Date,
): Promise<DownloadableFile> {
  const plan = await getPlanTerms(transaction, planId, now);
  assertFeature(plan, 'statements');
  const member = await transaction.selectFrom('members').select(['id', 'language']).executeTakeFirstOrThrow();
  const key: StatementKey = { planId, period, language: language ?? member.language };
  const file = { mime: 'application/pdf', fileName: `${period}.pdf` };

  await acquireAdvisoryLock(transaction, `statements/${planId}`);
  const stored = await transaction
    .selectFrom('statements')
    .select('fileKey')
    .where((expression) => expression.and(key))
    .executeTakeFirst();
  if (stored) {
    return { ...file, content: await dependencies.fileStore.read(stored.fileKey) };
  }
  const content = await renderStatement(transaction, dependencies, plan, key, now);
  const id = randomUUID();
  const fileKey = `members/${member.id}/statements/${id}`;
  await dependencies.fileStore.create(fileKey, content);
  await transaction
    .insertInto('statements')
    .values({ id, fileKey, ...key })
    .execute();
  return { ...file, content };
}
