import { findInstitutionName, type DepositAccount } from '@tandem/core';
import Landmark from 'lucide-react-native/icons/landmark';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/useLanguage';
import { BrandCard, Column, Icon, Row, Text } from '../../ui';
import { CardNumber } from '../card/CardNumber';

export function DepositAccountCard({ account }: { account: DepositAccount }): ReactElement {
  const { t } = useTranslation();
  const { institution, transit, accountLast4 } = account;
  const institutionName = findInstitutionName(institution, useLanguage());

  return (
    <BrandCard gap="xl">
      <Icon icon={Landmark} size={28} color="accent" />
      <Column gap="xs">
        <Text variant="titleSmall" color="onBrand">
          {institutionName ?? t('deposits.unknownInstitutionName', { institution })}
        </Text>
        <Text
          variant="identifier"
          color="onBrand"
          isTabular
          aria-label={t('deposits.endingIn', { digits: accountLast4 })}
        >
          {`···· ${accountLast4}`}
        </Text>
      </Column>
      <Row gap="xxl" isWrapping>
        <CardNumber label={t('deposits.cheque.transit')} value={transit} />
        <CardNumber label={t('deposits.cheque.institution')} value={institution} />
      </Row>
    </BrandCard>
  );
}
