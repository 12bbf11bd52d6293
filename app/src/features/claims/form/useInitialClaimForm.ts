import { claimRequestSchema, type InsurancePlan } from '@tandem/core';
import { useEffectEvent, useLayoutEffect, useState } from 'react';
import * as v from 'valibot';
import { useDevice } from '../../../device/DeviceContext';
import { useFormat } from '../../../i18n/useFormat';
import type { ClaimPrefill, StackParamList } from '../../../navigation/routes';
import { isEntryEditable, type OutboxEntry } from '../../../outbox/OutboxEntry';
import { useSession } from '../../../session/SessionContext';
import { usePlanToday } from '../../plans/queries';
import { deleteReceiptFiles, listDraftReceipts } from '../receipts/Receipt';
import { buildClaimFormValues } from './buildClaimFormValues';
import { getClaimFormStorage, isBlankClaimForm, type StoredClaimForm } from './storedClaimForm';

interface InitialClaimForm {
  initialForm: StoredClaimForm;
  /** Whether `initialForm` is an unfinished form from an earlier process, in place of the requested one. */
  isRestored: boolean;
  /** Deletes the stored form and the files that only it uses. */
  discardForm: () => void;
  /** Replaces the restored form with the requested one. */
  startOver: () => void;
}

function toPrefill(draft: OutboxEntry): ClaimPrefill {
  return { ...v.parse(claimRequestSchema, draft.request.body), receipts: listDraftReceipts(draft) };
}

/** Chooses the form that New Claim opens with, and stores it. */
export function useInitialClaimForm(plan: InsurancePlan, params: StackParamList['NewClaim']): InitialClaimForm {
  const device = useDevice();
  const session = useSession();
  const format = useFormat();
  const today = usePlanToday(plan);
  const storage = getClaimFormStorage(session, plan.id);

  function findEditableDraft(id: string | undefined): OutboxEntry | undefined {
    return session.outbox.state.getState().entries.find((entry) => entry.id === id && isEntryEditable(entry));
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
    const form = storage.get();
    // An edit is obsolete once the outbox has sent the unedited draft.
    return !form || isBlankClaimForm(form) || (form.isDraftEdit && !findEditableDraft(form.claimId)) ? undefined : form;
  }

  const [state, setState] = useState(() => {
    const restoredForm = findRestorableForm();
    return { initialForm: restoredForm ?? createForm(), isRestored: restoredForm !== undefined };
  });

  function discardForm(): void {
    void deleteReceiptFiles(session, device.files, storage.get()?.values.receipts ?? []);
    storage.delete();
  }

  const replaceStoredForm = useEffectEvent((form: StoredClaimForm) => {
    if (storage.get()?.claimId !== form.claimId) {
      discardForm();
      storage.set(form);
    }
  });
  // A layout effect runs before the form stores its first values, which would overwrite an obsolete form's receipts.
  useLayoutEffect(() => replaceStoredForm(state.initialForm), [state]);

  return {
    ...state,
    discardForm,
    startOver() {
      discardForm();
      setState({ initialForm: createForm(), isRestored: false });
    },
  };
}
