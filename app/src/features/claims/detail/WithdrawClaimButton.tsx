import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '../../../api/ErrorBanner';
import { useAsyncAction } from '../../../forms/useAsyncAction';
import { useSession } from '../../../session/SessionContext';
import { Button, ConfirmSheet } from '../../../ui';
import { buildWithdrawMutation } from '../claimMutations';

export function WithdrawClaimButton({ claimId }: { claimId: string }): ReactElement {
  const { t } = useTranslation();
  const { outbox } = useSession();
  const [isConfirming, setIsConfirming] = useState(false);
  const withdraw = useAsyncAction(() => {
    setIsConfirming(false);
    return outbox.enqueue(buildWithdrawMutation(claimId));
  });

  return (
    <>
      <ErrorBanner error={withdraw.error} />
      <Button variant="destructiveText" label={t('claimDetail.withdraw')} onPress={() => setIsConfirming(true)} />
      <ConfirmSheet
        isOpen={isConfirming}
        isDestructive
        title={t('claimDetail.withdrawTitle')}
        message={t('claimDetail.withdrawMessage')}
        confirmLabel={t('claimDetail.confirmWithdraw')}
        cancelLabel={t('claimDetail.keepClaim')}
        onConfirm={withdraw.run}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
