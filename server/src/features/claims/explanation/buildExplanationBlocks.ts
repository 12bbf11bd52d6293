import {
  formatAmount,
  formatShortAmount,
  getLocale,
  getToday,
  itemizeReimbursement,
  type Claim,
  type InsurancePlan,
  type Language,
} from '@tandem/core';
import { formatLongDate } from '../../../pdf/formatLongDate';
import type { PdfBlock } from '../../../pdf/PdfBlock';
import { EXPLANATION_TEXT, type ExplanationText } from './explanationText';

type AmountRow = [label: string, amountCents: number];

function listDeductions({ breakdown, paidCents }: Claim, language: Language): AmountRow[] {
  if (breakdown === null) {
    return [];
  }
  const text = EXPLANATION_TEXT[language];
  const items = itemizeReimbursement(breakdown);
  const eligibleLimit = formatShortAmount(breakdown.eligibleLimitCents ?? 0, getLocale(language));
  return [
    [text.formatAboveLimit(eligibleLimit), -items.aboveLimitCents],
    [text.deductible, -items.deductibleCents],
    [text.formatMemberShare(100 - breakdown.coveragePct), -items.memberShareCents],
    [text.aboveMaximum, -items.aboveMaximumCents],
    [text.otherPlanReduction, -items.otherPlanReductionCents],
    [text.adjustment, (paidCents ?? 0) - items.paidCents],
  ];
}

function getOutcomeLabel({ status, source, type }: Claim, text: ExplanationText): string {
  if (status === 'Rejected') {
    return text.rejected;
  }
  if (source === 'card') {
    return text.planPaidProvider;
  }
  return type === 'hsa' ? text.hsaPaid : text.planPaid;
}

function buildDetails(claim: Claim, plan: InsurancePlan, language: Language): PdfBlock {
  const text = EXPLANATION_TEXT[language];
  const patientName = plan.dependants.find(({ id }) => id === claim.patientId)?.name ?? plan.holderName;
  const submittedOn = getToday(plan.province, new Date(claim.submittedAt));
  return {
    type: 'fields',
    fields: [
      { label: text.member, value: plan.holderName },
      { label: text.contractNo, value: plan.contractNo },
      { label: text.certificateNo, value: plan.certificateNo },
      { label: text.patient, value: patientName },
      { label: text.service, value: text.services[claim.benefitCode ?? 'hsa'] },
      { label: text.provider, value: claim.providerName },
      { label: text.employer, value: plan.groupName },
      { label: text.serviceDate, value: formatLongDate(claim.serviceDate, language) },
      { label: text.submittedOn, value: formatLongDate(submittedOn, language) },
    ],
  };
}

function buildBreakdownTable(claim: Claim, language: Language): PdfBlock {
  const text = EXPLANATION_TEXT[language];
  const formatRow = ([label, cents]: AmountRow): string[] => [label, formatAmount(cents, getLocale(language))];
  const deductions = listDeductions(claim, language).filter(([, cents]) => cents !== 0);
  return {
    type: 'table',
    columns: [{ widthPct: 75 }, { widthPct: 25, align: 'right' }],
    rows: [formatRow([text.billed, claim.amountCents]), ...deductions.map(formatRow)],
    totalRow: formatRow([getOutcomeLabel(claim, text), claim.paidCents ?? 0]),
  };
}

function buildDecision(claim: Claim, language: Language): PdfBlock[] {
  const text = EXPLANATION_TEXT[language];
  const paidCents = claim.paidCents ?? 0;
  const reasonBlocks: PdfBlock[] = claim.reason === null ? [] : [{ type: 'note', text: claim.reason }];
  if (claim.rejectionReason !== null) {
    return [
      { type: 'heading', text: text.rejectionHeading },
      { type: 'paragraph', text: text.rejectionReasons[claim.rejectionReason] },
      ...reasonBlocks,
    ];
  }
  if (claim.breakdown === null) {
    return reasonBlocks;
  }
  return [
    { type: 'heading', text: text.formatBreakdownHeading(formatAmount(paidCents, getLocale(language))) },
    buildBreakdownTable(claim, language),
    ...reasonBlocks,
  ];
}

export function buildExplanationBlocks(claim: Claim, plan: InsurancePlan, language: Language): PdfBlock[] {
  const text = EXPLANATION_TEXT[language];
  const locale = getLocale(language);
  const paidCents = claim.paidCents ?? 0;
  const shares: AmountRow[] = [
    [text.paidByOtherPlan, claim.otherPlanPaidCents],
    [text.paidByThisPlan, paidCents],
    [text.unpaid, claim.amountCents - claim.otherPlanPaidCents - paidCents],
  ];
  return [
    {
      type: 'figure',
      label: getOutcomeLabel(claim, text),
      value: formatAmount(paidCents, locale),
      caption: text.formatBilledCaption(formatAmount(claim.amountCents, locale)),
    },
    { type: 'heading', text: text.detailsHeading },
    buildDetails(claim, plan, language),
    ...buildDecision(claim, language),
    { type: 'heading', text: text.sharesHeading },
    { type: 'fields', fields: shares.map(([label, cents]) => ({ label, value: formatAmount(cents, locale) })) },
    { type: 'note', text: text.note },
  ];
}
