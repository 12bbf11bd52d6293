import { ApiError } from '../../http/ApiError';
import { hashSha256 } from '../../security/hashSha256';

const REFERENCE_LENGTH = 19;

/**
 * Derives an item's cross-reference number from what it pays, so that the same claim or transaction has the same
 * number after a restore. The id is hashed because a member chooses it, and could otherwise cause a collision.
 */
export function buildReference(subjectType: 'claim' | 'transaction', subjectId: string): string {
  const hash = BigInt(`0x${hashSha256(`${subjectType}/${subjectId}`).toString('hex')}`);
  return hash.toString(36).toUpperCase().slice(-REFERENCE_LENGTH);
}

/** Refuses the request unless `items` has every one of `references`, which came from its field `fieldName`. */
export function assertReferencesMatch(fieldName: string, references: string[], items: { reference: string }[]): void {
  const itemReferences = new Set(items.map(({ reference }) => reference));
  const unmatched = [...references.entries()].filter(([, reference]) => !itemReferences.has(reference));
  if (unmatched.length > 0) {
    throw new ApiError(
      'validation_failed',
      `no item matches ${unmatched.map(([, reference]) => reference).join(', ')}`,
      {
        fields: Object.fromEntries(unmatched.map(([index]) => [`${fieldName}.${index}`, 'invalid'])),
      },
    );
  }
}
