import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '../../api/ErrorBanner';
import type { StackScreenProps } from '../../navigation/routes';
import { QueryPlaceholder } from '../../query/QueryPlaceholder';
import { useDownloadQuery } from '../../query/useDownloadQuery';
import { Screen } from '../../ui';
import { PageSkeleton } from './PageSkeleton';
import { PdfPages } from './PdfPages';
import { useSharePdf } from './useSharePdf';

export function PdfViewerScreen({ route }: StackScreenProps<'PdfViewer'>): ReactElement {
  const { t } = useTranslation();
  const pdf = route.params;
  const pathQuery = useDownloadQuery(pdf.urlPath, pdf.cacheFileName);
  const share = useSharePdf(pdf);
  const path = pathQuery.data;

  return (
    <Screen
      title={pdf.title}
      isScrollable={path === undefined}
      action={{ icon: Share, label: t('common.share'), isDisabled: path === undefined, onPress: share.run }}
    >
      <ErrorBanner error={share.error} />
      {path === undefined ? (
        <QueryPlaceholder query={pathQuery} skeleton={<PageSkeleton />} />
      ) : (
        <PdfPages path={path} />
      )}
    </Screen>
  );
}
