import type { PlanType } from '@tandem/core';
import ShieldPlus from 'lucide-react-native/icons/shield-plus';
import Sprout from 'lucide-react-native/icons/sprout';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup, type IconComponent } from '../../ui';

export const PLAN_TYPES: PlanType[] = ['insurance', 'savings'];
export const PLAN_TYPE_ICONS: Record<PlanType, IconComponent> = { insurance: ShieldPlus, savings: Sprout };

export function PlanTypeRows({ onChoose }: { onChoose: (type: PlanType) => void }): ReactElement {
  const { t } = useTranslation();

  return (
    <RowGroup>
      {PLAN_TYPES.map((type) => (
        <ListRow
          key={type}
          icon={PLAN_TYPE_ICONS[type]}
          tone={type === 'savings' ? 'savings' : 'primary'}
          title={t(`plans.${type}.name`)}
          subtitle={t(`plans.${type}.numbers`)}
          onPress={() => onChoose(type)}
        />
      ))}
    </RowGroup>
  );
}
