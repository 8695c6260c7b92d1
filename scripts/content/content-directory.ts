import { readdirSync } from 'node:fs';
import path from 'node:path';

import { AuthoringError } from './authoring-error';

export const CONTENT_DIRECTORY = path.resolve(__dirname, '../../content');

type Collection = 'problems' | 'glossary' | 'topics' | 'wording-items';

export interface KnownIds {
  topicIds: string[];
  glossaryIds: string[];
}

export function listContentFiles(collection: Collection): string[] {
  const directory = path.join(CONTENT_DIRECTORY, collection);
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((relativePath) => /\.ya?ml$/.test(relativePath))
    .sort()
    .map((relativePath) => path.join(directory, relativePath));
}

function listContentIds(collection: Collection): string[] {
  return listContentFiles(collection).map((filePath) => path.parse(filePath).name);
}

/** Lists the ids that a problem may refer to. */
export function listKnownIds(): KnownIds {
  return { topicIds: listContentIds('topics'), glossaryIds: listContentIds('glossary') };
}

export function getProblemPath(problemId: string): string {
  const filePath = listContentFiles('problems').find((file) => path.parse(file).name === problemId);
  if (!filePath) throw new AuthoringError(`content/problems has no problem "${problemId}"`);
  return filePath;
}
