import * as v from 'valibot';
import { uuidSchema } from '../fields';
import type { Endpoint } from './endpoint';
import { pdfQuerySchema } from './files';

const yearlySummarySchema = v.object({
  kind: v.picklist(['medicalExpenses', 'contributions']),
  planId: v.string(),
  year: v.number(),
  /** Out-of-pocket expenses, or contributions from every source. */
  totalCents: v.number(),
  /** Changes with the document's figures, so that a downloaded copy can be replaced. */
  version: v.string(),
});

export type YearlySummary = v.InferOutput<typeof yearlySummarySchema>;

export const listYearlySummariesEndpoint = {
  method: 'GET',
  path: '/summaries',
  access: 'member',
  summary: "List the yearly summaries of the member's medical expenses and contributions, newest first",
  response: v.object({ summaries: v.array(yearlySummarySchema) }),
} satisfies Endpoint;

export const downloadYearlySummaryEndpoint = {
  method: 'GET',
  path: '/summaries/:planId/:year',
  access: 'member',
  summary: "Download a plan's yearly summary",
  params: v.object({ planId: uuidSchema, year: v.pipe(v.string(), v.regex(/^\d{4}$/), v.transform(Number)) }),
  query: pdfQuerySchema,
  response: v.never(),
  responseMediaTypes: ['application/pdf'],
} satisfies Endpoint;

export function buildYearlySummaryPath({ planId, year }: Pick<YearlySummary, 'planId' | 'year'>): string {
  return `/summaries/${planId}/${year}`;
}
