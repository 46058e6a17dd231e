import assert from 'node:assert/strict';
import path from 'node:path';
import Parser from 'web-tree-sitter';
import {expectNone, filesIn, inProject, read} from './project';

const GRAMMARS: Record<string, string> = {
  '.java': 'java',
  '.kt': 'kotlin',
  '.m': 'objc',
  '.swift': 'swift',
};

const ownFiles = () =>
  ['android/app/src', 'ios/Mondev'].flatMap(folder =>
    filesIn(folder).map(file => `${folder}/${file}`),
  );

/** Libraries' Objective-C is left out, since the grammar cannot read React Native's macros. */
const patchedFiles = () =>
  filesIn('patches').flatMap(
    patch =>
      read(`patches/${patch}`).match(/(?<=^\+\+\+ b\/)\S+\.(?:java|kt)$/gm) ??
      [],
  );

/** The line of the first thing that the grammar cannot read. */
function firstErrorLine(node: Parser.SyntaxNode): number {
  const child = node.children.find(one => one.hasError || one.isMissing);
  return child ? firstErrorLine(child) : node.startPosition.row + 1;
}

/** Parses our native code and the files that we patch. It cannot check types. */
export async function checkNativeSyntax(): Promise<string> {
  await Parser.init();
  const files = [...ownFiles(), ...patchedFiles()].filter(
    file => path.extname(file) in GRAMMARS,
  );
  const errors = [];
  for (const [extension, grammar] of Object.entries(GRAMMARS)) {
    const parser = new Parser();
    const wasm = `node_modules/tree-sitter-wasms/out/tree-sitter-${grammar}.wasm`;
    parser.setLanguage(await Parser.Language.load(inProject(wasm)));
    for (const file of files.filter(one => path.extname(one) === extension)) {
      const source = read(file);
      const {rootNode} = parser.parse(source);
      if (rootNode.hasError) {
        errors.push(`${file}:${firstErrorLine(rootNode)}`);
      }
      assert(
        parser.parse(source.replace(/\}(?=[^}]*$)/, '')).rootNode.hasError,
        `The ${grammar} grammar does not notice a dropped brace in ${file}.`,
      );
    }
  }
  expectNone('Syntax errors at', errors);
  return `${files.length} files`;
}
