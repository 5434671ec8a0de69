import {Worker} from 'node:worker_threads';
import {ReadError} from '../readError.js';
import {readFields} from '../readFields.js';
import {readLayers, readScannedPage} from '../text/storedText.js';
import {thumbnail} from '../thumbnail.js';

const TASKS = {readFields, readLayers, readScannedPage, thumbnail};

new Worker(new URL('./watchParent.js', import.meta.url), {
  workerData: {parentPid: process.ppid},
}).unref();

process.on('message', async ({task, input}) => {
  try {
    process.send({result: await TASKS[task](input)});
  } catch (error) {
    // After an error of any other kind a library's state can't be trusted.
    const failure =
      error instanceof ReadError
        ? {reason: error.reason, cause: error.cause}
        : {reason: 'broken', cause: error, fatal: true};
    process.send({failure});
  }
});
