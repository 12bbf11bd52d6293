import * as v from 'valibot';
import { emailSchema, uuidSchema } from '../../fields';
import { emptyResponseSchema, type Endpoint } from '../endpoint';

export const findMemberEndpoint = {
  method: 'GET',
  path: '/back-office/members',
  access: 'backOffice',
  summary: 'Find the login that has an email',
  query: v.object({ email: emailSchema }),
  response: v.object({ member: v.nullable(v.object({ memberId: v.string(), createdAt: v.string() })) }),
} satisfies Endpoint;

export const deleteMemberEndpoint = {
  method: 'DELETE',
  path: '/back-office/members/:memberId',
  access: 'backOffice',
  summary: "Delete a login at its member's request, exactly as the app does",
  params: v.object({ memberId: uuidSchema }),
  response: emptyResponseSchema,
} satisfies Endpoint;
