import { randomUUID } from 'node:crypto';
import {
  acceptTermsEndpoint,
  buildFilePath,
  deleteAccountEndpoint,
  exportDataEndpoint,
  getClaimEndpoint,
  getHomeEndpoint,
  linkPlanEndpoint,
  refreshTokensEndpoint,
  saveLanguageEndpoint,
  signInEndpoint,
  startEmailChangeEndpoint,
  startPasswordResetEndpoint,
  verifyEmailChangeEndpoint,
  verifyPasswordResetEndpoint,
} from '@tandem/core';
import { deleteMemberEndpoint, findMemberEndpoint } from '@tandem/core/back-office';
import { describe, expect, it } from 'vitest';
import type { SignedInMember } from '../../../dev/LocalApi';
import { createInsuredMember } from '../../../test/createInsuredMember';
import { buildSignUpDetails, createTestMember } from '../../../test/createTestMember';
import { createTestServer } from '../../../test/createTestServer';
import { submitTestClaim } from '../../../test/testClaims';

const server = await createTestServer();

function buildProof({ password }: { password: string }) {
  return { reauthentication: { method: 'password', password } } as const;
}

describe('reauthenticated account requests', () => {
  it.each([startEmailChangeEndpoint, exportDataEndpoint, deleteAccountEndpoint])(
    '$path refuses a wrong password',
    async (endpoint) => {
      const { client } = await createTestMember(server);
      const body = { email: 'new@example.com', ...buildProof({ password: 'wrong' }) };

      expect(await client.send(endpoint, { body })).toMatchObject({
        status: 403,
        body: { code: 'password_incorrect' },
      });
    },
  );
});

describe('email change', () => {
  async function startEmailChange(member: SignedInMember, email = buildSignUpDetails().email) {
    const body = { email, ...buildProof(member) };
    return { email, ...(await member.client.call(startEmailChangeEndpoint, { body })) };
  }

  async function changeEmail(member: SignedInMember) {
    const { email, verificationId } = await startEmailChange(member);
    const code = await server.getLatestCode(email);
    await member.client.call(verifyEmailChangeEndpoint, { body: { verificationId, code } });
    return email;
  }

  it('signs in with the new email', async () => {
    const member = await createTestMember(server);

    const email = await changeEmail(member);

    const tokens = await server.client.call(signInEndpoint, { body: { email, password: member.password } });
    expect(tokens.memberId).toBe(member.memberId);
  });

  it('emails the previous address', async () => {
    const member = await createTestMember(server);

    await changeEmail(member);

    expect((await server.listEmails(member.email))[0]).toMatchObject({ subject: 'Your Tandem email was changed' });
  });

  it('responds as usual for a registered email, and sends it no code', async () => {
    const [member, otherMember] = [await createTestMember(server), await createTestMember(server)];

    await startEmailChange(member, otherMember.email);

    // The one email is the code of its own sign-up.
    expect(await server.listEmails(otherMember.email)).toHaveLength(1);
  });

  it('refuses the code from another member', async () => {
    const [member, otherMember] = [await createTestMember(server), await createTestMember(server)];
    const { email, verificationId } = await startEmailChange(member);
    const code = await server.getLatestCode(email);

    const response = await otherMember.client.send(verifyEmailChangeEndpoint, { body: { verificationId, code } });

    expect(response.body).toMatchObject({ code: 'code_expired' });
  });

  it('cancels a reset code that went to the previous address', async () => {
    const member = await createTestMember(server);
    const reset = await server.client.call(startPasswordResetEndpoint, {
      body: buildSignUpDetails({ email: member.email }),
    });
    const code = await server.getLatestCode(member.email);

    await changeEmail(member);

    const response = await server.client.send(verifyPasswordResetEndpoint, { body: { ...reset, code } });
    expect(response.body).toMatchObject({ code: 'code_expired' });
  });
});

