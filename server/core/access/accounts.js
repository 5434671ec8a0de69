import {eq} from 'drizzle-orm';
import {people} from '../../auth/tables.js';
import {first} from '../database/queries.js';
import {Refusal} from '../http/refusals.js';

/** An address gets its uid when it first signs in or is first invited. */
export const personWithEmail = ({db}, email) =>
  first(
    db
      .insert(people)
      .values({email})
      .onConflictDoUpdate({target: people.email, set: {email}})
      .returning(),
  );

export async function signedInPerson({db, uid}) {
  const [person] = await db.select().from(people).where(eq(people.uid, uid));
  if (!person) {
    throw new Refusal(401, 'signed_out');
  }
  return person;
}
