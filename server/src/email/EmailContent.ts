import type { Language } from '@tandem/core';
import * as v from 'valibot';

/** Plain text that `renderEmail` lays out. It must hold no health details and no full account number. */
export const emailContentSchema = v.object({
  subject: v.string(),
  paragraphs: v.array(v.string()),
  /** Shown in large type below the paragraphs. */
  code: v.optional(v.string()),
  /** Shown last, in small type. */
  note: v.optional(v.string()),
});

export type EmailContent = v.InferOutput<typeof emailContentSchema>;
export type TranslatedEmailContent = Record<Language, EmailContent>;
