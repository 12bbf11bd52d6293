import * as v from 'valibot';
import {
  createTextSchema,
  emailSchema,
  languageSchema,
  nameSchema,
  newPasswordSchema,
  passwordSchema,
  timestampSchema,
  uuidSchema,
  verificationCodeSchema,
} from '../fields';
import { emptyResponseSchema, type Endpoint } from './endpoint';

export const RESEND_DELAY_SECONDS = 30;

export const termsAcceptanceSchema = v.object({
  version: createTextSchema(20),
  language: languageSchema,
  acceptedAt: timestampSchema,
});

const tokensSchema = v.object({ accessToken: v.string(), refreshToken: v.string(), memberId: v.string() });

export type TermsAcceptance = v.InferOutput<typeof termsAcceptanceSchema>;
export type Tokens = v.InferOutput<typeof tokensSchema>;

export const signUpEndpoint = {
  method: 'POST',
  path: '/auth/signup',
  access: 'public',
  summary: 'Start a sign-up and email its verification code',
  body: v.object({
    email: emailSchema,
    password: newPasswordSchema,
    language: languageSchema,
    terms: termsAcceptanceSchema,
  }),
  response: v.object({ verificationId: v.string() }),
} satisfies Endpoint;

export const resendCodeEndpoint = {
  method: 'POST',
  path: '/auth/resend',
  access: 'public',
  summary: 'Replace a verification code and email the new one',
  body: v.object({ verificationId: uuidSchema }),
  response: emptyResponseSchema,
} satisfies Endpoint;

export const verifySignUpEndpoint = {
  method: 'POST',
  path: '/auth/verify',
  access: 'public',
  summary: 'Complete a sign-up with its code and open a session',
  body: v.object({ verificationId: uuidSchema, code: verificationCodeSchema, deviceName: v.optional(nameSchema) }),
  response: tokensSchema,
} satisfies Endpoint;

export const signInEndpoint = {
  method: 'POST',
  path: '/auth/signin',
  access: 'public',
  summary: 'Open a session with an email and a password',
  body: v.object({ email: emailSchema, password: passwordSchema, deviceName: v.optional(nameSchema) }),
  response: tokensSchema,
} satisfies Endpoint;

export const refreshTokensEndpoint = {
  method: 'POST',
  path: '/auth/refresh',
  access: 'public',
  summary: 'Exchange a refresh token for new tokens',
  body: v.object({ refreshToken: createTextSchema(200) }),
  response: tokensSchema,
} satisfies Endpoint;

export const signOutEndpoint = {
  method: 'POST',
  path: '/auth/signout',
  access: 'member',
  summary: 'Revoke the current session',
  response: emptyResponseSchema,
} satisfies Endpoint;
