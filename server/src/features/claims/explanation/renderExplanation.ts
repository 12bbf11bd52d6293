import { getToday, type Language } from '@tandem/core';
import type { DatabaseTransaction } from '../../../db/Database';
import type { Config } from '../../../Dependencies';
import { ApiError } from '../../../http/ApiError';
import type { DownloadableFile } from '../../../http/sendFile';
import { formatLongDate } from '../../../pdf/formatLongDate';
import { getPdfLanguage } from '../../../pdf/getPdfLanguage';
import { renderPdf } from '../../../pdf/renderPdf';
import { getInsurancePlan } from '../../insurance/getInsurancePlan';
import { getClaim } from '../getClaim';
import { buildExplanationBlocks } from './buildExplanationBlocks';
import { EXPLANATION_TEXT } from './explanationText';

/** `transaction` is a member transaction. */
export async function renderExplanation(
  transaction: DatabaseTransaction,
  { insurer }: Config,
  { claimId, language: requestedLanguage }: { claimId: string; language?: Language },
  now: Date,
): Promise<DownloadableFile> {
  const claim = await getClaim(transaction, claimId);
  if (claim.closedAt === null || claim.status === 'Withdrawn') {
    throw new ApiError('not_found', `claim ${claimId} has status ${claim.status}, expected Paid or Rejected`);
  }
  const plan = await getInsurancePlan(transaction, claim.planId, now);
  const language = await getPdfLanguage(transaction, requestedLanguage);
  const text = EXPLANATION_TEXT[language];
  const reference = claimId.slice(0, 8).toUpperCase();
  const decidedOn = formatLongDate(getToday(plan.province, new Date(claim.closedAt)), language);
  const content = await renderPdf({
    title: text.title,
    subtitle: text.formatSubtitle(reference, decidedOn),
    language,
    insurer,
    createdAt: now,
    blocks: buildExplanationBlocks(claim, plan, language),
  });
  return { content, mime: 'application/pdf', fileName: `${reference}.pdf` };
}
