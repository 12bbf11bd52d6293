import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { ErrorBanner } from '../../../api/ErrorBanner';
import { useDevice } from '../../../device/DeviceContext';
import { useAsyncAction } from '../../../forms/useAsyncAction';
import { useLeaveGuard } from '../../../forms/useLeaveGuard';
import type { StackScreenProps } from '../../../navigation/routes';
import { useSession } from '../../../session/SessionContext';
import { createStoredValue } from '../../../storage/createStoredValue';
import { Button, Intro, Screen, useToast } from '../../../ui';
import { buildDocumentsMutation } from '../claimMutations';
import { deleteReceiptFiles, receiptSchema, type Receipt } from '../receipts/Receipt';
import { ReceiptsInput } from '../receipts/ReceiptsInput';

/** Answers one document request. The chosen files are stored, because Android may end the process for the camera. */
export function ClaimDocumentsScreen({ route, navigation }: StackScreenProps<'ClaimDocuments'>): ReactElement {
  const { t } = useTranslation();
  const { files } = useDevice();
  const session = useSession();
  const showToast = useToast();
  const { claimId, requestId, message } = route.params;
  const storage = createStoredValue(session.draftStorage, `claimDocuments/${requestId}`, v.array(receiptSchema));
  const [receipts, setReceipts] = useState(() => storage.get() ?? []);
  const { leaveSheet, allowLeaving } = useLeaveGuard(receipts.length > 0, () => {
    storage.delete();
    return deleteReceiptFiles(session, files, receipts);
  });

  function changeReceipts(newReceipts: Receipt[]): void {
    setReceipts(newReceipts);
    if (newReceipts.length > 0) {
      storage.set(newReceipts);
    } else {
      storage.delete();
    }
  }

  const send = useAsyncAction(async () => {
    session.outbox.save(buildDocumentsMutation(claimId, requestId, receipts));
    storage.delete();
    allowLeaving();
    navigation.goBack();
    await session.outbox.flush();
    if (!session.outbox.findEntry(requestId)) {
      showToast(t('claimDetail.documentsSent'));
    }
  });

  return (
    <Screen
      header="close"
      footer={
        <Button
          label={t('claimDetail.sendDocuments')}
          isDisabled={receipts.length === 0}
          isLoading={send.isPending}
          onPress={send.run}
        />
      }
    >
      <Intro title={t('claimDetail.addDocuments')} message={message} />
      <ReceiptsInput receipts={receipts} onChange={changeReceipts} hint={t('claimDetail.documentsHint')} />
      <ErrorBanner error={send.error} />
      {leaveSheet}
    </Screen>
  );
}
