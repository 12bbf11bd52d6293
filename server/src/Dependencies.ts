import type { BankAccount, Clock } from '@tandem/core';
import type { Logger } from 'pino';
import type { Database, DatabaseTransaction } from './db/Database';
import type { Mailer } from './email/Mailer';
import type { PaymentGateway } from './payments/PaymentGateway';
import type { EncryptionKeys } from './security/fieldEncryption';
import type { HashCost } from './security/passwordHashes';
import type { FileStore } from './storage/FileStore';

export interface Limits {
  /** Per client address, on each instance. */
  requestsPerMinute: number;
  /** Sign-up, sign-in and password reset requests per client address, across instances. */
  authRequestsPer10Minutes: number;
  /** Per member, over the last 24 hours. */
  uploadsPerDay: number;
  uploadBytesPerDay: number;
}

/** How the insurer's bank identifies it in a CPA Standard 005 file. */
export interface BankOriginator {
  id: string;
  shortName: string;
  longName: string;
  dataCentre: string;
  /** Receives the returned items. */
  returnAccount: BankAccount;
}

export interface Config {
  insurer: { name: string; phone: string };
  /** Receives account deletion requests from members who do not have the app. */
  privacyEmail: string;
  bankOriginator: BankOriginator;
  accessTokenLifetimeMinutes: number;
  /** For passwords and emailed codes. */
  hashCost: HashCost;
  mandateNoticeDays: number;
  encryptionKeys: EncryptionKeys;
  /** Verifies payment events, in the Standard Webhooks form `whsec_<base64>`. */
  paymentEventSecret: string;
  /** The addresses or CIDR ranges whose X-Forwarded-For header names the client. */
  trustedProxies: string[];
  limits: Limits;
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
