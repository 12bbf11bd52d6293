import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '../primitives/Column';
import { CONTROL_HEIGHT, RADIUS } from '../theme/metrics';
import { Skeleton } from './Skeleton';

/** A placeholder for a form's labelled fields. */
export function SkeletonFields({ fieldCount }: { fieldCount: number }): ReactElement {
  const { t } = useTranslation();

  return (
    <Column accessible aria-busy aria-label={t('common.loading')} gap="lg">
      {Array.from({ length: fieldCount }, (_, index) => (
        <Column key={index} gap="sm">
          <Skeleton width="35%" />
          <Skeleton height={CONTROL_HEIGHT} radius={RADIUS.field} />
        </Column>
      ))}
    </Column>
  );
}
