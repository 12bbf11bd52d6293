import * as v from 'valibot';
import { uuidSchema } from '../fields';
import type { Endpoint } from './endpoint';
import { pdfQuerySchema } from './files';

const statementSchema = v.object({
  planId: v.string(),
  /** A calendar quarter, as `2026-Q4`. */
  period: v.string(),
  startsOn: v.string(),
  endsOn: v.string(),
  closingBalanceCents: v.number(),
});

export type Statement = v.InferOutput<typeof statementSchema>;

export const listStatementsEndpoint = {
  method: 'GET',
  path: '/statements',
  access: 'member',
  summary: "List the quarterly statements of the member's savings plans, newest first",
  response: v.object({ statements: v.array(statementSchema) }),
} satisfies Endpoint;

/** The path of a statement's PDF. */
export function buildStatementPath({ planId, period }: Pick<Statement, 'planId' | 'period'>): string {
  return `/statements/${planId}/${period}`;
}

export const downloadStatementEndpoint = {
  method: 'GET',
  path: buildStatementPath({ planId: ':planId', period: ':period' }),
  access: 'member',
  summary: "Download a quarter's statement",
  params: v.object({ planId: uuidSchema, period: v.pipe(v.string(), v.regex(/^\d{4}-Q[1-4]$/)) }),
  query: pdfQuerySchema,
  response: v.never(),
  responseMediaTypes: ['application/pdf'],
} satisfies Endpoint;
