import * as v from 'valibot';
import { nameSchema, uuidSchema } from '../fields';
import { providerSchema } from '../insurance/providers';
import type { Endpoint } from './endpoint';

export const MIN_PROVIDER_NAME_LENGTH = 2;

const providerListSchema = v.object({
  providers: v.array(providerSchema),
  /** The directory is the bundled, fictional one. */
  isSampleData: v.boolean(),
});

export type ProviderList = v.InferOutput<typeof providerListSchema>;

export const suggestProvidersEndpoint = {
  method: 'GET',
  path: '/providers/suggestions',
  access: 'member',
  summary: "List a few providers in the plan's province whose name has every word of `name`, whatever the accents",
  query: v.object({ planId: uuidSchema, name: v.pipe(nameSchema, v.minLength(MIN_PROVIDER_NAME_LENGTH)) }),
  response: providerListSchema,
} satisfies Endpoint;
