// Builds each platform's release bundle as the native builds do, then checks its sources and its size.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';
import * as v from 'valibot';
import { APP_DIRECTORY, REACT_NATIVE_CLI_PATH, REPOSITORY_DIRECTORY } from './paths';

const PLATFORMS = ['ios', 'android'];
const BYTES_PER_MEGABYTE = 1_000_000;
const BYTECODE_LIMIT_MEGABYTES = 7;
const OUTPUT_DIRECTORY = path.join(APP_DIRECTORY, 'build/bundles');
const DEVELOPMENT_DIRECTORY_NAMES = ['dev', 'test', 'e2e'];
const HERMES_COMPILER_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const sourceMapSchema = v.object({ sources: v.array(v.string()) });

function buildJavaScript(platform: string, bundlePath: string, sourceMapPath: string): void {
  const options = {
    '--platform': platform,
    '--entry-file': 'index.js',
    '--dev': 'false',
    '--minify': 'false',
    '--bundle-output': bundlePath,
    '--sourcemap-output': sourceMapPath,
    '--assets-dest': path.join(OUTPUT_DIRECTORY, `${platform}-assets`),
  };
  execFileSync(process.execPath, [REACT_NATIVE_CLI_PATH, 'bundle', ...Object.entries(options).flat()], {
    cwd: APP_DIRECTORY,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function compileBytecode(bundlePath: string, bytecodePath: string): void {
  const compilerPath = HERMES_COMPILER_PATHS[process.platform];
  if (compilerPath === undefined) {
    throw new Error(`hermes-compiler has no binary for platform ${process.platform}`);
  }
  // -output-source-map moves the debug information out of the bytecode.
  execFileSync(
    path.join(REPOSITORY_DIRECTORY, 'node_modules/hermes-compiler/hermesc', compilerPath),
    ['-emit-binary', '-O', '-w', '-output-source-map', '-out', bytecodePath, bundlePath],
    { stdio: 'inherit' },
  );
}

function isDevelopmentSource(sourcePath: string): boolean {
  const segments = path.relative(REPOSITORY_DIRECTORY, sourcePath).split(path.sep);
  return !segments.includes('node_modules') && segments.some((name) => DEVELOPMENT_DIRECTORY_NAMES.includes(name));
}

function assertNoDevelopmentSources(sourceMapPath: string): void {
  const { sources } = v.parse(sourceMapSchema, JSON.parse(readFileSync(sourceMapPath, 'utf8')));
  const developmentSources = sources.filter(isDevelopmentSource);
  if (developmentSources.length > 0) {
    throw new Error(`${sourceMapPath} lists development sources:\n${developmentSources.join('\n')}`);
  }
}

function buildReleaseBundle(platform: string): void {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.js`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = path.join(OUTPUT_DIRECTORY, `${platform}.hbc`);

  buildJavaScript(platform, bundlePath, sourceMapPath);
  assertNoDevelopmentSources(sourceMapPath);
  compileBytecode(bundlePath, bytecodePath);

  const sizeMegabytes = statSync(bytecodePath).size / BYTES_PER_MEGABYTE;
  const summary = `${path.relative(REPOSITORY_DIRECTORY, bytecodePath)}: ${sizeMegabytes.toFixed(2)} MB`;
  if (sizeMegabytes >= BYTECODE_LIMIT_MEGABYTES) {
    throw new Error(`${summary}, expected less than ${BYTECODE_LIMIT_MEGABYTES} MB`);
  }
  console.log(summary);
}

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
PLATFORMS.forEach(buildReleaseBundle);
