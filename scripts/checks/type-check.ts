import path from 'node:path';

import ts from 'typescript';

import { formatFinding, listSourceFiles, type SourceFile } from './source-files';
import type { CompiledProblem } from '../content/compile-problem';
import { CONTENT_DIRECTORY } from '../content/content-directory';

const UNRESOLVED_IMPORT_CODE = 2307;

/** Inside the repository, so that `react` resolves to the installed types. Never on disk. */
const VIRTUAL_DIRECTORY = `${CONTENT_DIRECTORY.replaceAll(path.sep, '/')}/virtual`;
const VITE_TYPES = 'interface ImportMeta { readonly env: Record<string, string> }';

const COMPILER_OPTIONS: ts.CompilerOptions = {
  strict: true,
  // A callback that is passed to an unresolved import has no contextual type.
  noImplicitAny: false,
  noUnusedLocals: true,
  skipLibCheck: true,
  types: [],
  jsx: ts.JsxEmit.ReactJSX,
  target: ts.ScriptTarget.ESNext,
  module: ts.ModuleKind.ESNext,
  moduleResolution: ts.ModuleResolutionKind.Bundler,
  moduleDetection: ts.ModuleDetectionKind.Force,
};

function getVirtualPath(file: SourceFile): string {
  return `${VIRTUAL_DIRECTORY}/${file.problem.id}/${file.revision}/${file.path}`;
}

function createProgram(files: SourceFile[]): ts.Program {
  const textByPath = new Map(files.map((file) => [getVirtualPath(file), file.text]));
  textByPath.set(`${VIRTUAL_DIRECTORY}/vite.d.ts`, VITE_TYPES);

  const host = ts.createCompilerHost(COMPILER_OPTIONS);
  host.readFile = (filePath) => textByPath.get(filePath) ?? ts.sys.readFile(filePath);
  host.fileExists = (filePath) => textByPath.has(filePath) || ts.sys.fileExists(filePath);
  host.directoryExists = (directory) =>
    directory.startsWith(VIRTUAL_DIRECTORY) || ts.sys.directoryExists(directory);
  return ts.createProgram([...textByPath.keys()], COMPILER_OPTIONS, host);
}

/** Type-checks every TypeScript file. Imports of files that a problem omits are allowed. */
export function checkTypes(problems: CompiledProblem[]): string[] {
  const files = listSourceFiles(problems, 'tsx');
  const program = createProgram(files);

  return files.flatMap((file) => {
    const sourceFile = program.getSourceFile(getVirtualPath(file));
    return [
      ...program.getSyntacticDiagnostics(sourceFile),
      ...program.getSemanticDiagnostics(sourceFile),
    ]
      .filter(({ code }) => code !== UNRESOLVED_IMPORT_CODE)
      .map(({ start, messageText }) => {
        const lineNumber = file.text.slice(0, start).split('\n').length;
        const message = ts.flattenDiagnosticMessageText(messageText, ' ');
        return formatFinding(file, `line ${lineNumber}: ${message}`);
      });
  });
}
