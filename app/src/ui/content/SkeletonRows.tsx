import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Column } from '../primitives/Column';
import { RADIUS } from '../theme/metrics';
import { ICON_TILE_SIZE } from './IconTile';
import { ROW_STYLE } from './RowContent';
import { RowGroup } from './RowGroup';
import { Skeleton } from './Skeleton';

interface SkeletonRowsProps {
  rowCount?: number;
  hasIcon?: boolean;
  hasValue?: boolean;
}

/** A placeholder for a `RowGroup` of `ListRow`. */
export function SkeletonRows({ rowCount = 3, hasIcon = true, hasValue = true }: SkeletonRowsProps): ReactElement {
  const { t } = useTranslation();

  return (
    <View accessible aria-busy aria-label={t('common.loading')}>
      <RowGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={[ROW_STYLE, { minHeight: 64 }]}>
            {hasIcon && <Skeleton width={ICON_TILE_SIZE} height={ICON_TILE_SIZE} radius={RADIUS.field} />}
            <Column gap="sm" isFlexible>
              <Skeleton width={index % 2 === 0 ? '76%' : '60%'} />
              <Skeleton width={index % 2 === 0 ? '60%' : '45%'} height={11} />
            </Column>
            {hasValue && <Skeleton width={56} />}
          </View>
        ))}
      </RowGroup>
    </View>
  );
}
