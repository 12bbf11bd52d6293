import * as v from 'valibot';
import { emailSchema, languageSchema } from '../fields';
import { codeSubmissionSchema, startedVerificationSchema, termsAcceptanceSchema } from './auth';
import { emptyResponseSchema, type Endpoint } from './endpoint';
import { reauthenticationSchema } from './reauthentication';

export const startEmailChangeEndpoint = {
  method: 'POST',
  path: '/account/email',
  access: 'member',
  summary: 'Start an email change and send its verification code to the new address',
  body: v.object({ email: emailSchema, reauthentication: reauthenticationSchema }),
  response: startedVerificationSchema,
} satisfies Endpoint;

export const verifyEmailChangeEndpoint = {
  method: 'POST',
  path: '/account/email/verify',
  access: 'member',
  summary: 'Complete an email change with its code',
  body: codeSubmissionSchema,
  response: emptyResponseSchema,
} satisfies Endpoint;

export const saveLanguageEndpoint = {
  method: 'PUT',
  path: '/account/language',
  access: 'member',
  summary: "Set the language of the member's emails and documents",
  body: v.object({ language: languageSchema }),
  response: emptyResponseSchema,
} satisfies Endpoint;

export const acceptTermsEndpoint = {
  method: 'PUT',
  path: '/account/terms',
  access: 'member',
  summary: 'Record the acceptance of a later terms version',
  body: termsAcceptanceSchema,
  response: emptyResponseSchema,
} satisfies Endpoint;

export const exportDataEndpoint = {
  method: 'POST',
  path: '/account/export',
  access: 'member',
  summary: "Read the member's login and the records of their plans, by section",
  body: v.object({ reauthentication: reauthenticationSchema }),
  response: v.object({ exportedAt: v.string(), sections: v.record(v.string(), v.array(v.unknown())) }),
} satisfies Endpoint;

export const deleteAccountEndpoint = {
  method: 'POST',
  path: '/account/delete',
  access: 'member',
  summary: 'Delete the login and unlink its plans, whose records stay with the insurer',
  body: v.object({ reauthentication: reauthenticationSchema }),
  response: emptyResponseSchema,
} satisfies Endpoint;
