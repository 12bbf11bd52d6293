import { createChallengeEndpoint, disableBiometricsEndpoint, enableBiometricsEndpoint } from '@tandem/core';
import { runOwnerTransaction } from '../../db/transactions';
import type { Dependencies } from '../../Dependencies';
import type { Router } from '../../http/Router';
import { verifyReauthentication } from '../../security/verifyReauthentication';
import { removeBiometricKey, saveBiometricKey } from './biometricKeys';
import { createChallenge } from './createChallenge';

export function addBiometricsRoutes(router: Router, { database }: Dependencies): void {
  router.addMemberRoute(createChallengeEndpoint, async ({ session, now }) => ({
    challenge: await createChallenge(database, session.id, now),
  }));

  router.addMemberRoute(enableBiometricsEndpoint, async (request) => {
    const { session, body, now } = request;
    await verifyReauthentication(database, request);
    await runOwnerTransaction(database, (transaction) => saveBiometricKey(transaction, session, body.publicKey, now));
    return {};
  });

  router.addMemberRoute(disableBiometricsEndpoint, async ({ session, body, now }) => {
    await runOwnerTransaction(database, (transaction) => removeBiometricKey(transaction, session, body.publicKey, now));
    return {};
  });
}
