import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { findFiles, MODULE_DIRECTORY } from './project';

const SOURCE_SETS = [
  { language: 'swift', directory: 'ios', extension: '.swift' },
  { language: 'kotlin', directory: 'android/src', extension: '.kt' },
];

registerDynamicLanguage({ kotlin, swift });

function findErrorNodes(node: SgNode): SgNode[] {
  // The parser represents a missing token as a leaf without text.
  const isError = node.kind() === 'ERROR' || (node.isLeaf() && node.text() === '');
  return isError ? [node] : node.children().flatMap(findErrorNodes);
}

/** Returns the one-based line of each syntax error. */
export function findSyntaxErrorLines(language: string, source: string): number[] {
  return findErrorNodes(parse(language, source).root()).map((node) => node.range().start.line + 1);
}

export function checkSyntax(): void {
  for (const { language, directory, extension } of SOURCE_SETS) {
    const filePaths = findFiles(path.join(MODULE_DIRECTORY, directory), extension);
    assert.ok(filePaths.length > 0, `${directory} has no ${extension} file`);
    const locations = filePaths.flatMap((filePath) =>
      findSyntaxErrorLines(language, readFileSync(filePath, 'utf8')).map(
        (line) => `${filePath}:${line}`
      )
    );
    assert.ok(locations.length === 0, `Syntax errors at:\n${locations.join('\n')}`);
  }
}