describe('preferences', () => {
  it('sends emails in the saved language', async () => {
    const member = await createTestMember(server);
    await member.client.call(saveLanguageEndpoint, { body: { language: 'fr' } });

    await member.client.call(exportDataEndpoint, { body: buildProof(member) });

    const [email] = await server.listEmails(member.email);
    expect(email).toMatchObject({ subject: 'Vos données Tandem ont été exportées' });
  });

  it('keeps the latest accepted terms version', async () => {
    const { client } = await createTestMember(server);
    const acceptance = { language: 'en', acceptedAt: '2026-06-15T16:00:00.000Z' } as const;
    await client.call(acceptTermsEndpoint, { body: { ...acceptance, version: '2099-06' } });

    await client.call(acceptTermsEndpoint, { body: { ...acceptance, version: '2099-01' } });

    expect(await client.call(getHomeEndpoint, {})).toMatchObject({ member: { termsVersion: '2099-06' } });
  });
});

describe('export', () => {
  it("holds the member's records and nobody else's", async () => {
    await submitTestClaim(await createInsuredMember(server));
    const member = await createInsuredMember(server);
    const claim = await submitTestClaim(member);

    const { sections } = await member.client.call(exportDataEndpoint, { body: buildProof(member) });

    expect(sections).toMatchObject({
      members: [{ email: member.email }],
      plans: [{ id: member.planId }],
      claims: [{ id: claim.id, providerName: 'Clinique Rivière', amountCents: 9500, serviceDate: '2026-06-15' }],
    });
  });
});

describe('deletion', () => {
  async function createDeletedMember() {
    const member = await createInsuredMember(server);
    const claim = await submitTestClaim(member);
    await member.client.call(deleteAccountEndpoint, { body: buildProof(member) });
    return { ...member, claim };
  }

  it('revokes the access token', async () => {
    const { client } = await createDeletedMember();

    expect(await client.send(getHomeEndpoint, {})).toMatchObject({ status: 401 });
  });

  it('revokes the refresh token', async () => {
    const { refreshToken } = await createDeletedMember();

    expect(await server.client.send(refreshTokensEndpoint, { body: { refreshToken } })).toMatchObject({ status: 401 });
  });

  it('removes the login', async () => {
    const { email, password } = await createDeletedMember();

    const response = await server.client.send(signInEndpoint, { body: { email, password } });

    expect(response.body).toMatchObject({ code: 'credentials_invalid' });
  });

  it('emails a confirmation', async () => {
    const { email } = await createDeletedMember();

    expect((await server.listEmails(email))[0]).toMatchObject({ subject: 'Your Tandem account was deleted' });
  });

  it('shows the claims and receipts to a new login that links the plan', async () => {
    const { email, numbers, claim } = await createDeletedMember();
    await server.runJobs();
    const { client } = await createTestMember(server, { email });

    await client.call(linkPlanEndpoint, { body: numbers });

    const { attachments } = await client.call(getClaimEndpoint, { params: { claimId: claim.id } });
    const receipts = await Promise.all(attachments.map(({ storageKey }) => client.download(buildFilePath(storageKey))));
    expect(receipts).toMatchObject([{ statusCode: 200 }]);
  });
});

describe('a deletion request without the app', () => {
  it('finds the login by its email', async () => {
    const { email, memberId } = await createTestMember(server);

    expect(await server.backOffice.call(findMemberEndpoint, { query: { email } })).toMatchObject({
      member: { memberId },
    });
  });

  it('signs the member out once the back office deletes the login', async () => {
    const { memberId, client } = await createTestMember(server);

    await server.backOffice.call(deleteMemberEndpoint, { params: { memberId } });

    expect(await client.send(getHomeEndpoint, {})).toMatchObject({ status: 401 });
  });

  it('returns 404 for an unknown login', async () => {
    const response = await server.backOffice.send(deleteMemberEndpoint, { params: { memberId: randomUUID() } });

    expect(response.status).toBe(404);
  });

  it.each(['Delete your Tandem account', 'Supprimer votre compte Tandem', 'mailto:privacy@example.com'])(
    'is explained by a public page that contains "%s"',
    async (text) => {
      expect((await server.client.download('/account-deletion')).body).toContain(text);
    },
  );

  it("shows the insurer's name as text", async () => {
    const { client } = server.restart({ insurer: { name: '<b>x</b>', phone: '1-800-555-0142' } });

    expect((await client.download('/account-deletion')).body).toContain('&#60;b&#62;x');
  });
});
