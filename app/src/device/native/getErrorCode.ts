/** Reads the `code` of a native module's rejection, which on iOS is not always an `Error`. */
export function getErrorCode(error: unknown): unknown {
  return typeof error === 'object' && error !== null && 'code' in error ? error.code : undefined;
}
