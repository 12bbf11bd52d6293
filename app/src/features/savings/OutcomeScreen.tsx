import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { Button, Screen } from '../../ui';

interface OutcomeScreenProps {
  /** Adds a link to this transaction. */
  transactionId?: string;
  children: ReactNode;
}

/** Ends a flow that moves money. */
export function OutcomeScreen({ transactionId, children }: OutcomeScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const footer = (
    <>
      <Button label={t('common.done')} onPress={navigation.goBack} />
      {transactionId !== undefined && (
        <Button
          variant="text"
          label={t('transactions.view')}
          onPress={() => navigation.replace('TransactionDetail', { transactionId })}
        />
      )}
    </>
  );

  return (
    <Screen header="plain" footer={footer}>
      {children}
    </Screen>
  );
}
