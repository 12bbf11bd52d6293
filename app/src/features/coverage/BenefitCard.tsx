import {
  calculateBenefitUsage,
  countVisitsLeft,
  findUsualPriceCents,
  shiftDate,
  type Benefit,
  type BenefitCode,
  type InsurancePlan,
} from '@tandem/core';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import { Card, Column, Icon, IconTile, Row, StatusBadge, Text } from '../../ui';
import { BENEFIT_ICONS } from '../claims/claimLabels';
import { usePlanToday } from '../plans/queries';
import { BenefitMeter } from './BenefitMeter';

/** Purchases and one-off treatments, for which a count of visits means nothing. */
const BENEFITS_WITHOUT_VISITS: BenefitCode[] = ['prescriptionDrugs', 'glasses', 'majorDental'];

interface BenefitCardProps {
  plan: InsurancePlan;
  benefit: Benefit;
  patientId: string | null;
}

export function BenefitCard({ plan, benefit, patientId }: BenefitCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatShortAmount, formatPercent, formatDate } = useFormat();
  const usage = calculateBenefitUsage(plan, benefit, patientId, usePlanToday(plan));
  const percent = formatPercent(benefit.coveragePct);
  const details = [
    t('coverage.used', { amount: formatShortAmount(usage.paidCents) }),
    usage.pendingCents > 0 && t('coverage.pending', { amount: formatShortAmount(usage.pendingCents) }),
    plan.endsOn !== null && plan.endsOn <= usage.period.endsOn
      ? t('coverage.endsOn', { date: formatDate(plan.endsOn) })
      : t('coverage.renewsOn', { date: formatDate(shiftDate(usage.period.endsOn, { days: 1 })) }),
  ];

  return (
    <Card>
      <Row>
        <IconTile icon={BENEFIT_ICONS[benefit.code]} />
        <Column gap="none" isFlexible>
          <Text variant="bodyStrong" role="heading">
            {t(`claims.benefits.${benefit.code}`)}
          </Text>
          <Text variant="secondary">
            {benefit.eligibleLimitCents === null
              ? t('coverage.percentCovered', { percent })
              : t('coverage.percentOfLimit', { percent, limit: formatShortAmount(benefit.eligibleLimitCents) })}
          </Text>
        </Column>
      </Row>
      {benefit.maximumCents === null ? (
        <Text variant="bodyStrong">{t('coverage.noMaximum')}</Text>
      ) : (
        <BenefitMeter
          title={t(benefit.periodMonths === 24 ? 'coverage.everyTwoYears' : 'coverage.thisYear')}
          usage={usage}
          maximumCents={benefit.maximumCents}
        />
      )}
      <Text variant="secondary">{details.filter(Boolean).join(' · ')}</Text>
      {(benefit.deductibleCents > 0 || benefit.requiresReferral) && (
        <Row gap="sm" isWrapping>
          {benefit.requiresReferral && <StatusBadge tone="warning" label={t('coverage.referralNeeded')} />}
          {benefit.deductibleCents > 0 && (
            <StatusBadge
              tone="neutral"
              label={t(usage.deductibleRemainingCents > 0 ? 'coverage.deductibleLeft' : 'coverage.deductibleMet', {
                remaining: formatShortAmount(usage.deductibleRemainingCents),
                deductible: formatShortAmount(benefit.deductibleCents),
              })}
            />
          )}
        </Row>
      )}
      {!BENEFITS_WITHOUT_VISITS.includes(benefit.code) && (
        <VisitsLeft plan={plan} benefit={benefit} patientId={patientId} />
      )}
    </Card>
  );
}

function VisitsLeft({ plan, benefit, patientId }: BenefitCardProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatShortAmount } = useFormat();
  const today = usePlanToday(plan);
  const priceCents = findUsualPriceCents(plan, benefit, patientId);
  const visitCount = priceCents && countVisitsLeft(plan, { benefit, patientId, priceCents }, today);
  if (!priceCents || !visitCount) {
    return null;
  }

  const visits = t('coverage.visits', { count: visitCount });
  const message = t('coverage.visitsLeft', { visits, price: formatShortAmount(priceCents) });
  return (
    <Row gap="sm">
      <Icon icon={CalendarCheck} size={18} color="success" />
      <Column isFlexible>
        <Text variant="secondary" color="success" boldPart={visits}>
          {message}
        </Text>
      </Column>
    </Row>
  );
}
