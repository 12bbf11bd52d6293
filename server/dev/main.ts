import { rm } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import * as v from 'valibot';
import { readSettingsOrExit, settingsSchema } from '../src/settings';
import { DEV_DATABASE_URL, dropDatabase } from './databases';
import { exitWithError } from './exitWithError';
import { startDevServer } from './startDevServer';

const FILE_DIRECTORY = fileURLToPath(new URL('../.data/files', import.meta.url));

const { PORT } = readSettingsOrExit(v.pick(settingsSchema, ['PORT']));
const { values: options } = parseArgs({ options: { reset: { type: 'boolean' } } });

if (options.reset) {
  await dropDatabase(DEV_DATABASE_URL).catch(exitWithError);
  await rm(FILE_DIRECTORY, { recursive: true, force: true });
  console.log('Deleted the development database and its files. The next start recreates them.');
} else {
  const { url } = await startDevServer({
    databaseUrl: DEV_DATABASE_URL,
    fileDirectory: FILE_DIRECTORY,
    port: PORT,
    hasDemoData: true,
  }).catch(exitWithError);
  console.log(`API: ${url}`);
}
