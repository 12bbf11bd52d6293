import {
  getHomeEndpoint,
  resendCodeEndpoint,
  signInEndpoint,
  signUpEndpoint,
  verifySignUpEndpoint,
} from '@tandem/core';
import { describe, expect, it } from 'vitest';
import { buildSignUpDetails, createTestMember } from '../../../test/createTestMember';
import { createTestServer } from '../../../test/createTestServer';

const server = await createTestServer();

const TERMS = { version: '2027-01', language: 'en', acceptedAt: '2026-06-15T15:00:00.000Z' } as const;

async function startSignUp(details = buildSignUpDetails()) {
  const verificationId = await server.startSignUp(details);
  return { verificationId, code: await server.getLatestCode(details.email) };
}

function verifyCode(body: { verificationId: string; code: string }) {
  return server.client.send(verifySignUpEndpoint, { body });
}

function getWrongCode(code: string) {
  return code === '000000' ? '000001' : '000000';
}

describe('POST /auth/signup', () => {
  it('creates a member without plans once the code is verified', async () => {
    const member = await createTestMember(server, { language: 'fr' });

    expect(await member.client.call(getHomeEndpoint, {})).toMatchObject({
      member: { email: member.email, language: 'fr', firstName: null, province: null },
      insurancePlans: [],
      savingsPlans: [],
    });
  });

  it("emails the code in the member's language", async () => {
    const details = buildSignUpDetails({ language: 'fr' });

    await server.startSignUp(details);

    expect(await server.listEmails(details.email)).toMatchObject([{ subject: 'Votre code de vérification Tandem' }]);
  });

  it.each([
    ['short', 'password_too_short'],
    ['Password1234!', 'password_too_common'],
    ['123456123456', 'password_too_common'],
    ['123456789012', 'password_too_common'],
    ['qwertyuiop12', 'password_too_common'],
  ])('refuses the password %s with %s', async (password, expectedCode) => {
    const body = { ...buildSignUpDetails({ password }), terms: TERMS };

    const response = await server.client.send(signUpEndpoint, { body });

    expect(response).toMatchObject({ status: 422, body: { fields: { password: expectedCode } } });
  });

  it.each(['2026-02-31T00:00:00.000Z', '0000-01-01T00:00:00.000Z'])('refuses the time %s', async (acceptedAt) => {
    const body = { ...buildSignUpDetails(), terms: { ...TERMS, acceptedAt } };

    const response = await server.client.send(signUpEndpoint, { body });

    expect(response).toMatchObject({ status: 422, body: { fields: { 'terms.acceptedAt': 'date_invalid' } } });
  });

  it('sends at most five codes an hour to one address', async () => {
    const details = buildSignUpDetails();

    await Promise.allSettled(Array.from({ length: 6 }, () => server.startSignUp(details)));

    expect(await server.listEmails(details.email)).toHaveLength(5);
  });
});

describe('POST /auth/signup with a registered email', () => {
  it('responds to a guessed code as it does for a new email', async () => {
    const { email } = await createTestMember(server);
    const verificationId = await server.startSignUp(buildSignUpDetails({ email }));

    const response = await verifyCode({ verificationId, code: '123456' });

    expect(response).toMatchObject({ status: 403, body: { code: 'code_incorrect' } });
  });

  it('responds to a resend as it does for a new email', async () => {
    const { email } = await createTestMember(server);
    const verificationId = await server.startSignUp(buildSignUpDetails({ email }));
    server.clock.advance({ seconds: 30 });

    const response = await server.client.send(resendCodeEndpoint, { body: { verificationId } });

    expect(response).toEqual({ status: 200, body: {} });
  });

  it('emails a notice instead of a code', async () => {
    const { email } = await createTestMember(server);

    await server.startSignUp(buildSignUpDetails({ email }));

    expect(await server.listEmails(email)).toMatchObject([
      { subject: 'You already have a Tandem account' },
      { subject: 'Your Tandem verification code' },
    ]);
  });
});

describe('POST /auth/verify', () => {
  it('refuses the correct code after five wrong ones', async () => {
    const { verificationId, code } = await startSignUp();
    await Promise.all(Array.from({ length: 5 }, () => verifyCode({ verificationId, code: getWrongCode(code) })));

    expect(await verifyCode({ verificationId, code })).toMatchObject({ body: { code: 'too_many_attempts' } });
  });

  it('accepts the correct code on the fifth attempt', async () => {
    const { verificationId, code } = await startSignUp();
    await Promise.all(Array.from({ length: 4 }, () => verifyCode({ verificationId, code: getWrongCode(code) })));

    expect(await verifyCode({ verificationId, code })).toMatchObject({ status: 200 });
  });

  it('refuses a code after 10 minutes', async () => {
    const submission = await startSignUp();

    server.clock.advance({ minutes: 10 });

    expect(await verifyCode(submission)).toMatchObject({ status: 403, body: { code: 'code_expired' } });
  });

  it('refuses a code on its second use', async () => {
    const submission = await startSignUp();
    await verifyCode(submission);

    expect(await verifyCode(submission)).toMatchObject({ status: 403, body: { code: 'code_expired' } });
  });

  it('keeps the password of the sign-up that caused the code', async () => {
    const details = buildSignUpDetails();
    const submission = await startSignUp(details);
    await server.startSignUp({ ...details, password: 'a substituted password' });

    await verifyCode(submission);

    expect(await server.client.send(signInEndpoint, { body: details })).toMatchObject({ status: 200 });
  });
});

describe('POST /auth/resend', () => {
  it('refuses within 30 seconds of the last code', async () => {
    const { verificationId } = await startSignUp();
    server.clock.advance({ seconds: 10 });

    const response = await server.client.send(resendCodeEndpoint, { body: { verificationId } });

    expect(response).toMatchObject({ status: 429, body: { code: 'resend_too_early', retryAfterSeconds: 20 } });
  });

  it('replaces an expired code with one that works', async () => {
    const details = buildSignUpDetails();
    const { verificationId } = await startSignUp(details);
    server.clock.advance({ minutes: 11 });

    await server.client.call(resendCodeEndpoint, { body: { verificationId } });

    const code = await server.getLatestCode(details.email);
    expect(await verifyCode({ verificationId, code })).toMatchObject({ status: 200 });
  });
});
