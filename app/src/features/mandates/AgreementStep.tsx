import {
  buildMandateAgreement,
  createMandateEndpoint,
  formatBankAccount,
  getHomeEndpoint,
  MANDATE_AGREEMENT_VERSION,
  maskBankAccount,
  type BankAccount,
  type Home,
  type Mandate,
} from '@tandem/core';
import Landmark from 'lucide-react-native/icons/landmark';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '../../api/ErrorBanner';
import { useAsyncAction } from '../../forms/useAsyncAction';
import { useLanguage } from '../../i18n/useLanguage';
import { CheckboxRow, Intro, ListRow, RowGroup, Screen, useAndroidBackButton } from '../../ui';
import { ReauthenticationButtons } from '../reauthentication/ReauthenticationButtons';
import { useReauthenticatedMutation } from '../reauthentication/useReauthenticatedMutation';
import { AgreementText } from './AgreementText';

const STEP = { current: 2, total: 2 };

interface AgreementStepProps {
  id: string;
  bankAccount: BankAccount;
  insurer: Home['insurer'];
  onBack: () => void;
  onCreated: (mandate: Mandate) => void;
}

export function AgreementStep({ id, bankAccount, insurer, onBack, onCreated }: AgreementStepProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const [isAccepted, setIsAccepted] = useState(false);
  const mutation = useReauthenticatedMutation(createMandateEndpoint, [getHomeEndpoint]);
  const authorize = useAsyncAction(async () => {
    const mandate = await mutation.mutate({
      body: { id, bankAccount, agreement: { version: MANDATE_AGREEMENT_VERSION, language } },
    });
    if (mandate) {
      onCreated(mandate);
    }
  });
  useAndroidBackButton(onBack);
  const agreement = buildMandateAgreement(insurer, language);

  const footer = (
    <>
      <ErrorBanner error={authorize.error} />
      <CheckboxRow label={t('mandates.accept')} value={isAccepted} onChange={setIsAccepted} />
      <ReauthenticationButtons
        mutation={mutation}
        action={authorize}
        label={t('mandates.authorize')}
        isDisabled={!isAccepted}
      />
    </>
  );
  return (
    <Screen title={t('common.stepOf', STEP)} step={STEP} onBack={onBack} footer={footer}>
      <Intro title={agreement.title} />
      <RowGroup>
        <ListRow
          icon={Landmark}
          tone="savings"
          title={formatBankAccount(maskBankAccount(bankAccount), language)}
          actionLabel={t('common.edit')}
          onPress={onBack}
        />
      </RowGroup>
      <AgreementText sections={agreement.sections} />
    </Screen>
  );
}
