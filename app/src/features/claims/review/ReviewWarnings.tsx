import { findBenefit, findDuplicateClaim, type ClaimRequest, type InsurancePlan } from '@tandem/core';
import Copy from 'lucide-react-native/icons/copy';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../ui';

/** Warns about what commonly gets a claim rejected. Neither warning blocks the claim. */
export function ReviewWarnings({ plan, request }: { plan: InsurancePlan; request: ClaimRequest }): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      {findDuplicateClaim(plan.claims, request) && (
        <Banner
          tone="warning"
          icon={Copy}
          lead={t('claimReview.duplicate')}
          message={t('claimReview.duplicateMessage')}
        />
      )}
      {findBenefit(plan, request.benefitCode)?.requiresReferral && (
        <Banner
          tone="warning"
          icon={Stethoscope}
          lead={t('claimReview.referral')}
          message={t('claimReview.referralMessage')}
        />
      )}
    </>
  );
}
