import {Logger, run} from 'graphile-worker';
import {makeThumbnail} from '../files/thumbnails.js';
import {runImports} from '../imports/saving.js';
import {readMail} from '../papers/mail.js';
import {readNextScan} from '../scans/reading.js';
import {readNextText} from '../search/texts.js';
import {sweep} from './sweep.js';

export const FILE_TASKS = {
  scan: {work: context => readNextScan(context, {isBackground: false})},
  backgroundReading: {
    work: context => readNextScan(context, {isBackground: true}),
  },
  thumbnail: {work: makeThumbnail},
  fileText: {work: readNextText},
};

export const ALL_TASKS = {
  ...FILE_TASKS,
  import: {work: runImports},
  mail: {work: readMail},
  // Three may overlap: both channels can hang and leave one sweep to carry on.
  sweep: {work: sweep, concurrency: 3},
};

const LOG_LEVELS = {error: 'error', warning: 'warn'};

/** Each task has a runner of its own, so a line of scans never delays a sweep. */
export async function startWorkers(services, tasks) {
  const logger = new Logger(
    () => (level, message) =>
      services.log[LOG_LEVELS[level] ?? 'debug'](message),
  );
  const runners = await Promise.all(
    Object.entries(tasks).map(([name, {work, concurrency = 1}]) =>
      run({
        taskList: {
          [name]: ({subject}) =>
            work(services, subject).catch(error => {
              // The runner would log the message as it is, and a failed query's holds customers' data.
              services.log.error({err: error, task: name}, 'a job failed');
              throw new Error('see the entry before this one');
            }),
        },
        parsedCronItems: [],
        pgPool: services.pools.jobs,
        noHandleSignals: true,
        concurrency,
        logger,
      }),
    ),
  );
  return {stop: () => Promise.all(runners.map(runner => runner.stop()))};
}
