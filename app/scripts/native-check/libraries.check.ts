import { execFileSync } from 'node:child_process';
import { existsSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import * as v from 'valibot';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { dependencies } from '../../package.json';
import { APP_DIRECTORY, REACT_NATIVE_CLI_PATH, REPOSITORY_DIRECTORY } from '../paths';

const PLATFORMS = ['ios', 'android'] as const;

const manifestSchema = v.object({
  name: v.string(),
  peerDependencies: v.optional(v.record(v.string(), v.string()), {}),
  peerDependenciesMeta: v.optional(v.record(v.string(), v.object({ optional: v.boolean() })), {}),
  codegenConfig: v.optional(v.object({ name: v.string(), includesGeneratedCode: v.optional(v.boolean()) })),
});

const configSchema = v.object({
  project: v.unknown(),
  dependencies: v.record(v.string(), v.object({ platforms: v.record(v.string(), v.unknown()) })),
});

function runReactNative(commandArguments: string[]): string {
  return execFileSync(process.execPath, [REACT_NATIVE_CLI_PATH, ...commandArguments], {
    cwd: APP_DIRECTORY,
    encoding: 'utf8',
  });
}

/** A dependency has native code when it ships a podspec. */
function listNativeLibraries(): v.InferOutput<typeof manifestSchema>[] {
  return Object.keys(dependencies)
    .filter((name) => name !== 'react-native')
    .map((name) => path.join(REPOSITORY_DIRECTORY, 'node_modules', name))
    .filter((directory) => existsSync(directory) && readdirSync(directory).some((file) => file.endsWith('.podspec')))
    .map((directory) =>
      v.parse(manifestSchema, JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8'))),
    );
}

const libraries = listNativeLibraries();

describe('autolinking', () => {
  // The command exits with 0 even when it finds no project or library.
  const config = v.parse(configSchema, JSON.parse(runReactNative(['config'])));

  it('finds both projects', () => {
    expect(config.project).toMatchObject({
      ios: { sourceDir: path.join(APP_DIRECTORY, 'ios') },
      android: { applicationId: 'ca.tandem.app', mainActivity: '.MainActivity' },
    });
  });

  it.each(PLATFORMS)('links every native library on %s', (platform) => {
    const linkedNames = Object.entries(config.dependencies)
      .filter(([, dependency]) => dependency.platforms[platform])
      .map(([name]) => name);

    expect(linkedNames.sort()).toEqual(libraries.map((library) => library.name).sort());
  });

  // Codegen and Gradle's change detection read only the direct dependencies.
  it.each(libraries)('has the React Native peers of $name as direct dependencies', (library) => {
    const requiredPeers = Object.keys(library.peerDependencies).filter(
      (name) => name.startsWith('react-native') && !library.peerDependenciesMeta[name]?.optional,
    );

    expect(Object.keys(dependencies)).toEqual(expect.arrayContaining(requiredPeers));
  });
});

describe.each(PLATFORMS)('codegen for %s', (platform) => {
  const specNames = libraries.flatMap(({ codegenConfig }) =>
    codegenConfig && !codegenConfig.includesGeneratedCode ? codegenConfig.name : [],
  );
  let outputDirectory: string;

  beforeAll(() => {
    outputDirectory = mkdtempSync(path.join(tmpdir(), 'tandem-codegen-'));
    runReactNative(['codegen', '--platform', platform, '--outputPath', outputDirectory]);
  });

  afterAll(() => rmSync(outputDirectory, { recursive: true }));

  it.each(specNames)('generates %s', (specName) => {
    const generatedPaths = readdirSync(outputDirectory, { recursive: true, encoding: 'utf8' });

    expect(generatedPaths.filter((generatedPath) => generatedPath.includes(specName))).not.toEqual([]);
  });
});
