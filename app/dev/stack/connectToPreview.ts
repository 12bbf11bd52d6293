import { createDevApi, type DevApi } from '../api/createDevApi';
import { CommandError } from './CommandError';
import { buildPreviewBundle } from './startTemporaryStack';

/** Brings a running preview's bundle up to date, and returns a client for the API that the preview uses. */
export async function connectToPreview(previewUrl: string): Promise<DevApi> {
  const script = await fetch(`${previewUrl}/apiUrl.js`).then(
    (response) => response.text(),
    () => '',
  );
  const apiUrl = /^window\.apiUrl = '(.+)';$/.exec(script)?.[1];
  if (apiUrl === undefined) {
    throw new CommandError(`No preview answers at ${previewUrl}. Start one with: npm run screenshots -- --serve`);
  }
  await buildPreviewBundle(previewUrl);
  return createDevApi(apiUrl);
}
