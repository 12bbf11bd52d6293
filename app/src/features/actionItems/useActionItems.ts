import { listActionItems, type ActionItem, type Home } from '@tandem/core';
import { useState } from 'react';
import * as v from 'valibot';
import { useStore } from 'zustand';
import { useNow } from '../../device/useNow';
import { useSession } from '../../session/SessionContext';
import { createPersistentStore } from '../../storage/createPersistentStore';
import { useMergedPlans } from '../claims/useMergedPlan';
import { useDraftActionItems } from './useDraftActionItems';

const dismissalsSchema = v.object({ dismissedIds: v.array(v.string()) });

interface ActionItems {
  items: ActionItem[];
  dismissItem: (id: string) => void;
}

export function useActionItems({ insurancePlans, savingsPlans, mandateNoticeDays }: Home): ActionItems {
  const { preferenceStorage } = useSession();
  const [dismissals] = useState(() =>
    createPersistentStore(preferenceStorage, 'dismissedActionItems', dismissalsSchema, { dismissedIds: [] }),
  );
  const { dismissedIds } = useStore(dismissals);
  const mergedPlans = useMergedPlans(insurancePlans);
  const draftItems = useDraftActionItems(mergedPlans);

  return {
    items: listActionItems(
      { insurancePlans: mergedPlans, savingsPlans, mandateNoticeDays, draftItems, dismissedIds },
      useNow(),
    ),
    dismissItem: (id) => dismissals.setState({ dismissedIds: [...dismissedIds, id] }),
  };
}
