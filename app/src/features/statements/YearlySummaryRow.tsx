import { buildYearlySummaryPath, type YearlySummary } from '@tandem/core';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import { useLanguage } from '../../i18n/useLanguage';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { ListRow } from '../../ui';

const APPEARANCES = {
  medicalExpenses: { icon: HeartPulse, tone: 'primary' },
  contributions: { icon: PiggyBank, tone: 'savings' },
} as const;

export function YearlySummaryRow({ summary }: { summary: YearlySummary }): ReactElement {
  const { t } = useTranslation();
  const { formatAmount } = useFormat();
  const language = useLanguage();
  const navigation = useStackNavigation();
  const { kind, planId, year, version } = summary;
  const title = t(`statements.${kind}.title`, { year });

  function openSummary(): void {
    navigation.navigate('PdfViewer', {
      title,
      urlPath: `${buildYearlySummaryPath(summary)}?language=${language}`,
      cacheFileName: `summary-${planId}-${year}-${version}-${language}.pdf`,
      sharedFileName: t(`statements.${kind}.fileName`, { year }),
    });
  }

  return (
    <ListRow
      {...APPEARANCES[kind]}
      title={title}
      subtitle={t(`statements.${kind}.total`, { amount: formatAmount(summary.totalCents) })}
      onPress={openSummary}
    />
  );
}
