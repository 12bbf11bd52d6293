import { createRequire } from 'node:module';

/** The package's own name resolves from src/ and from the production build alike. */
export function resolveFontPath(fileName: string): string {
  return createRequire(import.meta.url).resolve(`@tandem/server/assets/fonts/${fileName}`);
}
