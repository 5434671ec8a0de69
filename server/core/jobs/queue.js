import {sql} from 'drizzle-orm';

/** Queues a task for one subject, inside the caller's transaction if it has one. */
export const queueJob = ({db}, task, subject) =>
  db.execute(sql`select graphile_worker.add_job(
    ${task},
    ${JSON.stringify({subject})}::json,
    max_attempts => 1,
    job_key => ${`${task} ${subject}`}
  )`);
