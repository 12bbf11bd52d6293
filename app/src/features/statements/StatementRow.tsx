import { buildStatementPath, type Statement } from '@tandem/core';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import { useLanguage } from '../../i18n/useLanguage';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { ListRow } from '../../ui';

export function StatementRow({ statement }: { statement: Statement }): ReactElement {
  const { t } = useTranslation();
  const { formatAmount, formatMonth } = useFormat();
  const language = useLanguage();
  const navigation = useStackNavigation();
  const { planId, period } = statement;
  const [year, quarter] = period.split('-Q');
  const months = t('statements.period', {
    firstMonth: formatMonth(statement.startsOn),
    lastMonth: formatMonth(statement.endsOn),
  });

  function openStatement(): void {
    navigation.navigate('PdfViewer', {
      title: t('statements.documentTitle', { year, quarter }),
      urlPath: `${buildStatementPath(statement)}?language=${language}`,
      cacheFileName: `statement-${planId}-${period}-${language}.pdf`,
      sharedFileName: t('statements.fileName', { period }),
    });
  }

  return (
    <ListRow
      icon={FileText}
      tone="savings"
      title={months.replace(/^./, (initial) => initial.toUpperCase())}
      subtitle={t('statements.closingBalance', { amount: formatAmount(statement.closingBalanceCents) })}
      onPress={openStatement}
    />
  );
}
