import {
  changePasswordEndpoint,
  checkPasswordEndpoint,
  startPasswordResetEndpoint,
  verifyPasswordResetEndpoint,
} from '@tandem/core';
import type { Dependencies } from '../../Dependencies';
import type { Router } from '../../http/Router';
import { changePassword } from './changePassword';
import { checkUnlockPassword } from './checkUnlockPassword';
import { startPasswordReset, verifyPasswordReset } from './resetPassword';

export function addPasswordRoutes(router: Router, dependencies: Dependencies): void {
  const { database } = dependencies;

  router.addPublicRoute(checkPasswordEndpoint, ({ body, now }) => checkUnlockPassword(database, body, now));

  router.addMemberRoute(changePasswordEndpoint, ({ session, body, now }) =>
    changePassword(dependencies, session, body, now),
  );

  router.addPublicRoute(startPasswordResetEndpoint, async ({ body, now }) => ({
    verificationId: await startPasswordReset(dependencies, body, now),
  }));

  router.addPublicRoute(verifyPasswordResetEndpoint, ({ body, now }) => verifyPasswordReset(dependencies, body, now));
}
