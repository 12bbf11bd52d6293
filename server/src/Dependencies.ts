import type { Clock } from '@tandem/core';
import type { Logger } from 'pino';
import type { Database } from './db/Database';
import type { Mailer } from './email/Mailer';
import type { EncryptionKeys } from './security/fieldEncryption';
import type { FileStore } from './storage/FileStore';

export interface Config {
  insurer: { name: string; phone: string };
  accessTokenLifetimeMinutes: number;
  encryptionKeys: EncryptionKeys;
}

/** Everything that differs between production, development and tests. An entry point supplies it. */
export interface Dependencies {
  database: Database;
  mailer: Mailer;
  fileStore: FileStore;
  clock: Clock;
  logger: Logger;
  config: Config;
}
