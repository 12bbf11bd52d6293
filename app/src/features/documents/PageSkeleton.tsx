import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RADIUS, Skeleton } from '../../ui';

export function PageSkeleton(): ReactElement {
  const { t } = useTranslation();

  return (
    <View accessible aria-busy aria-label={t('common.loading')}>
      <Skeleton height={440} radius={RADIUS.field} />
    </View>
  );
}
