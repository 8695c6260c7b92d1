import path from 'node:path';

import { JsxEmit, ModuleKind, transpileModule } from 'typescript';

import { compileProblemFile, type Revision } from '@/scripts/content/compile-problem';
import { getProblemPath } from '@/scripts/content/content-directory';

export type { Revision };

const compilerOptions = { module: ModuleKind.CommonJS, jsx: JsxEmit.ReactJSX };

/**
 * Runs the module at `entryPath` in one revision of a problem's sources and returns its exports.
 * `stubs` supplies, by path, the modules that the problem imports but omits; it cannot replace one
 * of the problem's own. Paths have no extension.
 */
export function loadModule<Exports>(
  problemId: string,
  revision: Revision,
  entryPath: string,
  stubs: Record<string, object> = {},
): Exports {
  const sourceFiles = Object.entries(
    compileProblemFile(getProblemPath(problemId)).sourceTrees[revision],
  );
  const moduleCache = new Map<string, object>();

  function evaluateSource(modulePath: string): object | undefined {
    const sourceFile = sourceFiles.find(([fileName]) => fileName.startsWith(`${modulePath}.ts`));
    if (!sourceFile) return undefined;
    const [fileName, lines] = sourceFile;
    const { outputText } = transpileModule(lines.join('\n'), { fileName, compilerOptions });
    const requireImport = (specifier: string): unknown =>
      specifier.startsWith('.')
        ? requireModule(path.posix.join(modulePath, '..', specifier))
        : jest.requireActual(specifier);
    const moduleExports = {};
    moduleCache.set(modulePath, moduleExports);
    new Function('exports', 'require', outputText)(moduleExports, requireImport);
    return moduleExports;
  }

  function requireModule(modulePath: string): object {
    const moduleExports =
      moduleCache.get(modulePath) ?? evaluateSource(modulePath) ?? stubs[modulePath];
    if (!moduleExports) throw new Error(`${problemId} has no source or stub for "${modulePath}"`);
    return moduleExports;
  }

  return requireModule(entryPath) as Exports;
}
