import { randomInt } from 'node:crypto';
import type { Language } from '@tandem/core';
import { DateTime } from 'luxon';
import type { DatabaseTransaction } from '../../db/Database';
import type { Config } from '../../Dependencies';
import { enqueueEmail } from '../../email/sendEmailJob';
import { recordAttempt, type AttemptLimit } from '../../security/attemptLimits';
import { generateToken } from '../../security/generateToken';
import { hashPassword } from '../../security/passwordHashes';
import { buildCodeEmail, CODE_LIFETIME_MINUTES, type VerificationPurpose } from './verificationEmails';

/** Each code allows five guesses, so the daily limit is what bounds guessing over months. */
const CODE_EMAIL_LIMITS: AttemptLimit[] = [
  { name: 'codeEmail', maxAttemptCount: 5, windowMinutes: 60, lockMinutes: 60, errorCode: 'too_many_attempts' },
  {
    name: 'dailyCodeEmail',
    maxAttemptCount: 10,
    windowMinutes: 1440,
    lockMinutes: 720,
    errorCode: 'too_many_attempts',
  },
];

export interface CodeRecipient {
  purpose: VerificationPurpose;
  email: string;
  language: Language;
  /** A decoy responds like a real verification, but sends no code and accepts none. It hides whether `email` is known. */
  isDecoy: boolean;
}

export function getCodeExpiry(sentAt: Date): Date {
  return DateTime.fromJSDate(sentAt).plus({ minutes: CODE_LIFETIME_MINUTES }).toJSDate();
}

/** Emails a new code and returns its hash, which is argon2 because a fast hash of six digits is easy to reverse. */
export async function issueCode(
  transaction: DatabaseTransaction,
  { hashCost }: Config,
  recipient: CodeRecipient,
  now: Date,
): Promise<string> {
  for (const limit of CODE_EMAIL_LIMITS) {
    await recordAttempt(transaction, limit, `${recipient.purpose}:${recipient.email}`, now);
  }
  if (recipient.isDecoy) {
    return hashPassword(generateToken(), hashCost);
  }
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  await enqueueEmail(transaction, recipient, buildCodeEmail(recipient.purpose, code), getCodeExpiry(now));
  return hashPassword(code, hashCost);
}
