function describeError(error: unknown): unknown {
  if (error instanceof Error && 'code' in error && error.code === 'EADDRINUSE' && 'port' in error) {
    return `Port ${String(error.port)} is in use. Stop the program that holds it, or set PORT to another port.`;
  }
  return error instanceof PrerequisiteError ? error.message : error;
}

/** A missing prerequisite. Its message is one line that says what to do. */
export class PrerequisiteError extends Error {}

/** Prints one line for a failure that the developer can fix, and the stack trace for any other. */
export function exitWithError(error: unknown): never {
  console.error(describeError(error));
  process.exit(1);
}
