import { calculateBenefitUsage, type InsurancePlan } from '@tandem/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { RowGroup, SectionHeader, SPACING } from '../../ui';
import { usePlanToday } from '../plans/queries';
import { BenefitMeter } from './BenefitMeter';
import { PatientChips } from './PatientChips';
import { sortBenefitsByUse } from './sortBenefitsByUse';

const SUMMARY_BENEFIT_COUNT = 3;

/** The benefits with a maximum that the chosen person uses most. */
export function CoverageSummary({ plan }: { plan: InsurancePlan }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const today = usePlanToday(plan);
  const [patientId, setPatientId] = useState<string | null>(null);
  const limitedBenefits = sortBenefitsByUse(plan, patientId)
    .filter((benefit) => benefit.maximumCents !== null)
    .slice(0, SUMMARY_BENEFIT_COUNT);

  return (
    <>
      <SectionHeader
        title={t('coverage.whatsLeft')}
        action={{
          label: t('coverage.all'),
          onPress: () => navigation.navigate('Coverage', { planId: plan.id, patientId }),
        }}
      />
      <PatientChips plan={plan} patientId={patientId} onChange={setPatientId} />
      <RowGroup>
        {limitedBenefits.map((benefit) => (
          <View key={benefit.code} style={styles.row}>
            <BenefitMeter
              title={t(`claims.shortBenefits.${benefit.code}`)}
              usage={calculateBenefitUsage(plan, benefit, patientId, today)}
              maximumCents={benefit.maximumCents ?? 0}
            />
          </View>
        ))}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.md },
});
