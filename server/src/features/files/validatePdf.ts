import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';
import { ApiError } from '../../http/ApiError';
import { runExclusively } from './runExclusively';

const PARSER_PATH = fileURLToPath(new URL('./parsePdfProcess.js', import.meta.url));
const PARSER_TIMEOUT_MS = 30_000;

/** A 2 MB PDF can inflate to gigabytes and PDF.js has no limit, so it runs in a process that can be ended. */
async function parseInChildProcess(content: Buffer): Promise<string> {
  const child = spawn(process.execPath, [PARSER_PATH], {
    env: {},
    stdio: ['pipe', 'pipe', 'ignore'],
    timeout: PARSER_TIMEOUT_MS,
    killSignal: 'SIGKILL',
  });
  // A child that ends early breaks the pipe; its exit status tells why.
  child.stdin.on('error', () => undefined).end(content);
  const [result] = await Promise.all([text(child.stdout), once(child, 'close')]);
  if (child.signalCode === 'SIGKILL') {
    return 'limitExceeded';
  }
  if (child.exitCode !== 0) {
    throw new Error(`PDF parser ended with ${String(child.exitCode ?? child.signalCode)}`);
  }
  return result;
}

export async function validatePdf(content: Buffer): Promise<void> {
  // PDF.js opens what is left of a truncated file.
  if (!content.includes('%%EOF')) {
    throw new ApiError('file_corrupt', 'PDF has no end-of-file marker');
  }
  const result = await runExclusively(() => parseInChildProcess(content));
  if (result === 'PasswordException') {
    throw new ApiError('file_password_protected', 'PDF needs a password');
  }
  if (result !== 'valid') {
    throw new ApiError('file_corrupt', `PDF does not parse (${result})`);
  }
}
