import { existsSync } from 'node:fs';
import path from 'node:path';
import { describe, expect, it } from 'vitest';
import { name as componentName } from '../../app.json';
import { APP_DIRECTORY } from '../paths';
import { listCaptures, listFileNames, listFiles, readText, readXml } from './projectFiles';

const MAIN_DIRECTORY = 'android/app/src/main';
const MANIFEST_PATH = `${MAIN_DIRECTORY}/AndroidManifest.xml`;

// AppCompat defines the resources that start with abc_.
const RESOURCE_REFERENCE_PATTERN = /[">]@(\w+\/(?!abc_)[\w.]+)/g;

/** Returns each resource as `type/name`. */
function listResources(): string[] {
  return listFiles(`${MAIN_DIRECTORY}/res`, /\.(xml|png)$/).flatMap((file) => {
    const type = path.basename(path.dirname(file)).replace(/-.*/, '');
    if (type !== 'values') {
      return `${type}/${path.parse(file).name}`;
    }
    const elements = [...readXml(file).getElementsByTagName('*')];
    return elements.map((element) => `${element.tagName}/${element.getAttribute('name') ?? ''}`);
  });
}

describe('the Android project', () => {
  const xmlFiles = listFiles(MAIN_DIRECTORY, /\.xml$/);

  it.each(xmlFiles)('%s is well-formed XML', (file) => {
    expect(() => readXml(file)).not.toThrow();
  });

  it.each(xmlFiles)('%s references only resources that exist', (file) => {
    const references = listCaptures(readText(file), RESOURCE_REFERENCE_PATTERN);

    expect(listResources()).toEqual(expect.arrayContaining(references));
  });

  it('has a Kotlin file for each class that the manifest names', () => {
    const classNames = listCaptures(readText(MANIFEST_PATH), /android:name="\.(\w+)"/g);

    expect(classNames.map((name) => `${name}.kt`).sort()).toEqual(listFileNames(`${MAIN_DIRECTORY}/java`, /\.kt$/));
  });

  it.each(['android/settings.gradle', 'android/app/build.gradle'])('%s references only paths that exist', (file) => {
    const relativePaths = listCaptures(readText(file), /"(\.\.\/[^"]+)"/g);
    const absolutePaths = relativePaths.map((entry) => path.join(APP_DIRECTORY, path.dirname(file), entry));

    expect(absolutePaths).not.toEqual([]);
    expect(absolutePaths.filter((absolutePath) => !existsSync(absolutePath))).toEqual([]);
  });

  it('disables backups', () => {
    const application = readXml(MANIFEST_PATH).getElementsByTagName('application').item(0);

    expect(application?.getAttribute('android:allowBackup')).toBe('false');
  });

  it('starts the component that index.js registers', () => {
    expect(readText(`${MAIN_DIRECTORY}/java/ca/tandem/app/MainActivity.kt`)).toContain(`= "${componentName}"`);
  });
});
