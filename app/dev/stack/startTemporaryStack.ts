import * as v from 'valibot';
import { CommandError } from './CommandError';
import { startApiServer } from './startApiServer';
import { startPreviewServer, type PreviewServer } from './startPreviewServer';

/** Builds the bundle ahead of the first page load, so that a syntax error stops a run at once. */
export async function buildPreviewBundle(previewUrl: string): Promise<void> {
  const response = await fetch(`${previewUrl}/dev/preview/index.bundle?platform=web`);
  const body = await response.text();
  if (!response.ok) {
    const { message } = v.parse(v.object({ message: v.string() }), JSON.parse(body));
    throw new CommandError(`Metro cannot bundle the app: ${message}`);
  }
}

/** Starts the API and the preview on free ports, with a new database that `stop` deletes. */
export async function startTemporaryStack({ hasDemoData }: { hasDemoData: boolean }): Promise<PreviewServer> {
  const apiServer = startApiServer(['dev/temporaryServer.ts', ...(hasDemoData ? ['--demo'] : [])]);
  const previewServer = await startPreviewServer(0, apiServer.url);

  async function stop(): Promise<void> {
    await Promise.all([apiServer.stop(), previewServer.stop()]);
  }

  try {
    await Promise.all([buildPreviewBundle(previewServer.url), apiServer.url]);
  } catch (error) {
    await stop();
    throw error;
  }
  return { url: previewServer.url, stop };
}
