import path from 'node:path';
import { parseOpenStep } from 'plist';
import * as v from 'valibot';
import { readText } from './projectFiles';

const objectSchema = v.object({
  isa: v.string(),
  name: v.optional(v.string()),
  path: v.optional(v.string(), ''),
  sourceTree: v.optional(v.string()),
  children: v.optional(v.array(v.string()), []),
  files: v.optional(v.array(v.string()), []),
  fileRef: v.optional(v.string()),
  mainGroup: v.optional(v.string()),
  shellScript: v.optional(v.string()),
  buildSettings: v.optional(v.record(v.string(), v.unknown()), {}),
});

type XcodeObject = v.InferOutput<typeof objectSchema>;

export const PROJECT_TEXT = readText('ios/Tandem.xcodeproj/project.pbxproj');

export const { objects, rootObject } = v.parse(
  v.object({ objects: v.record(v.string(), objectSchema), rootObject: v.string() }),
  parseOpenStep(PROJECT_TEXT),
);

export function getObject(id: string | undefined): XcodeObject {
  const object = objects[id ?? ''];
  if (!object) {
    throw new Error(`project.pbxproj has no object with id ${String(id)}`);
  }
  return object;
}

export function listObjects(isa: string): XcodeObject[] {
  return Object.values(objects).filter((object) => object.isa === isa);
}

/** Lists the files under a group, relative to the app workspace, except those that a build or CocoaPods creates. */
export function listGroupFiles(id: string | undefined, parentDirectory: string): string[] {
  const object = getObject(id);
  if (object.sourceTree !== '<group>' || object.path === 'Pods') {
    return [];
  }
  const objectPath = path.posix.join(parentDirectory, object.path);
  return object.isa === 'PBXFileReference'
    ? [objectPath]
    : object.children.flatMap((childId) => listGroupFiles(childId, objectPath));
}

export function listBuildPhaseFileNames(isa: string): string[] {
  return listObjects(isa)
    .flatMap((phase) => phase.files)
    .map((buildFileId) => getObject(getObject(buildFileId).fileRef))
    .map((file) => file.name ?? file.path)
    .sort();
}
