const {readFileSync} = require('node:fs');
const {default: Sequencer} = require('@jest/test-sequencer');

const rendersTheApp = ({path}) =>
  readFileSync(path, 'utf8').includes('testing/app/screens');

/**
 * The first test file that renders the app spends long compiling it. The others
 * come last, or a second worker would compile the same files alongside.
 */
module.exports = class extends Sequencer {
  sort(tests) {
    const sorted = super.sort(tests);
    const rendering = sorted.filter(rendersTheApp);
    const others = sorted.filter(test => !rendersTheApp(test));
    return [...rendering.slice(0, 1), ...others, ...rendering.slice(1)];
  }
};
