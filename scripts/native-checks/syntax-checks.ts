import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

const SOURCE_DIRECTORIES = ['app-intents', 'modules', 'targets'];
const EXTENSION_BY_LANGUAGE = { swift: '.swift', kotlin: '.kt' };

/** The parser wraps unexpected text in an ERROR node, and inserts an empty node for a missing token. */
function findErrorLineNumbers(node: SgNode): number[] {
  const isMissingToken = !node.isNamed() && node.text() === '';
  if (node.is('ERROR') || isMissingToken) return [node.range().start.line + 1];
  return node.children().flatMap(findErrorLineNumbers);
}

function listFilePaths(directory: string): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' }).map((file) =>
    path.join(directory, file),
  );
}

/** Covers the generated projects too, because config plugins insert code there. */
export function registerSyntaxChecks(projectDirectory: string): void {
  registerDynamicLanguage({ swift, kotlin });
  const filePaths = [...SOURCE_DIRECTORIES, 'ios', 'android'].flatMap((directory) =>
    listFilePaths(path.join(projectDirectory, directory)),
  );

  for (const [language, extension] of Object.entries(EXTENSION_BY_LANGUAGE)) {
    const findErrors = (source: string): number[] =>
      findErrorLineNumbers(parse(language, source).root());
    const sourcePaths = filePaths.filter((filePath) => filePath.endsWith(extension));

    test(`Syntax: the ${language} parser reports an unclosed brace`, () => {
      assert.notDeepEqual(findErrors('class Example { var count = 1\n'), []);
    });

    test(`Syntax: all ${sourcePaths.length} ${extension} files parse`, () => {
      const errorLocations = sourcePaths.flatMap((sourcePath) =>
        findErrors(readFileSync(sourcePath, 'utf8')).map(
          (lineNumber) => `${path.relative(projectDirectory, sourcePath)}:${lineNumber}`,
        ),
      );
      assert.notEqual(sourcePaths.length, 0);
      assert.deepEqual(errorLocations, []);
    });
  }
}
