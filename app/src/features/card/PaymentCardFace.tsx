import type { InsurancePlan, PaymentCard } from '@tandem/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../i18n/useFormat';
import { Banner, BrandCard, Column, Logo, Row, SPACING, Text, useTheme } from '../../ui';
import { usePlanToday } from '../plans/queries';
import { CARD_PADDING, CardNumber } from './CardNumber';

interface PaymentCardFaceProps {
  plan: InsurancePlan;
  card: PaymentCard;
}

export function PaymentCardFace({ plan, card }: PaymentCardFaceProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const today = usePlanToday(plan);

  return (
    <BrandCard gap="lg" style={styles.card}>
      <Row gap="sm" style={styles.insurer}>
        <Logo width={30} variant="onBrand" />
        <Text variant="sectionTitle" color="onBrand" style={styles.shrinkable}>
          {card.insurerName}
        </Text>
      </Row>
      {plan.endsOn !== null && plan.endsOn < today && (
        <Banner tone="warning" message={t('card.coverageEnded', { date: formatDate(plan.endsOn) })} />
      )}
      {today < plan.startsOn && (
        <Banner tone="warning" message={t('card.coverageStarts', { date: formatDate(plan.startsOn) })} />
      )}
      <View>
        <Text variant="secondary" color="onBrandVariant">
          {t('card.planMember')}
        </Text>
        <Text variant="title" color="onBrand">
          {card.holderName}
        </Text>
        <Text variant="secondary" color="onBrandVariant">
          {card.groupName}
        </Text>
      </View>
      <CardNumber isLarge label={t('card.contract')} value={card.contractNo} />
      <CardNumber isLarge label={t('card.certificate')} value={card.certificateNo} />
      <Row gap="xxl" isWrapping style={styles.carriers}>
        {card.drugCarrierCode !== null && <CardNumber label={t('card.drugCarrier')} value={card.drugCarrierCode} />}
        {card.dentalCarrierCode !== null && (
          <CardNumber label={t('card.dentalCarrier')} value={card.dentalCarrierCode} />
        )}
      </Row>
      {card.dependants.length > 0 && <Dependants dependants={card.dependants} />}
    </BrandCard>
  );
}

function Dependants({ dependants }: Pick<PaymentCard, 'dependants'>): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <Column gap="xxs" style={[styles.dependants, { borderTopColor: colors.brandOverlay }]}>
      <Text variant="secondary" color="onBrandVariant">
        {t('card.dependants')}
      </Text>
      {dependants.map(({ name, relation }, index) => (
        <Row key={index} accessible justify="space-between">
          <Text color="onBrand" style={styles.shrinkable}>
            {name}
          </Text>
          <Text variant="secondary" color="onBrandVariant">
            {t(`card.relations.${relation}`)}
          </Text>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, padding: CARD_PADDING },
  insurer: { marginBottom: SPACING.lg },
  shrinkable: { flexShrink: 1 },
  carriers: { rowGap: SPACING.lg },
  dependants: { marginTop: 'auto', paddingTop: SPACING.lg, borderTopWidth: 1 },
});
