import { buildClaimExplanationPath, type ClaimSummary } from '@tandem/core';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../../i18n/useLanguage';
import type { RemotePdf } from '../../../navigation/routes';

export function hasExplanation({ status }: ClaimSummary): boolean {
  return status === 'Paid' || status === 'Rejected';
}

export function useExplanationPdf(claimId: string): RemotePdf {
  const { t } = useTranslation();
  const language = useLanguage();
  return {
    title: t('claimDetail.explanation'),
    urlPath: `${buildClaimExplanationPath(claimId)}?language=${language}`,
    cacheFileName: `explanation-${claimId}-${language}.pdf`,
    sharedFileName: t('claimDetail.explanationFileName', { reference: claimId.slice(0, 8) }),
  };
}
