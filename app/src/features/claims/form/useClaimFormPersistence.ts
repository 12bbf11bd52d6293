import { useEffect } from 'react';
import { useDevice } from '../../../device/DeviceContext';
import { useSession } from '../../../session/SessionContext';
import type { ClaimForm } from './claimFormSchema';
import {
  discardStoredClaimForm,
  getClaimFormStorage,
  updateStoredClaimForm,
  type StoredClaimForm,
} from './storedClaimForm';

/** Makes `initialForm` the plan's stored form, then stores each change until it is submitted or discarded. */
export function useClaimFormPersistence(form: ClaimForm, planId: string, initialForm: StoredClaimForm): void {
  const session = useSession();
  const { files } = useDevice();

  useEffect(() => {
    const storage = getClaimFormStorage(session, planId);
    if (storage.get()?.claimId !== initialForm.claimId) {
      discardStoredClaimForm(session, files, planId);
    }
    storage.set({ ...initialForm, values: form.getValues() });
    return form.subscribe({
      formState: { values: true },
      callback: ({ values }) => updateStoredClaimForm(storage, { values }),
    });
  }, [session, files, form, planId, initialForm]);
}
