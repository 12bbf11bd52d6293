import type { Beneficiary } from '@tandem/core';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePhoneCall } from '../../device/usePhoneCall';
import { Banner } from '../../ui';
import { useHomeQuery } from '../plans/queries';

export function LockedBeneficiariesBanner({ beneficiaries }: { beneficiaries: Beneficiary[] }): ReactElement | null {
  const { t } = useTranslation();
  const callPhone = usePhoneCall();
  const insurer = useHomeQuery().data?.insurer;
  if (beneficiaries.length === 0 || !insurer) {
    return null;
  }

  const names = beneficiaries.map(({ name }) => name).join(', ');
  return (
    <Banner
      tone="info"
      icon={Lock}
      lead={t('beneficiaries.locked', { names, count: beneficiaries.length })}
      message={t('beneficiaries.lockedMessage')}
      action={{
        label: t('beneficiaries.callInsurer', { name: insurer.name }),
        onPress: () => callPhone(insurer.phone),
      }}
    />
  );
}
