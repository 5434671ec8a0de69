import {splitAtMentions} from '@foredue/domain/mentions';
import {ne, or} from 'drizzle-orm';
import {ofWorkspace} from '../core/access/membership.js';
import {binnedRecords, updateBinned} from '../core/database/bin.js';
import {holdsText} from '../core/database/queries.js';
import {updateRecord} from '../core/database/records.js';
import {translatorFor} from '../core/locales/index.js';
import {members} from '../members/tables.js';
import {messages} from './tables.js';

/** Takes a person's name, as it is and as it was, out of the workspace's messages. */
export async function eraseMentionsOf(context, person) {
  const {db} = context;
  const theirNames = [person.displayName, ...person.formerNames];
  const others = await db
    .select()
    .from(members)
    .where(ofWorkspace(context, members, ne(members.uid, person.uid)));
  const otherNames = others.map(({displayName}) => displayName).filter(Boolean);
  const mentioning = await db
    .select()
    .from(messages)
    .where(
      ofWorkspace(
        context,
        messages,
        or(...theirNames.map(name => holdsText(messages.text, `@${name}`))),
      ),
    );

  function textWithoutThem(message) {
    const {language} =
      others.find(({uid}) => uid === message.authorUid) ?? person;
    // A namesake's mention stays.
    const isThem = ({name}) =>
      theirNames.includes(name) &&
      (message.mentions.includes(person.uid) || !otherNames.includes(name));
    return splitAtMentions(message.text, [...theirNames, ...otherNames])
      .map(part =>
        isThem(part)
          ? translatorFor(language)('messages.formerMember')
          : part.text,
      )
      .join('');
  }

  for (const message of mentioning) {
    await updateRecord(context, messages, message.id, {
      text: textWithoutThem(message),
    });
  }
  for (const message of await binnedRecords(context, messages)) {
    const text = textWithoutThem(message);
    if (text !== message.text) {
      await updateBinned(context, messages, [message.id], {text});
    }
  }
}
