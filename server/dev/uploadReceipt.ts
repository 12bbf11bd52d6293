import { randomUUID } from 'node:crypto';
import { buildReceiptKey } from '@tandem/core';
import type { SignedInMember } from './LocalApi';

/** Uploads `content` under a new key, and returns the key. */
export async function uploadReceipt(member: SignedInMember, content: Buffer): Promise<string> {
  const storageKey = buildReceiptKey(member.memberId, randomUUID());
  const { status, body } = await member.client.upload(storageKey, content);
  if (status !== 200) {
    throw new Error(`upload returned ${status}: ${JSON.stringify(body)}`);
  }
  return storageKey;
}
