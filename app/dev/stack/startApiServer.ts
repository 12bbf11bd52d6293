import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { APP_DIRECTORY } from './loadPreviewMetroConfig';

const SERVER_DIRECTORY = path.resolve(APP_DIRECTORY, '../server');

/** The server process failed and has printed the reason. */
export class ServerExitError extends Error {}

export interface ApiServer {
  /** Resolves once the server listens. */
  url: Promise<string>;
  /** Resolves once the process has exited. */
  stop: () => Promise<void>;
}

/** Runs one of the server's development entry points, such as `dev/main.ts`, until `stop` or this process's exit. */
export function startApiServer(entryPointArguments: string[]): ApiServer {
  const child = spawn(process.execPath, ['--import', 'tsx', ...entryPointArguments], {
    cwd: SERVER_DIRECTORY,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');
  process.once('exit', () => child.kill());

  async function stop(): Promise<void> {
    child.kill();
    await exit;
  }

  const url = new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      const printedUrl = /http:\/\/\S+/.exec(line)?.[0];
      if (printedUrl !== undefined) {
        resolve(printedUrl);
      }
    });
    child.once('exit', (exitCode) => reject(new ServerExitError(`server exited with code ${String(exitCode)}`)));
  });
  // The server can fail before the caller awaits `url`, which must not count as an unhandled rejection.
  url.catch(() => undefined);
  return { url, stop };
}
