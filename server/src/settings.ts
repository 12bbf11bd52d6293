import { isIP, isIPv4 } from 'node:net';
import path from 'node:path';
import { bankAccountSchema, createTextSchema, emailSchema, nameSchema } from '@tandem/core';
import * as v from 'valibot';
import type { Config } from './Dependencies';
import { encryptionKeysSchema } from './security/fieldEncryption';
import { PRODUCTION_HASH_COST } from './security/passwordHashes';

function createIntegerSchema(minimum: number, maximum: number): v.GenericSchema<string, number> {
  return v.pipe(v.string(), v.digits(), v.transform(Number), v.minValue(minimum), v.maxValue(maximum));
}

function isAddressOrRange(text: string): boolean {
  const [, address = '', prefixLength = '1'] = /^([^/]+)(?:\/(\d+))?$/.exec(text) ?? [];
  const maxPrefixLength = isIPv4(address) ? 32 : 128;
  return isIP(address) !== 0 && Number(prefixLength) >= 1 && Number(prefixLength) <= maxPrefixLength;
}

const addressListSchema = v.pipe(
  v.string(),
  v.transform((text) => text.split(/[\s,]+/).filter((item) => item !== '')),
  v.everyItem(isAddressOrRange),
);

const limitSchema = createIntegerSchema(1, 1_000_000_000);

export const settingsSchema = v.object({
  DATABASE_URL: v.pipe(v.string(), v.regex(/^postgres(ql)?:\/\//)),
  SMTP_URL: v.pipe(v.string(), v.regex(/^smtps?:\/\//)),
  EMAIL_FROM: emailSchema,
  FILE_DIRECTORY: v.pipe(
    v.string(),
    v.check((directory) => path.isAbsolute(directory)),
  ),
  ENCRYPTION_KEYS: encryptionKeysSchema,
  // At least 24 bytes.
  PAYMENT_EVENT_SECRET: v.pipe(
    v.string(),
    v.regex(/^whsec_([A-Za-z\d+/]{4}){8,}([A-Za-z\d+/]{2}==|[A-Za-z\d+/]{3}=)?$/),
  ),
  INSURER_NAME: nameSchema,
  INSURER_PHONE: nameSchema,
  PRIVACY_EMAIL: emailSchema,
  BANK_ORIGINATOR_ID: v.pipe(v.string(), v.regex(/^[A-Z\d]{10}$/)),
  BANK_ORIGINATOR_SHORT_NAME: createTextSchema(15),
  BANK_DATA_CENTRE: v.pipe(v.string(), v.regex(/^\d{5}$/)),
  BANK_RETURN_INSTITUTION: bankAccountSchema.entries.institution,
  BANK_RETURN_TRANSIT: bankAccountSchema.entries.transit,
  BANK_RETURN_ACCOUNT: bankAccountSchema.entries.accountNumber,
  HOST: v.optional(v.string(), '127.0.0.1'),
  PORT: v.optional(createIntegerSchema(0, 65_535), '3000'),
  LOG_LEVEL: v.optional(v.picklist(['debug', 'info', 'warn', 'error']), 'info'),
  ACCESS_TOKEN_LIFETIME_MINUTES: v.optional(createIntegerSchema(1, 60), '15'),
  MANDATE_NOTICE_DAYS: v.optional(createIntegerSchema(0, 30), '10'),
  TRUSTED_PROXIES: v.optional(addressListSchema, ''),
  REQUESTS_PER_MINUTE: v.optional(limitSchema, '3000'),
  AUTH_REQUESTS_PER_10_MINUTES: v.optional(limitSchema, '300'),
  UPLOADS_PER_DAY: v.optional(limitSchema, '200'),
  UPLOAD_MEGABYTES_PER_DAY: v.optional(limitSchema, '250'),
});

export function buildConfig(settings: v.InferOutput<typeof settingsSchema>): Config {
  return {
    insurer: { name: settings.INSURER_NAME, phone: settings.INSURER_PHONE },
    privacyEmail: settings.PRIVACY_EMAIL,
    bankOriginator: {
      id: settings.BANK_ORIGINATOR_ID,
      shortName: settings.BANK_ORIGINATOR_SHORT_NAME,
      longName: settings.INSURER_NAME,
      dataCentre: settings.BANK_DATA_CENTRE,
      returnAccount: {
        institution: settings.BANK_RETURN_INSTITUTION,
        transit: settings.BANK_RETURN_TRANSIT,
        accountNumber: settings.BANK_RETURN_ACCOUNT,
      },
    },
    accessTokenLifetimeMinutes: settings.ACCESS_TOKEN_LIFETIME_MINUTES,
    hashCost: PRODUCTION_HASH_COST,
    mandateNoticeDays: settings.MANDATE_NOTICE_DAYS,
    encryptionKeys: settings.ENCRYPTION_KEYS,
    paymentEventSecret: settings.PAYMENT_EVENT_SECRET,
    trustedProxies: settings.TRUSTED_PROXIES,
    limits: {
      requestsPerMinute: settings.REQUESTS_PER_MINUTE,
      authRequestsPer10Minutes: settings.AUTH_REQUESTS_PER_10_MINUTES,
      uploadsPerDay: settings.UPLOADS_PER_DAY,
      uploadBytesPerDay: settings.UPLOAD_MEGABYTES_PER_DAY * 1024 * 1024,
    },
  };
}

/** Reads the environment, or ends the process with one line that names the invalid variables but not their values. */
export function readSettingsOrExit<Schema extends v.GenericSchema>(schema: Schema): v.InferOutput<Schema> {
  const result = v.safeParse(schema, process.env, { abortPipeEarly: true });
  if (!result.success) {
    const names = new Set(result.issues.map((issue) => issue.path?.[0].key));
    console.error(`Missing or invalid environment variables: ${[...names].join(', ')}`);
    process.exit(1);
  }
  return result.output;
}
