import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { compileProblemFile } from './compile-problem';
import { getProblemPath } from './content-directory';

const source = readFileSync(getProblemPath('laravel-01'), 'utf8');
const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'second-look-'));

afterAll(() => rmSync(temporaryDirectory, { recursive: true }));

function compileText(text: string, encoding: BufferEncoding = 'utf8') {
  const filePath = path.join(temporaryDirectory, 'laravel-01.yaml');
  writeFileSync(filePath, text, encoding);
  return compileProblemFile(filePath);
}

it.each([
  ['CRLF line endings', source.replaceAll('\n', '\r\n')],
  ['a byte order mark', `\uFEFF${source}`],
  ['empty rows', `\n\n${source.replace('issues:', '\n\nissues:')}\n\n`],
])('reads a file with %s like a clean one', (_, text) => {
  expect(compileText(text)).toEqual(compileText(source));
});

it('names the cause for a UTF-16 file', () => {
  expect(() => compileText(`\uFEFF${source}`, 'utf16le')).toThrow(
    'laravel-01.yaml: the encoding is not UTF-8',
  );
});

it('names the file, field and value of an invalid entry', () => {
  expect(() => compileText(source.replace('category: security', 'category: safety'))).toThrow(
    'laravel-01.yaml: issues[0].category "safety" is invalid',
  );
});

it('names a missing field', () => {
  expect(() => compileText(source.replace('level: beginner', ''))).toThrow(
    'laravel-01.yaml: level is missing',
  );
});

it('names a misspelled field', () => {
  expect(() => compileText(`${source}glosaryIds: []`)).toThrow('Unrecognized key: "glosaryIds"');
});

it('names the line of a YAML syntax error', () => {
  expect(() => compileText(`level: advanced\n${source}`)).toThrow(
    'laravel-01.yaml: Map keys must be unique at line 2',
  );
});
