import { spawn, type ChildProcess } from 'node:child_process';
import { vi } from 'vitest';
import type { Release, Settings } from './Release';

const LOG_TIMEOUT_MS = 30_000;

/** One process of the production server. */
export class Instance {
  /** Standard output and standard error. */
  log = '';
  private readonly process: ChildProcess;
  private readonly exitCode: Promise<number | null>;

  constructor(release: Release, settings: Settings) {
    const child = spawn(
      process.execPath,
      ['--enable-source-maps', '--max-old-space-size=1024', 'server/dist/main.js'],
      {
        cwd: release.directory,
        env: settings,
      },
    );
    for (const stream of [child.stdout, child.stderr]) {
      stream.setEncoding('utf8').on('data', (text: string) => (this.log += text));
    }
    this.process = child;
    this.exitCode = new Promise((resolve) => child.on('close', resolve));
  }

  /** Waits until the log matches `pattern`, and returns the matched text. */
  waitForLog(pattern: RegExp): Promise<string> {
    const findMatch = (): string => {
      const match = pattern.exec(this.log);
      if (!match) {
        throw new Error(`log does not match ${String(pattern)}:\n${this.log}`);
      }
      return match[0];
    };
    return vi.waitFor(findMatch, LOG_TIMEOUT_MS);
  }

  getUrl(): Promise<string> {
    return this.waitForLog(/(?<=Server listening at )http:[^"]+(?=")/);
  }

  /** Sends SIGTERM, and returns the exit code. */
  stop(): Promise<number | null> {
    this.process.kill('SIGTERM');
    return this.exitCode;
  }
}
