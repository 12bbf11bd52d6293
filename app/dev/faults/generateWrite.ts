import { createHash, randomBytes } from 'node:crypto';
import { buildReceiptKey } from '@tandem/core';
import sharp from 'sharp';
import type { FakeFile } from '../device/fakePhone';
import { createReceiptPdf } from '../device/sampleReceipts';
import type { FaultMember } from './createFaultMember';
import type { Random } from './createRandom';

const IMAGE_SIDE_PIXELS = 64;

/** A claim or a contribution that a member makes, and what the insurer or the bank will decide about it. */
export interface Write {
  kind: 'claim' | 'contribution';
  id: string;
  member: FaultMember;
  amountCents: number;
  receipts: (FakeFile & { storageKey: string })[];
  outcome: 'Paid' | 'Rejected' | 'Settled' | 'Failed';
}

/** PNG is lossless, so the stored image must have the same pixels although the server encodes it again. */
async function createNoiseImage(): Promise<FakeFile> {
  const raw = { width: IMAGE_SIDE_PIXELS, height: IMAGE_SIDE_PIXELS, channels: 3 } as const;
  const content = await sharp(randomBytes(raw.width * raw.height * raw.channels), { raw })
    .png()
    .toBuffer();
  return { mime: 'image/png', base64: content.toString('base64') };
}

/** Hashes an image's pixels, or a PDF's bytes. */
export async function hashReceipt(content: Buffer, mime: string): Promise<string> {
  const data = mime === 'image/png' ? await sharp(content).raw().toBuffer() : content;
  return createHash('sha256').update(data).digest('hex');
}

export async function generateWrite(member: FaultMember, random: Random): Promise<Write> {
  const fields = { id: crypto.randomUUID(), member, amountCents: random.getInteger(2500, 20_000) };
  const isSuccessful = random.isBelowPct(60);
  if (random.isBelowPct(40)) {
    return { ...fields, kind: 'contribution', receipts: [], outcome: isSuccessful ? 'Settled' : 'Failed' };
  }
  const receipts = await Promise.all(
    Array.from({ length: random.getInteger(1, 3) }, async () => ({
      ...(random.isBelowPct(10) ? createReceiptPdf() : await createNoiseImage()),
      storageKey: buildReceiptKey(member.tokens.memberId, crypto.randomUUID()),
    })),
  );
  return { ...fields, kind: 'claim', receipts, outcome: isSuccessful ? 'Paid' : 'Rejected' };
}
