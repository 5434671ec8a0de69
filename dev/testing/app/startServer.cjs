// Jest's global set-up. The server is made of ES modules that Jest cannot load,
// so it runs in a process of its own, which all the test files share.
const {fork} = require('node:child_process');

module.exports = async () => {
  const child = fork(require.resolve('./serverMain.js'), {execArgv: []});
  globalThis.serverProcess = child;
  const addresses = await new Promise((resolve, reject) => {
    child.once('message', resolve);
    child.once('exit', () => reject(new Error('The server did not start')));
  });
  process.env.FOREDUE_TEST_SERVER = JSON.stringify(addresses);
};
