import {
  listSessionsEndpoint,
  refreshTokensEndpoint,
  resendCodeEndpoint,
  revokeSessionEndpoint,
  signInEndpoint,
  signOutEndpoint,
  signUpEndpoint,
  verifySignUpEndpoint,
} from '@tandem/core';
import { runMemberRead } from '../../db/runMemberRead';
import { runMemberTransaction, runOwnerTransaction } from '../../db/transactions';
import type { Dependencies } from '../../Dependencies';
import type { Router } from '../../http/Router';
import { notifySecurityChange } from '../notifications/notifySecurityChange';
import { resendCode } from '../verification/resendCode';
import { refreshTokens } from './refreshTokens';
import { listSessions, revokeSession } from './sessions';
import { signIn } from './signIn';
import { startSignUp, verifySignUp } from './signUp';

export function addAuthRoutes(router: Router, dependencies: Dependencies): void {
  const { database, config } = dependencies;

  router.addPublicRoute(signUpEndpoint, async ({ body, now }) => ({
    verificationId: await startSignUp(dependencies, body, now),
  }));

  router.addPublicRoute(resendCodeEndpoint, async ({ body, now }) => {
    await runOwnerTransaction(database, (transaction) => resendCode(transaction, config, body.verificationId, now));
    return {};
  });

  router.addPublicRoute(verifySignUpEndpoint, ({ body, now }) => verifySignUp(dependencies, body, now));

  router.addPublicRoute(signInEndpoint, ({ body, now }) => signIn(dependencies, body, now));

  router.addPublicRoute(refreshTokensEndpoint, ({ body, now }) => refreshTokens(dependencies, body.refreshToken, now));

  router.addMemberRoute(signOutEndpoint, async ({ session }) => {
    await runMemberTransaction(database, session.memberId, (transaction) => revokeSession(transaction, session.id));
    return {};
  });

  router.addMemberRoute(listSessionsEndpoint, async ({ session }) => ({
    sessions: await runMemberRead(database, session.memberId, (transaction) => listSessions(transaction, session.id)),
  }));

  router.addMemberRoute(revokeSessionEndpoint, ({ session, params, now }) =>
    runMemberTransaction(database, session.memberId, async (transaction) => {
      if (await revokeSession(transaction, params.sessionId)) {
        await notifySecurityChange(transaction, session.memberId, 'sessionRevoked', now);
      }
      return {};
    }),
  );
}
