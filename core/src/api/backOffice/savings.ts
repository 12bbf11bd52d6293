import * as v from 'valibot';
import { nameSchema } from '../../fields';
import { emptyResponseSchema, type Endpoint } from '../endpoint';
import { groupNoSchema, memberNoSchema } from '../plans';
import { planRecordSchema } from './plans';

const savingsGroupRecordSchema = v.object({
  groupName: nameSchema,
  allowsLinkByNumbersOnly: v.optional(v.boolean(), false),
});

export type SavingsGroupRecord = v.InferOutput<typeof savingsGroupRecordSchema>;

export const saveSavingsGroupEndpoint = {
  method: 'PUT',
  path: '/back-office/savings-groups/:groupNo',
  access: 'backOffice',
  summary: 'Create or replace a savings group',
  params: v.object({ groupNo: groupNoSchema }),
  body: savingsGroupRecordSchema,
  response: emptyResponseSchema,
} satisfies Endpoint;

export const saveSavingsPlanEndpoint = {
  method: 'PUT',
  path: '/back-office/savings-groups/:groupNo/plans/:memberNo',
  access: 'backOffice',
  summary: 'Create or update a savings plan',
  params: v.object({ groupNo: groupNoSchema, memberNo: memberNoSchema }),
  body: planRecordSchema,
  response: v.object({ planId: v.string() }),
} satisfies Endpoint;
