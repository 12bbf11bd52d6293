import { bankAccountSchema, type BankAccount, type Mandate } from '@tandem/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/DeviceContext';
import { useLeaveGuard } from '../../forms/useLeaveGuard';
import { useSchemaForm } from '../../forms/useSchemaForm';
import { useFormat } from '../../i18n/useFormat';
import { Button, Intro, Screen, SuccessState } from '../../ui';
import { BankAccountFields, EMPTY_BANK_ACCOUNT } from '../deposits/BankAccountFields';
import { useHomeQuery } from '../plans/queries';
import { OutcomeScreen } from '../savings/OutcomeScreen';
import { AgreementStep } from './AgreementStep';

const STEP = { current: 1, total: 2 };

/** The bank account, then the agreement. The account number stays in memory and is never stored on the phone. */
export function NewMandateScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatLongDate } = useFormat();
  const device = useDevice();
  const insurer = useHomeQuery().data?.insurer;
  const [id] = useState(() => device.createUuid());
  const form = useSchemaForm(bankAccountSchema, EMPTY_BANK_ACCOUNT);
  const [bankAccount, setBankAccount] = useState<BankAccount>();
  const [mandate, setMandate] = useState<Mandate>();
  const { leaveSheet } = useLeaveGuard(form.formState.isDirty && !mandate);

  if (mandate) {
    const message = t('mandates.createdMessage', { date: formatLongDate(mandate.activatesOn) });
    return (
      <OutcomeScreen>
        <SuccessState title={t('mandates.createdTitle')} message={message} />
      </OutcomeScreen>
    );
  }

  return (
    <>
      {bankAccount && insurer ? (
        <AgreementStep
          id={id}
          bankAccount={bankAccount}
          insurer={insurer}
          onBack={() => setBankAccount(undefined)}
          onCreated={setMandate}
        />
      ) : (
        <Screen
          header="close"
          title={t('common.stepOf', STEP)}
          step={STEP}
          footer={<Button label={t('common.continue')} onPress={() => form.handleSubmit(setBankAccount)()} />}
        >
          <Intro title={t('mandates.bankAccountTitle')} message={t('mandates.bankAccountMessage')} />
          <BankAccountFields control={form.control} />
        </Screen>
      )}
      {leaveSheet}
    </>
  );
}
