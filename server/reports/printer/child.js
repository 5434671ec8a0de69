// Reads a report's JSON from standard input, and writes its PDF to standard output.
import path from 'node:path';
import {text} from 'node:stream/consumers';
import {NodeCompiler} from '@myriaddreamin/typst-ts-node-compiler';
import {FONT_FAMILIES, FONT_FOLDERS} from './fonts.js';

const compiler = NodeCompiler.create({
  workspace: import.meta.dirname,
  fontArgs: [{fontPaths: FONT_FOLDERS}],
});
const compiled = compiler.compile({
  mainFilePath: path.join(import.meta.dirname, 'report.typ'),
  inputs: {
    report: await text(process.stdin),
    fonts: JSON.stringify(FONT_FAMILIES),
  },
});

if (compiled.hasError()) {
  compiled.printErrors();
  process.exitCode = 1;
} else {
  process.stdout.write(compiler.pdf(compiled.result, {pdfTags: false}));
}
