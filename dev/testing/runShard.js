// Runs test files one after another in this process, so that they share the
// time that it takes to load the server and to warm it up.
import {after, describe} from 'node:test';
import {pathToFileURL} from 'node:url';

for (const file of process.argv.slice(2)) {
  await new Promise((resolve, reject) => {
    describe(file, async () => {
      await import(pathToFileURL(file)).catch(reject);
      after(resolve);
    });
  });
}
