import { getToday, type Language, type PlanType, type YearlySummary } from '@tandem/core';
import type { DatabaseTransaction } from '../../db/Database';
import type { Config } from '../../Dependencies';
import { ApiError } from '../../http/ApiError';
import type { DownloadableFile } from '../../http/sendFile';
import { formatLongDate } from '../../pdf/formatLongDate';
import { getPdfLanguage } from '../../pdf/getPdfLanguage';
import { renderPdf } from '../../pdf/renderPdf';
import { hashSha256 } from '../../security/hashSha256';
import { loadContributionSummaries } from './loadContributionSummaries';
import { loadMedicalSummaries } from './loadMedicalSummaries';
import { SUMMARY_TEXT } from './summaryText';

// Each `transaction` here is a member transaction: row-level security selects the member and their plans.

const SUMMARIES_BY_PLAN_TYPE = {
  insurance: { kind: 'medicalExpenses', loadSummaries: loadMedicalSummaries },
  savings: { kind: 'contributions', loadSummaries: loadContributionSummaries },
} as const satisfies Record<PlanType, unknown>;

const VERSION_LENGTH = 12;

/** Newest first. */
export async function listYearlySummaries(transaction: DatabaseTransaction, now: Date): Promise<YearlySummary[]> {
  const plans = await transaction.selectFrom('plans').select(['id', 'type']).orderBy('linkedAt').execute();
  const summaries: YearlySummary[] = [];
  for (const { id: planId, type } of plans) {
    const { kind, loadSummaries } = SUMMARIES_BY_PLAN_TYPE[type];
    for (const { year, totalCents, records } of await loadSummaries(transaction, planId, now)) {
      const version = hashSha256(JSON.stringify(records)).toString('hex').slice(0, VERSION_LENGTH);
      summaries.push({ kind, planId, year, totalCents, version });
    }
  }
  return summaries.sort((first, second) => second.year - first.year);
}

export async function renderYearlySummary(
  transaction: DatabaseTransaction,
  { insurer }: Config,
  { planId, year, language: requestedLanguage }: { planId: string; year: number; language?: Language },
  now: Date,
): Promise<DownloadableFile> {
  const plan = await transaction
    .selectFrom('plans')
    .select(['type', 'province'])
    .where('id', '=', planId)
    .executeTakeFirstOrThrow(() => new ApiError('not_found', `plan ${planId} does not exist`));
  const { kind, loadSummaries } = SUMMARIES_BY_PLAN_TYPE[plan.type];
  const summary = (await loadSummaries(transaction, planId, now)).find((candidate) => candidate.year === year);
  if (!summary) {
    throw new ApiError('not_found', `plan ${planId} has no summary for ${year}`);
  }
  const language = await getPdfLanguage(transaction, requestedLanguage);
  const text = SUMMARY_TEXT[language];
  const content = await renderPdf({
    title: text[kind].title,
    subtitle: text.formatSubtitle(year, formatLongDate(getToday(plan.province, now), language)),
    language,
    insurer,
    createdAt: now,
    blocks: summary.buildBlocks(language),
  });
  return { content, mime: 'application/pdf', fileName: `${year}.pdf` };
}
