import { buildStatementPath, listStatementsEndpoint, uuidSchema } from '@tandem/core';
import * as v from 'valibot';
import { runMemberTransaction } from '../../db/transactions';
import type { Dependencies } from '../../Dependencies';
import { authenticateMember } from '../../http/authentication';
import { parseInput } from '../../http/parseInput';
import type { Router } from '../../http/Router';
import { sendFile } from '../../http/sendFile';
import { getStatementFile } from './getStatementFile';
import { listStatements } from './listStatements';

const statementParamsSchema = v.object({ planId: uuidSchema, period: v.pipe(v.string(), v.regex(/^\d{4}-Q[1-4]$/)) });

export function addStatementRoutes(router: Router, dependencies: Dependencies): void {
  const { database, clock } = dependencies;

  router.addMemberRoute(listStatementsEndpoint, async ({ session, now }) => ({
    statements: await runMemberTransaction(database, session.memberId, (transaction) =>
      listStatements(transaction, now),
    ),
  }));

  router.app.get(buildStatementPath({ planId: ':planId', period: ':period' }), async (request, reply) => {
    const now = clock.now();
    const { memberId } = await authenticateMember(database, request, now);
    const params = parseInput(statementParamsSchema, request.params, 'params');
    const file = await runMemberTransaction(database, memberId, (transaction) =>
      getStatementFile(transaction, dependencies, params, now),
    );
    return sendFile(reply, file);
  });
}
