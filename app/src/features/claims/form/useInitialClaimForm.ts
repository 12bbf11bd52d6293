import { claimRequestSchema, type InsurancePlan } from '@tandem/core';
import { useState } from 'react';
import * as v from 'valibot';
import { useDevice } from '../../../device/DeviceContext';
import { useFormat } from '../../../i18n/useFormat';
import type { ClaimPrefill, StackParamList } from '../../../navigation/routes';
import { isEntryEditable, type OutboxEntry } from '../../../outbox/OutboxEntry';
import { useSession } from '../../../session/SessionContext';
import { usePlanToday } from '../../plans/queries';
import { listDraftReceipts } from '../receipts/Receipt';
import { buildClaimFormValues } from './buildClaimFormValues';
import { discardStoredClaimForm, getClaimFormStorage, isBlankClaimForm, type StoredClaimForm } from './storedClaimForm';

interface InitialClaimForm {
  initialForm: StoredClaimForm;
  /** Whether `initialForm` is an unfinished form from an earlier process, instead of the requested one. */
  isRestored: boolean;
  /** Replaces the restored form with the requested one. */
  startOver: () => void;
}

function toPrefill(draft: OutboxEntry): ClaimPrefill {
  return { ...v.parse(claimRequestSchema, draft.request.body), receipts: listDraftReceipts(draft) };
}

/** Chooses the form that New Claim opens with. */
export function useInitialClaimForm(plan: InsurancePlan, params: StackParamList['NewClaim']): InitialClaimForm {
  const device = useDevice();
  const session = useSession();
  const format = useFormat();
  const today = usePlanToday(plan);

  function findEditableDraft(id: string | undefined): OutboxEntry | undefined {
    const entry = id === undefined ? undefined : session.outbox.findEntry(id);
    return entry && isEntryEditable(entry) ? entry : undefined;
  }

  function createForm(): StoredClaimForm {
    const draft = findEditableDraft(params.draftId);
    const prefill = draft ? toPrefill(draft) : (params.prefill ?? {});
    return {
      claimId: draft?.id ?? device.createUuid(),
      isDraftEdit: draft !== undefined,
      values: buildClaimFormValues(plan, prefill, today, format),
      shouldClaimRemainder: prefill.shouldClaimRemainder ?? false,
    };
  }

  function findRestorableForm(): StoredClaimForm | undefined {
    const form = getClaimFormStorage(session, plan.id).get();
    // An edit is obsolete once the outbox has sent the unedited draft.
    return !form || isBlankClaimForm(form) || (form.isDraftEdit && !findEditableDraft(form.claimId)) ? undefined : form;
  }

  const [state, setState] = useState(() => {
    const restoredForm = findRestorableForm();
    return { initialForm: restoredForm ?? createForm(), isRestored: restoredForm !== undefined };
  });

  return {
    ...state,
    startOver() {
      discardStoredClaimForm(session, device.files, plan.id);
      setState({ initialForm: createForm(), isRestored: false });
    },
  };
}
