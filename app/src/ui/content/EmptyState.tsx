import type { ReactElement } from 'react';
import type { IconComponent } from '../primitives/Icon';
import { Illustration } from './Illustration';
import { StateLayout, type StateContent } from './StateLayout';

interface EmptyStateProps extends StateContent {
  icon: IconComponent;
}

/** For an empty list, a failed load or a denied permission. */
export function EmptyState({ icon, ...content }: EmptyStateProps): ReactElement {
  return <StateLayout picture={<Illustration icon={icon} />} {...content} />;
}
