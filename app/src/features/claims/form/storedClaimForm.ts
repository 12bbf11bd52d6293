import * as v from 'valibot';
import type { FileSystem } from '../../../device/Device';
import type { Session } from '../../../session/createSession';
import { createStoredValue, type StoredValue } from '../../../storage/createStoredValue';
import { deleteReceiptFiles } from '../receipts/Receipt';
import { claimFormValuesSchema } from './claimFormSchema';

const storedClaimFormSchema = v.object({
  /** The id of the claim that the form becomes, so that it cannot be submitted twice. */
  claimId: v.string(),
  /** Whether the form edits the outbox entry `claimId`. */
  isDraftEdit: v.boolean(),
  values: claimFormValuesSchema,
  /** Chosen at Review. */
  shouldClaimRemainder: v.boolean(),
});

export type StoredClaimForm = v.InferOutput<typeof storedClaimFormSchema>;

/** A plan has at most one unfinished form. It outlives the process, which Android may end while the camera is open. */
export function getClaimFormStorage({ draftStorage }: Session, planId: string): StoredValue<StoredClaimForm> {
  return createStoredValue(draftStorage, `claimForms/${planId}`, storedClaimFormSchema);
}

export function isBlankClaimForm({ values }: StoredClaimForm): boolean {
  return values.receipts.length === 0 && values.providerName === '' && values.amount === '';
}

export function updateStoredClaimForm(storage: StoredValue<StoredClaimForm>, changes: Partial<StoredClaimForm>): void {
  const storedForm = storage.get();
  if (storedForm) {
    storage.set({ ...storedForm, ...changes });
  }
}

/** Deletes the plan's stored form, and the files that only it uses. */
export function discardStoredClaimForm(session: Session, files: FileSystem, planId: string): void {
  const storage = getClaimFormStorage(session, planId);
  void deleteReceiptFiles(session, files, storage.get()?.values.receipts ?? []);
  storage.delete();
}
