import * as v from 'valibot';
import type { StoreApi } from 'zustand';
import { BIOMETRY_TYPES, type Biometrics, type BiometryType, type KeyValueStore } from '../device/Device';
import { createPersistentStore } from '../storage/createPersistentStore';

const MAX_FAILED_PROMPT_COUNT = 3;

const biometricStateSchema = v.object({
  /** Present while biometrics are enabled. `type` is stored because iOS does not report it during a lockout. */
  key: v.optional(v.object({ type: v.picklist(BIOMETRY_TYPES), publicKey: v.string() })),
  failedPromptCount: v.number(),
  /** The biometry that an enrolment change disabled, until the member next enters the password. */
  invalidatedType: v.optional(v.picklist(BIOMETRY_TYPES)),
  wasOffered: v.boolean(),
});

export type BiometricState = v.InferOutput<typeof biometricStateSchema>;

/** The member's hardware signing key on this phone. */
export interface BiometricKey {
  state: StoreApi<BiometricState>;
  /** Call it once the server has accepted `publicKey`. */
  enable(type: BiometryType, publicKey: string): void;
  disable(): Promise<void>;
  /** Shows the system prompt. Resolves `undefined` unless the biometry matched. */
  sign(payload: string, prompt: Parameters<Biometrics['sign']>[1]): Promise<string | undefined>;
  /** Call it when a password is accepted. */
  resetFailures(): void;
}

/** Returns the biometry that the member can use now; without one, the password is the only way. */
export function getUsableBiometryType({ key, failedPromptCount }: BiometricState): BiometryType | undefined {
  return failedPromptCount < MAX_FAILED_PROMPT_COUNT ? key?.type : undefined;
}

export function createBiometricKey(biometrics: Biometrics, storage: KeyValueStore): BiometricKey {
  const initialState: BiometricState = { failedPromptCount: 0, wasOffered: false };
  const state = createPersistentStore(storage, 'biometrics', biometricStateSchema, initialState);

  function resetFailures(): void {
    state.setState({ failedPromptCount: 0, invalidatedType: undefined });
  }

  async function disable(): Promise<void> {
    state.setState({ key: undefined, failedPromptCount: 0 });
    await biometrics.deleteKey();
  }

  return {
    state,
    disable,
    resetFailures,
    enable(type, publicKey) {
      state.setState({ key: { type, publicKey }, failedPromptCount: 0, invalidatedType: undefined });
    },
    async sign(payload, prompt) {
      const result = await biometrics.sign(payload, prompt);
      switch (result.status) {
        case 'signed':
          resetFailures();
          return result.signature;
        case 'failed':
          state.setState(({ failedPromptCount }) => ({ failedPromptCount: failedPromptCount + 1 }));
          return undefined;
        case 'lockedOut':
          state.setState({ failedPromptCount: MAX_FAILED_PROMPT_COUNT });
          return undefined;
        case 'enrolmentChanged':
          state.setState(({ key }) => ({ invalidatedType: key?.type }));
          await disable();
          return undefined;
        case 'cancelled':
          return undefined;
      }
    },
  };
}
