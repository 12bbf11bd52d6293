/** Lists the messages of `error` and its causes. A connection to a host with several addresses fails once for each. */
export function describeError(error: unknown): string {
  if (error instanceof AggregateError) {
    return error.errors.map(describeError).join(', ');
  }
  if (error instanceof Error) {
    return error.cause === undefined ? error.message : `${error.message}: ${describeError(error.cause)}`;
  }
  return String(error);
}
