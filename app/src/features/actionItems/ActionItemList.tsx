import type { Home } from '@tandem/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup, SectionHeader } from '../../ui';
import { ActionItemRow } from './ActionItemRow';
import { useActionItems } from './useActionItems';

const COLLAPSED_ITEM_COUNT = 3;

export function ActionItemList({ home }: { home: Home }): ReactElement | null {
  const { t } = useTranslation();
  const { items, dismissItem } = useActionItems(home);
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleItems = isExpanded ? items : items.slice(0, COLLAPSED_ITEM_COUNT);
  if (items.length === 0) {
    return null;
  }

  const expandAction = { label: t('actionItems.showAll', { count: items.length }), onPress: () => setIsExpanded(true) };
  return (
    <>
      <SectionHeader
        title={t('actionItems.title')}
        action={visibleItems.length < items.length ? expandAction : undefined}
      />
      <RowGroup>
        {visibleItems.map((item) => (
          <ActionItemRow key={item.id} home={home} item={item} onDismiss={() => dismissItem(item.id)} />
        ))}
      </RowGroup>
    </>
  );
}
