import { existsSync } from 'node:fs';
import path from 'node:path';
import { chromium, type Browser } from 'playwright-core';
import { CommandError } from '../stack/CommandError';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const MACOS_EXECUTABLE_PATHS = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

function listCandidatePaths(): string[] {
  const { CHROMIUM_PATH, PATH = '' } = process.env;
  if (CHROMIUM_PATH) {
    return [CHROMIUM_PATH];
  }
  const directories = PATH.split(path.delimiter);
  const searchPaths = EXECUTABLE_NAMES.flatMap((name) => directories.map((directory) => path.join(directory, name)));
  return [...searchPaths, ...MACOS_EXECUTABLE_PATHS];
}

export async function launchChromium(): Promise<Browser> {
  const executablePath = listCandidatePaths().find((candidatePath) => existsSync(candidatePath));
  if (executablePath === undefined) {
    throw new CommandError('Chromium was not found. Install it, or set CHROMIUM_PATH to its executable.');
  }
  // Without hinting, text has the same widths as on a phone.
  return chromium.launch({ executablePath, args: ['--font-render-hinting=none'] });
}
