import {
  addReauthentication,
  buildHttpRequest,
  buildSignaturePayload,
  createChallengeEndpoint,
  type Endpoint,
  type EndpointResponse,
  type ReauthenticatedEndpoint,
  type Reauthentication,
  type UnconfirmedInput,
} from '@tandem/core';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '../../api/ApiError';
import { useApiMutation } from '../../query/useApiMutation';
import { getUsableBiometryType } from '../../session/createBiometricKey';
import { useSession } from '../../session/SessionContext';

export interface PasswordPrompt {
  /** Rejects when the member should try another password. */
  submit: (password: string) => Promise<void>;
  cancel: () => void;
}

export interface ReauthenticationControls {
  /** Chooses the proof for the next `mutate`. Without a usable biometric key it is the password. */
  selectMethod: (method: Reauthentication['method']) => void;
  /** Present while the password sheet is open. */
  passwordPrompt: PasswordPrompt | undefined;
}

interface ReauthenticatedMutation<E extends ReauthenticatedEndpoint> extends ReauthenticationControls {
  /** Asks for a proof and calls the endpoint. Resolves `undefined` when the member gives no proof. */
  mutate: (input: UnconfirmedInput<E>) => Promise<EndpointResponse<E> | undefined>;
}

/**
 * Like `useApiMutation`, for an endpoint that needs reauthentication. Call `mutate` inside `useFormSubmit` or
 * `useAsyncAction`, which hold the pending and error state, and pass both to `ReauthenticationButtons`.
 */
export function useReauthenticatedMutation<E extends ReauthenticatedEndpoint>(
  endpoint: E,
  invalidatedEndpoints: Endpoint[],
): ReauthenticatedMutation<E> {
  type Result = EndpointResponse<E> | undefined;
  const { t } = useTranslation();
  const { api, biometricKey } = useSession();
  const callEndpoint = useApiMutation(endpoint, invalidatedEndpoints);
  const methodRef = useRef<Reauthentication['method']>('biometric');
  const [passwordPrompt, setPasswordPrompt] = useState<PasswordPrompt>();

  function canUseBiometrics(): boolean {
    return getUsableBiometryType(biometricKey.state.getState()) !== undefined;
  }

  function mutateWithPassword(input: UnconfirmedInput<E>): Promise<Result> {
    const result = new Promise<Result>((resolve, reject) => {
      async function submitPassword(password: string): Promise<void> {
        try {
          const response = await callEndpoint(addReauthentication(input, { method: 'password', password }));
          biometricKey.resetFailures();
          resolve(response);
        } catch (error) {
          if (hasErrorCode(error, 'password_incorrect') || !(error instanceof Error)) {
            throw error;
          }
          reject(error);
        }
      }
      setPasswordPrompt({ submit: submitPassword, cancel: () => resolve(undefined) });
    });
    return result.finally(() => setPasswordPrompt(undefined));
  }

  async function mutateWithBiometrics(input: UnconfirmedInput<E>): Promise<Result> {
    const { challenge } = await api.callEndpoint(createChallengeEndpoint, {});
    const unsignedInput = addReauthentication(input, { method: 'biometric', challenge, signature: '' });
    const payload = buildSignaturePayload(challenge, buildHttpRequest(endpoint, unsignedInput));
    const prompt = { title: t('reauthentication.title'), cancelLabel: t('common.cancel') };
    const signature = await biometricKey.sign(payload, prompt);
    if (signature !== undefined) {
      return callEndpoint(addReauthentication(input, { method: 'biometric', challenge, signature }));
    }
    return canUseBiometrics() ? undefined : mutateWithPassword(input);
  }

  return {
    passwordPrompt,
    selectMethod: (method) => {
      methodRef.current = method;
    },
    mutate: (input) =>
      methodRef.current === 'biometric' && canUseBiometrics() ? mutateWithBiometrics(input) : mutateWithPassword(input),
  };
}
