// The phone's search, which looks in more than the server's and forgives a slip.
import {presetName} from './categories.js';
import {LANGUAGES} from './format.js';
import {searchTermsOf, searchTextOf, wordsOf} from './search.js';

const SHORTEST_FORGIVEN = 4;

const plainWords = text =>
  wordsOf(text ?? '')
    .map(pieces => pieces.join(''))
    .join(' ');

export const findableTextOf = record =>
  `${searchTextOf({title: '', ...record})} ${plainWords(record.notes)}`;

const exactly =
  ([one, other]) =>
  text =>
    text.includes(one) || (other !== undefined && text.includes(other));

/** Finds a word with one letter wrong, missing, added or swapped. A figure is never guessed at. */
function nearly(spellings) {
  const [word] = spellings;
  if (word.length < SHORTEST_FORGIVEN || /\d/.test(word)) {
    return exactly(spellings);
  }
  const letters = [...word];
  const slips = letters.flatMap((letter, at) => {
    const replacing = (count, by) =>
      [...letters.slice(0, at), by, ...letters.slice(at + count)].join('');
    return [
      replacing(1, '\\S?'),
      replacing(0, '\\S'),
      replacing(2, `${letters[at + 1] ?? ''}${letter}`),
    ];
  });
  const pattern = new RegExp(`${word}|(?:^| )(?:${slips.join('|')})`);
  // A slip leaves one end whole, and that is far quicker to look for.
  const endLength = Math.floor((word.length - 1) / 2);
  const hasAnEnd = exactly([word.slice(0, endLength), word.slice(-endLength)]);
  return text => hasAnEnd(text) && pattern.test(text);
}

const namesOf = entry =>
  entry.hasPresetName
    ? LANGUAGES.map(language =>
        presetName(language, {...entry, kind: entry.categoryKind}),
      ).join(' ')
    : entry.name;

/** Those of the items that have every word, themselves or in the name of what they are filed under. */
export function findAmong(records, items, query) {
  const terms = searchTermsOf(query);
  const names = [
    ...records.company,
    ...records.branch,
    ...records.category,
  ].map(entry => ({id: entry.id, text: plainWords(namesOf(entry))}));

  function narrow(left, isIn) {
    const named = new Set(
      names.filter(({text}) => isIn(text)).map(({id}) => id),
    );
    const isNamed = item =>
      named.has(item.categoryId) ||
      named.has(item.branchId) ||
      named.has(item.companyId);
    return left.filter(
      item => isIn(item.searchText) || (named.size > 0 && isNamed(item)),
    );
  }

  if (terms.length === 0) {
    return [];
  }
  const found = terms.map(exactly).reduce(narrow, items);

  return found.length > 0 ? found : terms.map(nearly).reduce(narrow, items);
}
