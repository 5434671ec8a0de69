// Ends the child when its parent is gone. It has a thread of its own because a
// bad file can keep the main thread too busy to notice.
import {workerData} from 'node:worker_threads';

setInterval(() => {
  if (process.ppid !== workerData.parentPid) {
    process.kill(process.pid, 'SIGKILL');
  }
}, 250);
