import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '../../../api/ErrorBanner';
import type { StackScreenProps } from '../../../navigation/routes';
import { QueryPlaceholder } from '../../../query/QueryPlaceholder';
import { StaleDataBanner } from '../../../query/StaleDataBanner';
import { Screen, Skeleton, SkeletonRows } from '../../../ui';
import { useSharePdf } from '../../documents/useSharePdf';
import { ClaimActions } from './ClaimActions';
import { ClaimBreakdown } from './ClaimBreakdown';
import { ClaimHero } from './ClaimHero';
import { ClaimNotices } from './ClaimNotices';
import { ClaimTimeline } from './ClaimTimeline';
import { hasExplanation, useExplanationPdf } from './explanationPdf';
import { useClaimDetailQuery } from './useClaimDetailQuery';
import { WithdrawClaimButton } from './WithdrawClaimButton';

const SKELETON = (
  <>
    <Skeleton width={64} height={22} isCentered />
    <Skeleton width={150} height={48} isCentered />
    <Skeleton width={240} isCentered />
    <Skeleton height={126} />
    <SkeletonRows hasValue={false} />
  </>
);

export function ClaimDetailScreen({ route }: StackScreenProps<'ClaimDetail'>): ReactElement {
  const { t } = useTranslation();
  const { claimId, isJustSubmitted = false } = route.params;
  const detailQuery = useClaimDetailQuery(claimId);
  const shareExplanation = useSharePdf(useExplanationPdf(claimId));
  const detail = detailQuery.data;
  const shareAction = {
    icon: Share,
    label: t('claimDetail.shareExplanation'),
    isDisabled: shareExplanation.isPending,
    onPress: shareExplanation.run,
  };

  // The key resets the scroll position when "Claim another visit" ends on this screen with another claim.
  return (
    <Screen
      key={claimId}
      title={t('claimDetail.title')}
      action={detail && hasExplanation(detail.claim) ? shareAction : undefined}
      footer={
        detail?.claim.status === 'Submitted' && !detail.claim.isDraft && <WithdrawClaimButton claimId={claimId} />
      }
      onRefresh={detailQuery.refetch}
    >
      {detail ? (
        <>
          {!detail.claim.outboxEntry && <StaleDataBanner query={detailQuery} />}
          <ErrorBanner error={shareExplanation.error} />
          <ClaimHero {...detail} />
          <ClaimNotices detail={detail} isJustSubmitted={isJustSubmitted} />
          {!detail.claim.isDraft && <ClaimTimeline {...detail} />}
          <ClaimBreakdown {...detail} />
          <ClaimActions {...detail} />
        </>
      ) : (
        <QueryPlaceholder query={detailQuery} skeleton={SKELETON} />
      )}
    </Screen>
  );
}
