// A mention is "@" and a member's name, so the text alone says who is meant.
import {matchesSearch} from './search.js';

const LETTER = /[\p{L}\p{N}]/u;

const isInWord = (text, index) => LETTER.test(text.charAt(index));

/** The "@" of an email address starts no mention. */
const mayStartMention = (text, index) =>
  text[index] === '@' && !isInWord(text, index - 1);

/** The text in parts, {text, name}, where a mention's part has the `name`. */
export function splitAtMentions(text, names) {
  const longestFirst = [...names].sort((a, b) => b.length - a.length);
  const parts = [];
  let done = 0;
  for (const {index} of text.matchAll(/@/g)) {
    const name = longestFirst.find(
      each =>
        text.slice(index + 1, index + 1 + each.length).toLowerCase() ===
          each.toLowerCase() && !isInWord(text, index + 1 + each.length),
    );
    if (name && index >= done && mayStartMention(text, index)) {
      const end = index + 1 + name.length;
      parts.push(
        {text: text.slice(done, index)},
        {text: text.slice(index, end), name},
      );
      done = end;
    }
  }
  return [...parts, {text: text.slice(done)}];
}

export function uidsMentionedIn(text, members) {
  const parts = splitAtMentions(
    text,
    members.map(member => member.displayName),
  );
  return members
    .filter(member => parts.some(part => part.name === member.displayName))
    .map(member => member.uid);
}

const lastSignBefore = (text, caret) => text.slice(0, caret).lastIndexOf('@');

/** The members whose name could be the one that is being typed at the caret. */
export function suggestMentions(text, caret, members) {
  const sign = lastSignBefore(text, caret);
  const typed = text.slice(sign + 1, caret);
  if (!mayStartMention(text, sign) || /^\s|\n/.test(typed)) {
    return [];
  }
  return members.filter(
    ({displayName}) =>
      !typed.startsWith(displayName) &&
      matchesSearch({title: displayName}, typed),
  );
}

/** Gives {text, caret} with the whole name in place of what was typed of it. */
export function completeMention(text, caret, name) {
  const before = `${text.slice(0, lastSignBefore(text, caret))}@${name} `;
  const after = text.slice(caret).replace(/^ /, '');
  return {text: before + after, caret: before.length};
}
