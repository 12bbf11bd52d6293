import { buildClaimExplanationPath, type ClaimSummary } from '@tandem/core';
import { useTranslation } from 'react-i18next';
import type { RemotePdf } from '../../../navigation/routes';
import { useHomeQuery } from '../../plans/queries';

export function hasExplanation({ status }: ClaimSummary): boolean {
  return status === 'Paid' || status === 'Rejected';
}

export function useExplanationPdf(claimId: string): RemotePdf {
  const { t } = useTranslation();
  // The server writes the PDF in the language that it has for the member.
  const language = useHomeQuery().data?.member.language ?? 'en';
  return {
    title: t('claimDetail.explanation'),
    urlPath: buildClaimExplanationPath(claimId),
    cacheFileName: `explanation-${claimId}-${language}.pdf`,
    sharedFileName: t('claimDetail.explanationFileName', { reference: claimId.slice(0, 8) }),
  };
}
