import type { Logger } from 'pino';
import * as v from 'valibot';
import { createLogger } from '../logging/createLogger';
import { describeError } from '../logging/describeError';
import { readSettingsOrExit, settingsSchema } from '../settings';
import { connectDatabase, type Database } from './Database';

/** Runs a command-line program against `DATABASE_URL`. A failure prints one line and sets the exit code to 1. */
export async function runDatabaseCommand(
  command: (database: Database, logger: Logger) => Promise<void>,
): Promise<void> {
  const { DATABASE_URL } = readSettingsOrExit(v.pick(settingsSchema, ['DATABASE_URL']));
  const logger = createLogger('error', process.stderr);
  const database = connectDatabase(DATABASE_URL, logger);
  try {
    await command(database, logger);
  } catch (error) {
    console.error(describeError(error));
    process.exitCode = 1;
  } finally {
    await database.close();
  }
}
