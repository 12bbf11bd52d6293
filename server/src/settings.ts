import { emailSchema, nameSchema } from '@tandem/core';
import * as v from 'valibot';
import { encryptionKeysSchema } from './security/fieldEncryption';

function createIntegerSchema(minimum: number, maximum: number): v.GenericSchema<string, number> {
  return v.pipe(v.string(), v.digits(), v.transform(Number), v.minValue(minimum), v.maxValue(maximum));
}

export const settingsSchema = v.object({
  DATABASE_URL: v.pipe(v.string(), v.regex(/^postgres(ql)?:\/\//)),
  SMTP_URL: v.pipe(v.string(), v.regex(/^smtps?:\/\//)),
  EMAIL_FROM: emailSchema,
  FILE_DIRECTORY: v.pipe(v.string(), v.nonEmpty()),
  ENCRYPTION_KEYS: encryptionKeysSchema,
  // At least 24 bytes.
  PAYMENT_EVENT_SECRET: v.pipe(
    v.string(),
    v.regex(/^whsec_([A-Za-z\d+/]{4}){8,}([A-Za-z\d+/]{2}==|[A-Za-z\d+/]{3}=)?$/),
  ),
  INSURER_NAME: nameSchema,
  INSURER_PHONE: nameSchema,
  HOST: v.optional(v.string(), '127.0.0.1'),
  PORT: v.optional(createIntegerSchema(0, 65_535), '3000'),
  LOG_LEVEL: v.optional(v.picklist(['debug', 'info', 'warn', 'error']), 'info'),
  ACCESS_TOKEN_LIFETIME_MINUTES: v.optional(createIntegerSchema(1, 60), '15'),
  MANDATE_NOTICE_DAYS: v.optional(createIntegerSchema(0, 30), '10'),
});

/** Reads the environment, or ends the process with one line that names the invalid variables but not their values. */
export function readSettingsOrExit<Schema extends v.GenericSchema>(schema: Schema): v.InferOutput<Schema> {
  const result = v.safeParse(schema, process.env, { abortPipeEarly: true });
  if (!result.success) {
    const names = result.issues.map((issue) => v.getDotPath(issue));
    console.error(`Missing or invalid environment variables: ${names.join(', ')}`);
    process.exit(1);
  }
  return result.output;
}
