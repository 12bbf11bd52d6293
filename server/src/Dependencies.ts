import type { Clock } from '@tandem/core';
import type { Logger } from 'pino';
import type { Database, DatabaseTransaction } from './db/Database';
import type { Mailer } from './email/Mailer';
import type { PaymentGateway } from './payments/PaymentGateway';
import type { EncryptionKeys } from './security/fieldEncryption';
import type { FileStore } from './storage/FileStore';

export interface Config {
  insurer: { name: string; phone: string };
  accessTokenLifetimeMinutes: number;
  mandateNoticeDays: number;
  encryptionKeys: EncryptionKeys;
  /** Verifies payment events, in the Standard Webhooks form `whsec_<base64>`. */
  paymentEventSecret: string;
}

/** Everything that differs between production, development and tests. An entry point supplies it. */
export interface Dependencies {
  database: Database;
  mailer: Mailer;
  fileStore: FileStore;
  /** A gateway that records in the database uses `transaction`, so a payment commits with its contribution. */
  createPaymentGateway: (transaction: DatabaseTransaction) => PaymentGateway;
  clock: Clock;
  logger: Logger;
  config: Config;
}
