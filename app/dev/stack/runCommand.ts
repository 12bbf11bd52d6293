import { CommandError } from './CommandError';
import { ServerExitError } from './startApiServer';

/** Runs a command's `main`. A failure ends the process, with a stack trace only when it is unexpected. */
export function runCommand(main: () => Promise<void>): void {
  // The default signal handlers skip the `exit` listeners that stop child processes.
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.once(signal, () => process.exit());
  }
  main().catch((error: unknown) => {
    if (!(error instanceof ServerExitError)) {
      console.error(error instanceof CommandError ? error.message : error);
    }
    process.exit(1);
  });
}
