import * as v from 'valibot';
import { emailSchema, newPasswordSchema, passwordSchema, uuidSchema } from '../fields';
import { startedVerificationSchema, tokensSchema, verifySignUpEndpoint } from './auth';
import type { Endpoint } from './endpoint';

export const checkPasswordEndpoint = {
  method: 'POST',
  path: '/auth/password/check',
  access: 'public',
  summary: 'Check the password that unlocks the app, which presents no token while it is locked',
  body: v.object({ memberId: uuidSchema, password: passwordSchema }),
  response: v.object({ email: v.string() }),
} satisfies Endpoint;

export const changePasswordEndpoint = {
  method: 'PUT',
  path: '/auth/password',
  access: 'member',
  summary: "Change the password, revoke the other sessions and replace this session's tokens",
  body: v.object({ currentPassword: passwordSchema, newPassword: newPasswordSchema }),
  response: tokensSchema,
} satisfies Endpoint;

export const startPasswordResetEndpoint = {
  method: 'POST',
  path: '/auth/password/reset',
  access: 'public',
  summary: 'Start a password reset and email its verification code',
  body: v.object({ email: emailSchema, password: newPasswordSchema }),
  response: startedVerificationSchema,
} satisfies Endpoint;

export const verifyPasswordResetEndpoint = {
  method: 'POST',
  path: '/auth/password/reset/verify',
  access: 'public',
  summary: 'Complete a password reset with its code, revoke every session and open a new one',
  body: verifySignUpEndpoint.body,
  response: tokensSchema,
} satisfies Endpoint;
