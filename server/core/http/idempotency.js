import {addTime} from '@foredue/domain/dates';
import {lt} from 'drizzle-orm';
import {ofWorkspace} from '../access/membership.js';
import {holdsText, matching} from '../database/queries.js';
import {hashOf} from '../secrets.js';
import {Refusal} from './refusals.js';
import {answeredWrites} from './tables.js';

const DAYS_REMEMBERED = 90;

/** A repeat with the same Idempotency-Key gets the first answer. */
export async function onlyOnce({db, workspace, uid, now}, request, work) {
  const key = request.get('Idempotency-Key');
  if (!key) {
    return work();
  }
  const write = {workspaceId: workspace.id, uid, keyHash: hashOf(key)};
  const call = `${request.method} ${request.baseUrl}${request.path}`;
  const [earlier] = await db
    .select()
    .from(answeredWrites)
    .where(matching(answeredWrites, write, Object.keys(write)));
  if (earlier && earlier.call !== call) {
    throw new Refusal(409, 'key_reused');
  }
  if (earlier) {
    return earlier.answer;
  }

  const answer = await work();
  await db
    .insert(answeredWrites)
    .values({...write, call, answer, createdAt: now});
  return answer;
}

export const forgetOldWrites = ({db, now}) =>
  db
    .delete(answeredWrites)
    .where(
      lt(answeredWrites.createdAt, addTime(now, -DAYS_REMEMBERED, 'days')),
    );

/** Others' kept answers can hold a person's name. A repeat then gets an empty one. */
export const forgetAnswersAbout = (context, id) =>
  context.db
    .update(answeredWrites)
    .set({answer: null})
    .where(
      ofWorkspace(
        context,
        answeredWrites,
        holdsText(answeredWrites.answer, id),
      ),
    );
