import { randomUUID } from 'node:crypto';
import { languageSchema, type Language } from '@tandem/core';
import * as v from 'valibot';
import type { DatabaseTransaction } from '../db/Database';
import { enqueueJob, type Job } from '../jobs/Job';
import { emailContentSchema, type TranslatedEmailContent } from './EmailContent';
import { renderEmail } from './renderEmail';

const payloadSchema = v.object({
  id: v.string(),
  to: v.string(),
  language: languageSchema,
  content: emailContentSchema,
  expiresAt: v.optional(v.string()),
});

export const sendEmailJob: Job<v.InferOutput<typeof payloadSchema>> = {
  name: 'sendEmail',
  payloadSchema,
  async run({ mailer, clock, config, logger }, { id, to, language, content, expiresAt }) {
    if (expiresAt !== undefined && new Date(expiresAt) <= clock.now()) {
      logger.warn({ emailId: id }, 'email expired before delivery');
      return;
    }
    await mailer.send({ id, to, ...renderEmail(content, language, config.insurer) });
  },
};

/** After `expiresAt` an undelivered email is deleted instead of retried, so the queue does not retain its code. */
export function enqueueEmail(
  transaction: DatabaseTransaction,
  { email, language }: { email: string; language: Language },
  content: TranslatedEmailContent,
  expiresAt?: Date,
): Promise<void> {
  return enqueueJob(transaction, sendEmailJob, {
    id: randomUUID(),
    to: email,
    language,
    content: content[language],
    expiresAt: expiresAt?.toISOString(),
  });
}
