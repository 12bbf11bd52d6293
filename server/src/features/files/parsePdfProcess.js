// The entry point of a child process. It reads a PDF from standard input, and prints `valid` or the name of an error.
// It is JavaScript so that Node runs it without a loader, from the source and from the build.
import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import { isMainThread, Worker } from 'node:worker_threads';

const MAX_RSS_BYTES = 192 * 1024 * 1024;
const MONITOR_INTERVAL_MS = 5;

function exitAboveMemoryLimit() {
  if (process.memoryUsage.rss() > MAX_RSS_BYTES) {
    process.kill(process.pid, 'SIGKILL');
  }
}

async function parsePdf() {
  // Parsing is synchronous, so only another thread can watch the memory meanwhile.
  const monitorStart = once(new Worker(new URL(import.meta.url)), 'online');
  const { getDocumentProxy, getResolvedPDFJS } = await import('unpdf');
  // Loaded outside the try block, so that a failure to load is not reported as a corrupt file.
  const [content] = await Promise.all([buffer(process.stdin), getResolvedPDFJS(), monitorStart]);
  try {
    const document = await getDocumentProxy(new Uint8Array(content), { verbosity: 0 });
    await document.getPage(1);
    return 'valid';
  } catch (error) {
    return error.name;
  }
}

if (isMainThread) {
  process.stdout.write(await parsePdf(), () => process.exit());
} else {
  setInterval(exitAboveMemoryLimit, MONITOR_INTERVAL_MS);
}
