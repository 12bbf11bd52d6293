import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { DOMParser, onWarningStopParsing, type Document } from '@xmldom/xmldom';
import { APP_DIRECTORY } from '../paths';

/** `relativePath` is relative to the app workspace, here and below. */
export function readText(relativePath: string): string {
  return readFileSync(path.join(APP_DIRECTORY, relativePath), 'utf8');
}

/** Throws when the file is not well-formed. */
export function readXml(relativePath: string): Document {
  return new DOMParser({ onError: onWarningStopParsing }).parseFromString(readText(relativePath), 'text/xml');
}

/** Searches recursively and returns sorted paths. */
export function listFiles(relativePath: string, pattern: RegExp): string[] {
  return readdirSync(path.join(APP_DIRECTORY, relativePath), { recursive: true, encoding: 'utf8' })
    .map((entry) => path.posix.join(relativePath, ...entry.split(path.sep)))
    .filter((file) => pattern.test(file))
    .sort();
}

export function listFileNames(relativePath: string, pattern: RegExp): string[] {
  return listFiles(relativePath, pattern).map((file) => path.basename(file));
}

/** Returns the first capture group of each match. */
export function listCaptures(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].flatMap((match) => match[1] ?? []);
}
