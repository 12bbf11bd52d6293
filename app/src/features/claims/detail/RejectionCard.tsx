import type { RejectionReason } from '@tandem/core';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePhoneCall } from '../../../device/usePhoneCall';
import { Card, Column, Text, TextLink } from '../../../ui';
import { useHomeQuery } from '../../plans/queries';
import type { ClaimDetail } from './useClaimDetailQuery';

export function RejectionCard({ claim, record }: ClaimDetail): ReactElement {
  const { t } = useTranslation();
  const callPhone = usePhoneCall();
  const insurer = useHomeQuery().data?.insurer;
  const reason: RejectionReason = claim.rejectionReason ?? 'other';

  return (
    <Card gap="sm">
      <Text role="heading" variant="bodyStrong" color="error">
        {t(`claimDetail.rejections.${reason}.title`)}
      </Text>
      {record?.reason && <Text>{t('claimDetail.reviewerNote', { note: record.reason })}</Text>}
      <Text color="onSurfaceVariant">{t(`claimDetail.rejections.${reason}.nextStep`)}</Text>
      {insurer && (
        <Column align="flex-start">
          <TextLink
            icon={Phone}
            label={t('claimDetail.callInsurer', { name: insurer.name })}
            onPress={() => callPhone(insurer.phone)}
          />
        </Column>
      )}
    </Card>
  );
}
