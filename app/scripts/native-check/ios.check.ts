import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { parse, parseOpenStep } from 'plist';
import * as v from 'valibot';
import { describe, expect, it } from 'vitest';
import { name as componentName, version } from '../../app.json';
import { APP_DIRECTORY } from '../paths';
import { listCaptures, listFileNames, listFiles, readText, readXml } from './projectFiles';
import * as project from './xcodeProject';

const SCHEME_PATH = 'ios/Tandem.xcodeproj/xcshareddata/xcschemes/Tandem.xcscheme';

const dictionarySchema = v.record(v.string(), v.unknown());
const infoPlist = v.parse(dictionarySchema, parse(readText('ios/Tandem/Info.plist')));
const fontNames = listFileNames('assets/fonts', /\.ttf$/);

function listMissingFiles(relativePaths: string[]): string[] {
  return relativePaths.filter((relativePath) => !existsSync(path.join(APP_DIRECTORY, relativePath)));
}

describe('the Xcode project', () => {
  it('and its scheme reference only objects that the project defines', () => {
    const scheme = readText(SCHEME_PATH);

    const ids = listCaptures(project.PROJECT_TEXT + scheme, /\b([0-9A-F]{24})\b/g);

    expect(ids.filter((id) => !(id in project.objects))).toEqual([]);
  });

  it('references only files that exist', () => {
    const files = project.listGroupFiles(project.getObject(project.rootObject).mainGroup, 'ios');

    expect(files).toContain('ios/Tandem/Info.plist');
    expect(listMissingFiles(files)).toEqual([]);
  });

  it('compiles every Swift file', () => {
    expect(project.listBuildPhaseFileNames('PBXSourcesBuildPhase')).toEqual(listFileNames('ios/Tandem', /\.swift$/));
  });

  it.each([...fontNames, 'Images.xcassets', 'InfoPlist.strings', 'LaunchScreen.storyboard', 'PrivacyInfo.xcprivacy'])(
    'copies %s into the app',
    (fileName) => {
      expect(project.listBuildPhaseFileNames('PBXResourcesBuildPhase')).toContain(fileName);
    },
  );

  it('has the version of app.json in both configurations', () => {
    const configurations = project.listObjects('XCBuildConfiguration');

    expect(configurations.flatMap(({ buildSettings }) => buildSettings.MARKETING_VERSION ?? [])).toEqual([
      version,
      version,
    ]);
  });

  it.each([
    ['Release', 'https://api.example.com', 0],
    ['Release', 'http://api.example.com', 1],
    ['Release', '', 1],
    ['Debug', 'http://127.0.0.1:3000', 0],
  ])('verifies a %s build with the API URL "%s" with exit code %i', (configuration, apiUrl, exitCode) => {
    const phase = project.listObjects('PBXShellScriptBuildPhase').find(({ name }) => name === 'Verify the API URL');

    const result = spawnSync('/bin/sh', ['-c', v.parse(v.string(), phase?.shellScript)], {
      env: { ...process.env, CONFIGURATION: configuration, TANDEM_API_URL: apiUrl },
    });

    expect(result.status).toBe(exitCode);
  });
});

describe('the iOS sources', () => {
  const xmlFiles = [SCHEME_PATH, ...listFiles('ios/Tandem', /\.(plist|xcprivacy|storyboard|svg)$/)];

  it.each(xmlFiles)('%s is well-formed XML', (file) => {
    expect(() => readXml(file)).not.toThrow();
  });

  it.each(listFiles('ios/Tandem', /Contents\.json$/))('%s references only images that exist', (file) => {
    const catalogSchema = v.object({ images: v.optional(v.array(v.object({ filename: v.string() })), []) });
    const { images } = v.parse(catalogSchema, JSON.parse(readText(file)));

    expect(listMissingFiles(images.map(({ filename }) => path.join(path.dirname(file), filename)))).toEqual([]);
  });

  it('register every font', () => {
    expect(infoPlist.UIAppFonts).toEqual(fontNames);
  });

  it.each(['en', 'fr'])('have every usage description in %s', (language) => {
    const strings = v.parse(
      dictionarySchema,
      parseOpenStep(readText(`ios/Tandem/${language}.lproj/InfoPlist.strings`)),
    );
    const usageKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));

    expect(Object.keys(strings).sort()).toEqual(usageKeys.sort());
  });

  it('declare no tracking in the privacy manifest', () => {
    expect(parse(readText('ios/Tandem/PrivacyInfo.xcprivacy'))).toMatchObject({ NSPrivacyTracking: false });
  });

  it('start the component that index.js registers', () => {
    expect(readText('ios/Tandem/AppDelegate.swift')).toContain(`withModuleName: "${componentName}"`);
  });
});
