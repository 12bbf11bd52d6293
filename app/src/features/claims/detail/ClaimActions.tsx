import { calculateRemainderCents, canSubmitClaims, findRemainderClaim, isActiveClaim } from '@tandem/core';
import FileText from 'lucide-react-native/icons/file-text';
import Pencil from 'lucide-react-native/icons/pencil';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Repeat from 'lucide-react-native/icons/repeat';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '../../../api/ErrorBanner';
import { useDevice } from '../../../device/DeviceContext';
import { useAsyncAction } from '../../../forms/useAsyncAction';
import { useFormat } from '../../../i18n/useFormat';
import type { ClaimPrefill } from '../../../navigation/routes';
import { useStackNavigation } from '../../../navigation/useStackNavigation';
import { useSession } from '../../../session/SessionContext';
import { ListRow, RowGroup, Text } from '../../../ui';
import { usePlanToday } from '../../plans/queries';
import { getClaimBadge } from '../claimLabels';
import { buildRemainderMutation } from '../claimMutations';
import { ReceiptsRow } from '../receipts/ReceiptsRow';
import { buildCorrectionPrefill, buildRepeatPrefill, listClaimReceipts } from './claimPrefills';
import { hasExplanation, useExplanationPdf } from './explanationPdf';
import type { ClaimDetail } from './useClaimDetailQuery';

export function ClaimActions(detail: ClaimDetail): ReactElement {
  const { plan, claim } = detail;
  const { t } = useTranslation();
  const { formatAmount } = useFormat();
  const device = useDevice();
  const { outbox } = useSession();
  const navigation = useStackNavigation();
  const explanationPdf = useExplanationPdf(claim.id);
  const today = usePlanToday(plan);
  const remainderCents = calculateRemainderCents(plan, claim, today);
  const remainderClaim = findRemainderClaim(plan, claim.id);
  const receipts = listClaimReceipts(detail);
  const { originalClaimId } = claim;
  const canStartClaim = originalClaimId === null && plan.features.includes(claim.type) && canSubmitClaims(plan, today);

  const claimRemainder = useAsyncAction(async () => {
    const claimId = device.createUuid();
    outbox.save(buildRemainderMutation(claim.id, claimId));
    navigation.push('ClaimDetail', { claimId, isJustSubmitted: true });
    await outbox.flush();
  });

  function openNewClaim(prefill: ClaimPrefill): void {
    navigation.navigate('NewClaim', { planId: plan.id, prefill });
  }

  return (
    <>
      <ErrorBanner error={claimRemainder.error} />
      <RowGroup>
        {remainderCents > 0 && (
          <ListRow
            icon={Wallet}
            title={t('claimDetail.claimRemainder', { amount: formatAmount(remainderCents) })}
            subtitle={t('claimDetail.remainderSubtitle')}
            onPress={claimRemainder.run}
          >
            <Text variant="caption">{t('claimDetail.otherPlanFirst')}</Text>
          </ListRow>
        )}
        {remainderClaim && (
          <ListRow
            icon={Wallet}
            title={t('claimDetail.remainderClaim')}
            value={formatAmount(remainderClaim.paidCents ?? remainderClaim.amountCents)}
            badge={getClaimBadge(t, remainderClaim)}
            onPress={() => navigation.push('ClaimDetail', { claimId: remainderClaim.id })}
          />
        )}
        {originalClaimId !== null && (
          <ListRow
            icon={ReceiptText}
            title={t('claimDetail.originalClaim')}
            subtitle={t('claimDetail.originalClaimSubtitle')}
            onPress={() => navigation.push('ClaimDetail', { claimId: originalClaimId })}
          />
        )}
        {canStartClaim && !isActiveClaim(claim) && !remainderClaim && (
          <ListRow
            icon={Pencil}
            title={t('claimDetail.correct')}
            subtitle={t('claimDetail.correctSubtitle')}
            onPress={() => openNewClaim(buildCorrectionPrefill(claim, receipts))}
          />
        )}
        {canStartClaim && (
          <ListRow
            icon={Repeat}
            title={t('claimDetail.claimAnotherVisit')}
            onPress={() => openNewClaim(buildRepeatPrefill(claim))}
          />
        )}
        {receipts.length > 0 && <ReceiptsRow receipts={receipts} />}
        {hasExplanation(claim) && (
          <ListRow
            icon={FileText}
            tone="neutral"
            title={explanationPdf.title}
            subtitle={t('claimDetail.explanationSubtitle')}
            onPress={() => navigation.navigate('PdfViewer', explanationPdf)}
          />
        )}
      </RowGroup>
    </>
  );
}
