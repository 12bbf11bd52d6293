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

export const tokensSchema = v.object({ accessToken: v.string(), refreshToken: v.string(), memberId: v.string() });

export const startedVerificationSchema = v.object({ verificationId: v.string() });
export const codeSubmissionSchema = v.object({ verificationId: uuidSchema, code: verificationCodeSchema });

export type CodeSubmission = v.InferOutput<typeof codeSubmissionSchema>;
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
  response: startedVerificationSchema,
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
  body: v.object({ ...codeSubmissionSchema.entries, deviceName: v.optional(nameSchema) }),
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

const sessionSummarySchema = v.object({
  id: v.string(),
  deviceName: v.nullable(v.string()),
  isCurrent: v.boolean(),
  createdAt: v.string(),
  /** The latest token refresh, which an app in use makes every few minutes. */
  refreshedAt: v.string(),
});

export type SessionSummary = v.InferOutput<typeof sessionSummarySchema>;

export const listSessionsEndpoint = {
  method: 'GET',
  path: '/auth/sessions',
  access: 'member',
  summary: "List the member's sessions, most recently used first",
  response: v.object({ sessions: v.array(sessionSummarySchema) }),
} satisfies Endpoint;

export const revokeSessionEndpoint = {
  method: 'DELETE',
  path: '/auth/sessions/:sessionId',
  access: 'member',
  summary: "Revoke one of the member's sessions",
  params: v.object({ sessionId: uuidSchema }),
  response: emptyResponseSchema,
} satisfies Endpoint;
