import { generateKeyPairSync, randomUUID } from 'node:crypto';
import * as api from '@tandem/core';
import { buildSignUpDetails } from '../createTestMember';
import type { RecordHolder } from './createRecordHolder';
import { createExample, type Example } from './Example';

export const ADDRESS = {
  street: '480 rue Fictive',
  unit: '2',
  city: 'Québec',
  province: 'QC',
  postalCode: 'G1R4P5',
} as const;

const NEW_PASSWORD = 'birch bark canoe ride';
const TERMS = { version: api.TERMS_VERSION, language: 'en', acceptedAt: '2026-06-15T16:00:00.000Z' } as const;

/** Sign-in, the account and its links. */
export function listAccountExamples({ saver, insured, ids }: RecordHolder): Example[] {
  const { email, password, refreshToken } = saver;
  const reauthentication = { method: 'password', password } as const;
  const keyPair = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const publicKey = keyPair.publicKey.export({ format: 'der', type: 'spki' }).toString('base64');
  const unknownCode = { verificationId: randomUUID(), code: '000000' };
  const expired = { refusalCode: 'code_expired' } as const;
  const deviceName = 'iPhone';

  return [
    createExample(api.signUpEndpoint, { body: { ...buildSignUpDetails(), terms: TERMS } }),
    createExample(api.resendCodeEndpoint, { body: { verificationId: randomUUID() } }, expired),
    createExample(api.verifySignUpEndpoint, { body: { ...unknownCode, deviceName } }, expired),
    createExample(api.signInEndpoint, { body: { email, password, deviceName } }),
    createExample(api.refreshTokensEndpoint, { body: { refreshToken } }),
    createExample(api.revokeSessionEndpoint, { params: { sessionId: ids.sessionId } }),
    createExample(api.checkPasswordEndpoint, { body: { memberId: ids.memberId, password } }),
    createExample(api.changePasswordEndpoint, { body: { currentPassword: password, newPassword: NEW_PASSWORD } }),
    createExample(api.startPasswordResetEndpoint, { body: { email, password: NEW_PASSWORD } }),
    createExample(api.verifyPasswordResetEndpoint, { body: { ...unknownCode, deviceName } }, expired),
    createExample(api.enableBiometricsEndpoint, { body: { publicKey, reauthentication } }),
    createExample(api.disableBiometricsEndpoint, { body: { publicKey } }),
    createExample(api.startEmailChangeEndpoint, { body: { email: 'new@example.com', reauthentication } }),
    createExample(api.verifyEmailChangeEndpoint, { body: unknownCode }, expired),
    createExample(api.saveLanguageEndpoint, { body: { language: 'fr' } }),
    createExample(api.acceptTermsEndpoint, { body: TERMS }),
    createExample(api.saveAddressEndpoint, { body: ADDRESS }),
    createExample(api.exportDataEndpoint, { body: { reauthentication } }),
    createExample(api.deleteAccountEndpoint, { body: { reauthentication } }),
    createExample(api.listNotificationsEndpoint, { query: { cursor: ids.notificationId } }),
    createExample(api.markNotificationsReadEndpoint, {
      body: { notificationId: ids.notificationId, includesEarlier: true },
    }),
    createExample(api.linkPlanEndpoint, { body: insured.numbers }),
    createExample(api.verifyLinkEndpoint, { body: unknownCode }, expired),
    createExample(api.unlinkPlanEndpoint, { params: { planId: ids.insurancePlanId } }),
  ];
}
