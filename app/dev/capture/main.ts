import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { launchChromium } from '../browser/launchChromium';
import * as catalogue from '../catalogue';
import { connectToPreview } from '../stack/connectToPreview';
import { APP_DIRECTORY } from '../stack/loadPreviewMetroConfig';
import { runCommand } from '../stack/runCommand';
import { startTemporaryStack } from '../stack/startTemporaryStack';
import { captureEntry, type CaptureEnvironment } from './captureEntry';
import { selectShots, type Shot } from './selectShots';
import { PIXELS_PER_POINT } from './variants';
import { writeContactSheets } from './writeContactSheets';

const OUTPUT_DIRECTORY = path.resolve(APP_DIRECTORY, '../screenshots');

/** Returns the number of shots that failed. */
async function captureShots(shots: Shot[], environment: CaptureEnvironment): Promise<number> {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  const allImagePaths: string[] = [];
  let failureCount = 0;
  for (const { entry, variant } of shots) {
    const { imagePaths, problems } = await captureEntry(entry, variant, environment);
    console.log(`${problems.length === 0 ? 'ok  ' : 'FAIL'} ${entry.name}.${variant.name}`);
    new Set(problems).forEach((problem) => console.log(`     ${problem}`));
    allImagePaths.push(...imagePaths);
    failureCount += problems.length === 0 ? 0 : 1;
  }
  const sheetPaths = await writeContactSheets(allImagePaths, OUTPUT_DIRECTORY);
  console.log(`\n${failureCount} of ${shots.length} failed. Contact sheets:\n${sheetPaths.join('\n')}`);
  return failureCount;
}

runCommand(async () => {
  const { values: options, positionals: nameFilters } = parseArgs({
    allowPositionals: true,
    options: { variants: { type: 'string' }, url: { type: 'string' }, serve: { type: 'boolean' } },
  });
  if (options.serve) {
    const { url } = await startTemporaryStack({ hasDemoData: true });
    console.log(`Serving until Ctrl-C. Capture with: npm run screenshots -- --url ${url} [name filters]`);
    return;
  }

  const shots = selectShots(Object.values(catalogue).flat(), nameFilters, options.variants?.split(','));
  const browser = await launchChromium();
  const previewUrl = options.url ?? (await startTemporaryStack({ hasDemoData: true })).url;
  const api = await connectToPreview(previewUrl);
  const browserContext = await browser.newContext({
    deviceScaleFactor: PIXELS_PER_POINT,
    reducedMotion: 'reduce',
    timezoneId: 'America/Toronto',
  });
  const failureCount = await captureShots(shots, {
    browserContext,
    previewUrl,
    api,
    outputDirectory: OUTPUT_DIRECTORY,
  });
  await browser.close();
  process.exit(failureCount === 0 ? 0 : 1);
});
