import { Engine } from 'php-parser';

import { formatFinding, listSourceFiles, type SourceFile } from './source-files';
import type { CompiledProblem } from '../content/compile-problem';

const BLADE_COMMENT = /\{\{--.*?--\}\}/gs;
const BLADE_ECHO = /(?:\{\{|\{!!)(.+?)(?:\}\}|!!\})/gs;

function findSyntaxErrors(file: SourceFile, phpSource: string): string[] {
  try {
    new Engine({ parser: { version: '8.3' } }).parseCode(phpSource, file.path);
    return [];
  } catch (error) {
    return [formatFinding(file, String(error))];
  }
}

function checkPhpFile(file: SourceFile): string[] {
  // Without the opening tag, any text parses as inline HTML.
  if (!file.text.startsWith('<?php')) return [formatFinding(file, 'line 1 must be "<?php"')];
  return findSyntaxErrors(file, file.text);
}

function checkBladeFile(file: SourceFile): string[] {
  const phpSource = file.text.replace(BLADE_COMMENT, '').replace(BLADE_ECHO, '<?php echo($1); ?>');
  return findSyntaxErrors(file, phpSource);
}

/** Parses every PHP file, and the echoed expressions of every Blade file. */
export function checkPhpSyntax(problems: CompiledProblem[]): string[] {
  return [
    ...listSourceFiles(problems, 'php').flatMap(checkPhpFile),
    ...listSourceFiles(problems, 'blade').flatMap(checkBladeFile),
  ];
}
