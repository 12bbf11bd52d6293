import * as v from 'valibot';
import { addressSchema } from '../address';
import { emptyResponseSchema, type Endpoint } from './endpoint';

export const getAddressEndpoint = {
  method: 'GET',
  path: '/address',
  access: 'member',
  summary: "Read the member's address",
  response: v.object({ address: v.nullable(addressSchema) }),
} satisfies Endpoint;

export const saveAddressEndpoint = {
  method: 'PUT',
  path: '/address',
  access: 'member',
  summary: "Replace the member's address, whose province decides tax withholding and savings features",
  body: addressSchema,
  response: emptyResponseSchema,
} satisfies Endpoint;
