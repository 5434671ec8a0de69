// Reads paper.js calls from standard input, and writes the PDF to standard output.
import {createInterface} from 'node:readline';
import {pipeline} from 'node:stream/promises';
import {startPaper} from './paper.js';

async function* pages() {
  const paper = startPaper(JSON.parse(process.argv[2]));
  for await (const line of createInterface(process.stdin)) {
    const [call, value] = JSON.parse(line);
    paper[call](value);
    const page = paper.takeFinished();
    if (page) {
      yield page;
    }
  }
  yield* paper.finish();
}

await pipeline(pages, process.stdout);
