import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { buildServerEnvironment, type ServerResources } from './buildServerEnvironment';

export interface ServerProcess {
  url: string;
  processId: number | undefined;
  hasExited(): boolean;
  getErrorOutput(): string;
  /** Sends SIGKILL, so the server finishes nothing. */
  kill(): Promise<void>;
}

/** Runs the build at `mainPath` on a free port of 127.0.0.1. The database must be migrated. */
export async function startServerProcess(mainPath: string, resources: ServerResources): Promise<ServerProcess> {
  const child = spawn(process.execPath, [mainPath], {
    env: { ...buildServerEnvironment(resources), PORT: '0', MANDATE_NOTICE_DAYS: '0' },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  let errorOutput = '';
  child.stderr.setEncoding('utf8').on('data', (text: string) => (errorOutput += text));
  const sendKillSignal = (): void => void child.kill('SIGKILL');
  process.once('exit', sendKillSignal);
  const exit = once(child, 'exit').finally(() => process.off('exit', sendKillSignal));

  const url = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      const listeningUrl = /Server listening at (http:[^"]+)/.exec(line)?.[1];
      if (listeningUrl !== undefined) {
        resolve(listeningUrl);
      }
    });
    child.once('close', () => reject(new Error(`server exited before it listened: ${errorOutput}`)));
  });

  return {
    url,
    processId: child.pid,
    hasExited: () => child.exitCode !== null || child.signalCode !== null,
    getErrorOutput: () => errorOutput,
    async kill() {
      sendKillSignal();
      await exit;
    },
  };
}
