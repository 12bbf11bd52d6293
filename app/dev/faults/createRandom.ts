import { createHash } from 'node:crypto';

export interface Random {
  /** From `minimum` to `maximum`, inclusive. */
  getInteger(minimum: number, maximum: number): number;
  isBelowPct(pct: number): boolean;
}

/** The same `seed` gives the same sequence. */
export function createRandom(seed: string): Random {
  let drawCount = 0;

  function getInteger(minimum: number, maximum: number): number {
    drawCount += 1;
    const value = createHash('sha256').update(`${seed}/${drawCount}`).digest().readUInt32BE();
    return minimum + (value % (maximum - minimum + 1));
  }

  return { getInteger, isBelowPct: (pct) => getInteger(0, 99) < pct };
}
