import { expect, it } from 'vitest';
import { hashPassword, PRODUCTION_HASH_COST } from './passwordHashes';

it('hashes with argon2id, 19 MiB and 2 iterations in production', async () => {
  expect(await hashPassword('plum-lantern-river-42', PRODUCTION_HASH_COST)).toMatch(
    /^\$argon2id\$v=19\$m=19456,t=2,p=1\$/,
  );
});
