import { emptyResponseSchema, uuidSchema, type Endpoint } from '@tandem/core';
import * as v from 'valibot';

// The app's preview and tests import this module, so it imports no server code.

export const listOpenPaymentsEndpoint = {
  method: 'GET',
  path: '/dev/payments',
  access: 'public',
  summary: "List open mandates and members' Pending contributions, newest first",
  query: v.object({ memberId: v.optional(uuidSchema) }),
  response: v.object({
    mandates: v.array(v.object({ id: v.string(), email: v.string(), status: v.string() })),
    contributions: v.array(v.object({ id: v.string(), email: v.string(), amountCents: v.number() })),
  }),
} satisfies Endpoint;

export const sendMandateEventEndpoint = {
  method: 'POST',
  path: '/dev/mandates/:mandateId/:outcome',
  access: 'public',
  summary: 'Make the fake gateway activate, cancel or fail a mandate',
  params: v.object({ mandateId: uuidSchema, outcome: v.picklist(['activated', 'cancelled', 'failed']) }),
  response: emptyResponseSchema,
} satisfies Endpoint;

export const sendPaymentEventEndpoint = {
  method: 'POST',
  path: '/dev/contributions/:transactionId/:outcome',
  access: 'public',
  summary: "Make the fake gateway confirm or fail a contribution's payment",
  params: v.object({ transactionId: uuidSchema, outcome: v.picklist(['confirmed', 'failed']) }),
  response: emptyResponseSchema,
} satisfies Endpoint;
