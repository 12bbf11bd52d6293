import {
  acceptTermsEndpoint,
  deleteAccountEndpoint,
  exportDataEndpoint,
  saveLanguageEndpoint,
  startEmailChangeEndpoint,
  verifyEmailChangeEndpoint,
} from '@tandem/core';
import { runMemberTransaction, runOwnerTransaction } from '../../db/transactions';
import type { Dependencies } from '../../Dependencies';
import type { Router } from '../../http/Router';
import { verifyReauthentication } from '../../security/verifyReauthentication';
import { notifySecurityChange } from '../notifications/notifySecurityChange';
import { acceptTerms } from './acceptTerms';
import { startEmailChange, verifyEmailChange } from './changeEmail';
import { deleteAccount } from './deleteAccount';
import { exportData } from './exportData';

export function addAccountRoutes(router: Router, { database, config }: Dependencies): void {
  router.addMemberRoute(startEmailChangeEndpoint, async (request) => {
    const { session, body, now } = request;
    await verifyReauthentication(database, request);
    return runOwnerTransaction(database, async (transaction) => ({
      verificationId: await startEmailChange(transaction, config, session.memberId, body.email, now),
    }));
  });

  router.addMemberRoute(verifyEmailChangeEndpoint, async ({ session, body, now }) => {
    await verifyEmailChange(database, session.memberId, body, now);
    return {};
  });

  router.addMemberRoute(saveLanguageEndpoint, async ({ session, body }) => {
    await runMemberTransaction(database, session.memberId, (transaction) =>
      transaction.updateTable('members').set({ language: body.language }).execute(),
    );
    return {};
  });

  router.addMemberRoute(acceptTermsEndpoint, async ({ session, body }) => {
    await runMemberTransaction(database, session.memberId, (transaction) => acceptTerms(transaction, body));
    return {};
  });

  router.addMemberRoute(exportDataEndpoint, async (request) => {
    const { session, now } = request;
    await verifyReauthentication(database, request);
    return runMemberTransaction(database, session.memberId, async (transaction) => {
      await notifySecurityChange(transaction, session.memberId, 'dataExported', now);
      return { exportedAt: now.toISOString(), sections: await exportData(transaction) };
    });
  });

  router.addMemberRoute(deleteAccountEndpoint, async (request) => {
    await verifyReauthentication(database, request);
    await runOwnerTransaction(database, (transaction) =>
      deleteAccount(transaction, request.session.memberId, request.now),
    );
    return {};
  });
}
