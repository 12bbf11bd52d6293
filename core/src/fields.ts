import * as v from 'valibot';
import { isValidDate, isValidTimestamp } from './dates';
import { LANGUAGES, type Locale } from './language';
import { parseAmountCents } from './money';
import { PROVINCES } from './provinces';

export const MIN_PASSWORD_LENGTH = 12;
const MAX_PASSWORD_LENGTH = 256;
const MAX_EMAIL_LENGTH = 254;
export const MAX_NAME_LENGTH = 120;

export const uuidSchema = v.pipe(v.string(), v.uuid(), v.toLowerCase());
export const dateSchema = v.pipe(v.string('required'), v.check(isValidDate, 'date_invalid'));
export const timestampSchema = v.pipe(v.string(), v.isoTimestamp(), v.check(isValidTimestamp, 'date_invalid'));
export const centsSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(0));
export const languageSchema = v.picklist(LANGUAGES);
export const provinceSchema = v.picklist(PROVINCES, 'required');

/** One required line of text. Control characters and lone surrogates are refused: PostgreSQL cannot store them all. */
export function createTextSchema(maxLength: number): v.GenericSchema<string> {
  return v.pipe(
    v.string('required'),
    v.trim(),
    v.nonEmpty('required'),
    v.maxLength(maxLength, 'too_long'),
    v.check((text) => !/[\p{Cc}\p{Cs}]/u.test(text), 'invalid_characters'),
  );
}

export const nameSchema = createTextSchema(MAX_NAME_LENGTH);

/** An identifier as people type or paste it: spaces and hyphens are dropped and letters are upper-cased. */
export function createIdentifierSchema(pattern: RegExp, errorCode: string): v.GenericSchema<string> {
  return v.pipe(
    v.string('required'),
    v.transform((text) => text.replace(/[\s\u2010-\u2015-]/g, '').toUpperCase()),
    v.nonEmpty('required'),
    v.regex(pattern, errorCode),
  );
}

/** A form's amount field: typed text in, cents out. */
export function createAmountTextSchema(locale: Locale): v.GenericSchema<string, number> {
  return v.pipe(
    v.string(),
    v.trim(),
    v.nonEmpty('required'),
    v.transform((text) => parseAmountCents(text, locale)),
    v.number('amount_invalid'),
  );
}

export const emailSchema = v.pipe(
  v.string('required'),
  v.trim(),
  v.toLowerCase(),
  v.nonEmpty('required'),
  v.maxLength(MAX_EMAIL_LENGTH, 'too_long'),
  v.rfcEmail('email_invalid'),
  v.regex(/@.+\..+$/, 'email_invalid'),
);

export const passwordSchema = v.pipe(
  v.string('required'),
  v.nonEmpty('required'),
  v.maxLength(MAX_PASSWORD_LENGTH, 'too_long'),
);

export const newPasswordSchema = v.pipe(passwordSchema, v.minLength(MIN_PASSWORD_LENGTH, 'password_too_short'));

export const verificationCodeSchema = createIdentifierSchema(/^\d{6}$/, 'code_invalid');
