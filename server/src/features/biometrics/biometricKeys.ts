import type { DatabaseTransaction } from '../../db/Database';
import { createFieldError } from '../../http/ApiError';
import type { Session } from '../../http/authentication';
import { parsePublicKey } from '../../security/verifyReauthentication';
import { notifySecurityChange } from '../notifications/notifySecurityChange';

function isP256PublicKey(publicKey: string): boolean {
  try {
    return parsePublicKey(publicKey).asymmetricKeyDetails?.namedCurve === 'prime256v1';
  } catch {
    return false;
  }
}

/** Needs the owner role. */
export async function saveBiometricKey(
  transaction: DatabaseTransaction,
  session: Session,
  publicKey: string,
  now: Date,
): Promise<void> {
  if (!isP256PublicKey(publicKey)) {
    throw createFieldError('publicKey', 'invalid', 'publicKey is not a P-256 key in base64 SPKI DER');
  }
  await transaction
    .updateTable('sessions')
    .set({ biometricPublicKey: publicKey })
    .where('id', '=', session.id)
    .execute();
  await notifySecurityChange(transaction, session.memberId, 'biometricsEnabled', now);
}

/** Matches on `publicKey`, because the request may wait in the outbox while a new key is saved. Needs the owner role. */
export async function removeBiometricKey(
  transaction: DatabaseTransaction,
  session: Session,
  publicKey: string,
  now: Date,
): Promise<void> {
  const { numUpdatedRows } = await transaction
    .updateTable('sessions')
    .set({ biometricPublicKey: null })
    .where('id', '=', session.id)
    .where('biometricPublicKey', '=', publicKey)
    .executeTakeFirstOrThrow();
  if (numUpdatedRows > 0) {
    await notifySecurityChange(transaction, session.memberId, 'biometricsDisabled', now);
  }
}
