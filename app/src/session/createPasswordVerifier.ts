import * as v from 'valibot';
import type { Device } from '../device/Device';

const VERIFIER_ITEM = 'passwordVerifier';
const MAX_OFFLINE_ATTEMPT_COUNT = 5;

const verifierSchema = v.object({ salt: v.string(), key: v.string(), attemptCount: v.number() });

type Verifier = v.InferOutput<typeof verifierSchema>;

/** `unavailable`: there is no verifier, or its attempts are exhausted. */
type VerifierResult = 'match' | 'mismatch' | 'unavailable';

/** A salted slow hash of the password in the keychain, which unlocks the app when the server does not respond. */
export interface PasswordVerifier {
  /** Call it for each password that the server accepts. */
  save(password: string): Promise<void>;
  /** Counts no attempt, so call it only with a password that the server has accepted or refused. */
  compare(password: string): Promise<VerifierResult>;
  attempt(password: string): Promise<VerifierResult>;
  delete(): Promise<void>;
}

export function createPasswordVerifier(device: Device): PasswordVerifier {
  async function readVerifier(): Promise<Verifier | undefined> {
    const json = await device.keychain.get(VERIFIER_ITEM);
    const result = v.safeParse(v.pipe(v.string(), v.parseJson(), verifierSchema), json);
    return result.success ? result.output : undefined;
  }

  function writeVerifier(verifier: Verifier): Promise<void> {
    return device.keychain.set(VERIFIER_ITEM, JSON.stringify(verifier));
  }

  // The server normalizes a password in the same way.
  function deriveKey(password: string, salt: string): Promise<string> {
    return device.derivePasswordKey(password.normalize('NFKC'), salt);
  }

  async function compare(password: string): Promise<VerifierResult> {
    const verifier = await readVerifier();
    if (!verifier) {
      return 'unavailable';
    }
    return (await deriveKey(password, verifier.salt)) === verifier.key ? 'match' : 'mismatch';
  }

  return {
    compare,
    async save(password) {
      const salt = device.createUuid();
      await writeVerifier({ salt, key: await deriveKey(password, salt), attemptCount: 0 });
    },
    async attempt(password) {
      const verifier = await readVerifier();
      if (!verifier || verifier.attemptCount >= MAX_OFFLINE_ATTEMPT_COUNT) {
        return 'unavailable';
      }
      // Counted before the comparison, so that ending the app gains no attempt.
      await writeVerifier({ ...verifier, attemptCount: verifier.attemptCount + 1 });
      const result = await compare(password);
      if (result === 'match') {
        await writeVerifier({ ...verifier, attemptCount: 0 });
      }
      return result;
    },
    delete: () => device.keychain.delete(VERIFIER_ITEM),
  };
}
