import { execFile } from 'node:child_process';
import { cp, mkdtemp } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

const REPOSITORY_DIRECTORY = fileURLToPath(new URL('../../..', import.meta.url));

/** What docs/deployment.md tells an operator to copy. */
const RELEASE_PATHS = [
  'package.json',
  'package-lock.json',
  'app/package.json',
  'core/package.json',
  'server/package.json',
  'server/dist',
  'server/assets',
];

export type Settings = Record<string, string>;

async function runNpm(directory: string, args: string[], env: NodeJS.ProcessEnv): Promise<string> {
  const { stdout } = await promisify(execFile)('npm', args, { cwd: directory, env });
  return stdout.trim();
}

/** The production build and its production dependencies, in a directory that has no source file. */
export class Release {
  private constructor(readonly directory: string) {}

  static async install(): Promise<Release> {
    await runNpm(REPOSITORY_DIRECTORY, ['run', 'build'], process.env);
    const directory = await mkdtemp(path.join(tmpdir(), 'tandem-release-'));
    for (const releasePath of RELEASE_PATHS) {
      await cp(path.join(REPOSITORY_DIRECTORY, releasePath), path.join(directory, releasePath), { recursive: true });
    }
    await runNpm(directory, ['ci', '--omit=dev', '--workspace=server', '--prefer-offline', '--no-audit'], process.env);
    return new Release(directory);
  }

  /** Runs an npm script with no other settings than `settings`. Returns its output, or rejects with `stderr`. */
  runScript(settings: Settings, script: string, ...args: string[]): Promise<string> {
    const { PATH, HOME } = process.env;
    return runNpm(this.directory, ['run', '--silent', script, '--', ...args], { PATH, HOME, ...settings });
  }
}
