import * as v from 'valibot';
import { bankAccountSchema } from '../bankAccount';
import { depositAccountSchema } from '../deposits';
import { uuidSchema } from '../fields';
import type { Endpoint } from './endpoint';
import { reauthenticationSchema } from './reauthentication';

export const saveDepositAccountEndpoint = {
  method: 'PUT',
  path: '/plans/:planId/deposit-account',
  access: 'member',
  summary: "Set the bank account that receives the plan's claim payments or withdrawals",
  params: v.object({ planId: uuidSchema }),
  body: v.object({ bankAccount: bankAccountSchema, reauthentication: reauthenticationSchema }),
  response: depositAccountSchema,
} satisfies Endpoint;
