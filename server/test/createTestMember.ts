import { randomUUID } from 'node:crypto';
import type { SignedInMember, SignUpDetails } from '../dev/LocalApi';
import type { TestServer } from './createTestServer';

export function buildSignUpDetails(overrides: Partial<SignUpDetails> = {}): SignUpDetails {
  return { email: `${randomUUID()}@example.com`, password: 'maple syrup on snow', language: 'en', ...overrides };
}

/** Signs up a new member, who has no plan. */
export function createTestMember(server: TestServer, overrides: Partial<SignUpDetails> = {}): Promise<SignedInMember> {
  return server.signUp(buildSignUpDetails(overrides));
}
