import { hashSha256 } from './hashSha256';

/** Identifies a repeated request. `request` must be valibot's output, whose keys are in the schema's order. */
export function hashRequest(request: object): Buffer {
  return hashSha256(JSON.stringify(request));
}
