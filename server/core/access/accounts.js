import {eq} from 'drizzle-orm';
import {accounts} from '../../auth/tables.js';
import {first} from '../database/queries.js';
import {Refusal} from '../http/refusals.js';

/** An address gets its uid when it first signs in or is first invited. */
export const accountWithEmail = ({db}, email) =>
  first(
    db
      .insert(accounts)
      .values({email})
      .onConflictDoUpdate({target: accounts.email, set: {email}})
      .returning(),
  );

export async function signedInAccount({db, uid}) {
  const [account] = await db
    .select()
    .from(accounts)
    .where(eq(accounts.uid, uid));
  if (!account) {
    throw new Refusal(401, 'signed_out');
  }
  return account;
}
