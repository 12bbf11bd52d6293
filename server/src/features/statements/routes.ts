import { downloadStatementEndpoint, listStatementsEndpoint } from '@tandem/core';
import { runMemberRead } from '../../db/runMemberRead';
import { runMemberTransaction } from '../../db/transactions';
import type { Dependencies } from '../../Dependencies';
import type { Router } from '../../http/Router';
import { getStatementFile } from './getStatementFile';
import { listStatements } from './listStatements';

export function addStatementRoutes(router: Router, dependencies: Dependencies): void {
  const { database } = dependencies;

  router.addMemberRoute(listStatementsEndpoint, async ({ session, now }) => ({
    statements: await runMemberRead(database, session.memberId, (transaction) => listStatements(transaction, now)),
  }));

  router.addMemberFileRoute(downloadStatementEndpoint, ({ session, params, query, now }) =>
    runMemberTransaction(database, session.memberId, (transaction) =>
      getStatementFile(transaction, dependencies, { ...params, ...query }, now),
    ),
  );
}
