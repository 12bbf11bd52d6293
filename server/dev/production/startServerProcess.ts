import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

export const PAYMENT_EVENT_SECRET = `whsec_${Buffer.alloc(32, 'process').toString('base64')}`;

export interface ServerLocations {
  /** From `createServerBuild`. */
  mainPath: string;
  databaseUrl: string;
  smtpUrl: string;
  fileDirectory: string;
}

export interface ServerProcess {
  url: string;
  processId: number | undefined;
  hasExited(): boolean;
  getErrorOutput(): string;
  /** Sends SIGKILL, so the server finishes nothing. */
  kill(): Promise<void>;
}

function buildEnvironment({ databaseUrl, smtpUrl, fileDirectory }: ServerLocations): NodeJS.ProcessEnv {
  return {
    DATABASE_URL: databaseUrl,
    SMTP_URL: smtpUrl,
    FILE_DIRECTORY: fileDirectory,
    EMAIL_FROM: 'tandem@example.com',
    ENCRYPTION_KEYS: `process:${Buffer.alloc(32, 'process').toString('base64')}`,
    PAYMENT_EVENT_SECRET,
    INSURER_NAME: 'Tandem Life',
    INSURER_PHONE: '1-800-555-0142',
    PRIVACY_EMAIL: 'privacy@example.com',
    BANK_ORIGINATOR_ID: '0000001234',
    BANK_ORIGINATOR_SHORT_NAME: 'Tandem',
    BANK_DATA_CENTRE: '81510',
    BANK_RETURN_INSTITUTION: '815',
    BANK_RETURN_TRANSIT: '00001',
    BANK_RETURN_ACCOUNT: '1000001',
    PORT: '0',
    MANDATE_NOTICE_DAYS: '0',
    // Every request comes from one address.
    REQUESTS_PER_MINUTE: '1000000',
    AUTH_REQUESTS_PER_10_MINUTES: '1000000',
  };
}

/** Runs the production build on a free port of 127.0.0.1. The database must be migrated. */
export async function startServerProcess(locations: ServerLocations): Promise<ServerProcess> {
  const child = spawn(process.execPath, [locations.mainPath], {
    env: buildEnvironment(locations),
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
