import { calculatePayrollAmounts, listEnrolmentSteps, type SavingsPlan } from '@tandem/core';
import Gift from 'lucide-react-native/icons/gift';
import Sprout from 'lucide-react-native/icons/sprout';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { Banner, EmptyState } from '../../ui';

/** Leads a member who can enrol to the first step that remains. */
export function EnrolmentInvitation({ plan }: { plan: SavingsPlan }): ReactElement {
  const { t } = useTranslation();
  const { formatShortAmount } = useFormat();
  const navigation = useStackNavigation();
  const steps = listEnrolmentSteps(plan.features);
  const count = steps.filter((step) => plan.completedEnrolmentSteps.includes(step)).length;
  const isStarted = count > 0;
  const matchCents = calculatePayrollAmounts(plan, 0)?.unclaimedMatchPerYearCents ?? 0;
  const match = t('enrolment.yearlyMatch', { amount: formatShortAmount(matchCents) });

  return (
    <>
      <EmptyState
        icon={Sprout}
        title={t(isStarted ? 'savings.resumeInvitation' : 'savings.invitation')}
        message={isStarted ? t('enrolment.progress', { count, total: steps.length }) : t('savings.invitationMessage')}
        action={{
          label: t(isStarted ? 'enrolment.resume' : 'enrolment.start'),
          onPress: () => navigation.navigate('Enrolment', { planId: plan.id }),
        }}
      />
      {matchCents > 0 && (
        <Banner
          tone="savings"
          icon={Gift}
          message={t('enrolment.matchOffer', { groupName: plan.groupName, match })}
          boldPart={match}
        />
      )}
    </>
  );
}
