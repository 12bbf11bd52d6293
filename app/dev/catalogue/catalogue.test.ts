import { readFileSync } from 'node:fs';
import path from 'node:path';
import ts from 'typescript';
import { expect, it } from 'vitest';
import * as catalogue from '.';

const ROUTES_PATH = path.resolve(__dirname, '../../src/navigation/routes.ts');
const ENTRIES = Object.values(catalogue).flat();

/** The routes exist only as the keys of two types, so they are read from the source. */
function listScreenRoutes(): string[] {
  const source = ts.createSourceFile(ROUTES_PATH, readFileSync(ROUTES_PATH, 'utf8'), ts.ScriptTarget.Latest);
  return source.statements
    .filter(ts.isTypeAliasDeclaration)
    .filter(({ name }) => name.text.endsWith('ParamList'))
    .flatMap(({ type }) => (ts.isTypeLiteralNode(type) ? type.members : []))
    .flatMap(({ name }) => name?.getText(source) ?? [])
    .filter((route) => route !== 'Tabs');
}

it('has an entry for each route', () => {
  expect(new Set(ENTRIES.map(({ route }) => route))).toEqual(new Set(listScreenRoutes()));
});

it('has a unique name for each entry', () => {
  const names = ENTRIES.map(({ name }) => name);

  expect(names.filter((name, index) => names.indexOf(name) !== index)).toEqual([]);
});
