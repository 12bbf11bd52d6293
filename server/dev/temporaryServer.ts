// Starts the development server on a free port with a new database, and prints its URL as one line.
// SIGTERM or SIGINT deletes the database and the files. Usage: node --import tsx temporaryServer.ts [--demo]
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { dropDatabase, generateDatabaseUrl } from './databases';
import { exitWithError } from './exitWithError';
import { startDevServer } from './startDevServer';

async function serveUntilSignal(hasDemoData: boolean): Promise<void> {
  // The listeners stay registered, so that a repeated signal does not interrupt the clean-up.
  const stopSignal = new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
  const databaseUrl = generateDatabaseUrl();
  const fileDirectory = await mkdtemp(path.join(tmpdir(), 'tandem-files-'));
  try {
    const server = await startDevServer({ databaseUrl, fileDirectory, port: 0, hasDemoData });
    console.log(server.url);
    await stopSignal;
    await server.close();
  } finally {
    await rm(fileDirectory, { recursive: true, force: true });
    await dropDatabase(databaseUrl);
  }
}

const { values: options } = parseArgs({ options: { demo: { type: 'boolean', default: false } } });
await serveUntilSignal(options.demo).catch(exitWithError);
