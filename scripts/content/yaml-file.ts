import { isUtf8 } from 'node:buffer';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { parseDocument } from 'yaml';
import { z } from 'zod';

import { AuthoringError, prefixAuthoringErrors } from './authoring-error';

function formatSchemaIssue(issue: z.core.$ZodIssue): string {
  const field = z.core.toDotPath(issue.path) || 'document';
  if (issue.input === undefined) return `${field} is missing`;
  const value = issue.input instanceof Object ? '' : ` ${JSON.stringify(issue.input)}`;
  return `${field}${value} is invalid: ${issue.message}`;
}

function parseYaml<Definition>(bytes: Buffer, schema: z.ZodType<Definition>): Definition {
  if (!isUtf8(bytes)) throw new AuthoringError('the encoding is not UTF-8');

  const document = parseDocument(bytes.toString('utf8'));
  const [syntaxError] = document.errors;
  // The message continues with an excerpt of the file, after the cause and its position.
  if (syntaxError) throw new AuthoringError(syntaxError.message.split(':\n')[0]);

  const result = schema.safeParse(document.toJS(), { reportInput: true });
  if (!result.success) {
    throw new AuthoringError(result.error.issues.map(formatSchemaIssue).join('\n'));
  }
  return result.data;
}

/**
 * Validates the YAML file against `schema` and passes it to `compile`, with the file's base name
 * as the id. Every AuthoringError on the way names the file.
 */
export function compileYamlFile<Definition, Result>(
  filePath: string,
  schema: z.ZodType<Definition>,
  compile: (definition: Definition, id: string) => Result,
): Result {
  const { base, name } = path.parse(filePath);
  return prefixAuthoringErrors(`${base}:`, () =>
    compile(parseYaml(readFileSync(filePath), schema), name),
  );
}
