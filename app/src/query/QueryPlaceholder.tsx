import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { UnreachableError } from '../api/ApiError';
import { useErrorMessage } from '../api/useErrorMessage';
import { EmptyState } from '../ui';
import type { QueryState } from './QueryState';

interface QueryPlaceholderProps {
  query: QueryState<unknown>;
  skeleton: ReactNode;
}

/** The skeleton or the failure of a query that has no data. */
export function QueryPlaceholder({ query, skeleton }: QueryPlaceholderProps): ReactNode {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  if (!query.error) {
    return skeleton;
  }
  return (
    <EmptyState
      icon={query.error instanceof UnreachableError ? CloudOff : CircleAlert}
      title={t('states.loadFailed')}
      message={getErrorMessage(query.error)}
      action={{ label: t('common.retry'), onPress: query.refetch, isLoading: query.isFetching }}
    />
  );
}
