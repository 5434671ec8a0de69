// Whether a sheet's row, a scanned paper or a typed number is a document that is already here.
import {uniq, uniqBy} from 'es-toolkit';
import {latestVersionOf} from './records.js';
import {comparable, foundBy} from './search.js';

// A shorter number is often just a row's place in its list.
const TELLING_LENGTH = 4;

/** "N/A" and "pending" are no numbers. */
const numberOf = ({number}) =>
  /\p{N}/u.test(number ?? '') ? comparable(number) : '';

export const hasTellingNumber = paper =>
  numberOf(paper).length >= TELLING_LENGTH;

const keysOf = paper => ({
  number: numberOf(paper),
  title: comparable(paper.title),
  holder: comparable(paper.holder),
});

const disagree = (one, other) => Boolean(one && other && one !== other);

function indexBy(entries, keyOf) {
  const index = new Map();
  for (const entry of entries) {
    const key = keyOf(entry);
    index
      .set(key, index.get(key) ?? [])
      .get(key)
      .push(entry);
  }
  return wanted => index.get(keyOf(wanted)) ?? [];
}

/**
 * Gives a function that finds the versions which a paper may be: `byNumber`, or
 * else `byName`, which is by title and holder among those with no other number.
 */
export function createMatcher(versions) {
  const entries = versions.map(version => ({...keysOf(version), version}));
  const withNumber = indexBy(
    entries.filter(({number}) => number),
    ({number}) => number,
  );
  const nameOf = ({title, holder}) => `${title} ${holder}`;
  const withName = indexBy(entries, nameOf);
  const withOnlyName = indexBy(
    entries.filter(({number}) => !number),
    nameOf,
  );

  return paper => {
    const keys = keysOf(paper);
    const sameNumber = withNumber(keys).filter(
      ({holder}) => !disagree(holder, keys.holder),
    );
    const sameTitleToo = sameNumber.filter(({title}) => title === keys.title);
    const byNumber =
      sameTitleToo.length > 0 || !hasTellingNumber(paper)
        ? sameTitleToo
        : sameNumber;
    return {
      byNumber: byNumber.map(({version}) => version),
      byName: (keys.number ? withOnlyName : withName)(keys).map(
        ({version}) => version,
      ),
    };
  };
}

/** The one document that has this paper's number, if there is just one. */
export const documentNumbered = (records, {number, title, holder}) => {
  const {document} = proposalFor(records, {number, title, holder});
  return numberOf({number}) &&
    document &&
    numberOf(document) === numberOf({number})
    ? document
    : null;
};

/**
 * What a paper with these values is to the documents here: {action, document}, to
 * 'attach' to or 'renew', or else 'add'. It `isDoubtful` if number or title differ.
 */
export function proposalFor(records, paper) {
  const mayMatch = text => (text ? foundBy(text, records.document) : []);
  const match = createMatcher(
    uniq([...mayMatch(comparable(paper.number)), ...mayMatch(paper.title)]),
  );
  const {byNumber} = match(paper);
  // A renewed paper often has a new number.
  const {byName} = match({...paper, number: null});
  const holder = comparable(paper.holder);
  const ofHolder = mayMatch(paper.holder).filter(
    each =>
      each.categoryId === paper.categoryId &&
      comparable(each.holder) === holder,
  );
  const current = versions =>
    versions.filter(({status}) => status !== 'archived');
  const found =
    [byNumber, current(byName), current(ofHolder)].find(
      versions => versions.length > 0,
    ) ?? [];
  const [version, other] = uniqBy(found, ({lastingId}) => lastingId);
  if (!version || other) {
    return {action: 'add'};
  }
  const document = latestVersionOf(id => records.byId.get(id), version.id);
  const isDoubtful =
    byNumber.length === 0 &&
    (!byName.includes(version) || disagree(numberOf(version), numberOf(paper)));
  return {action: actionOn(document, paper), document, isDoubtful};
}

export const actionOn = (document, paper) =>
  document.expiryDate && paper.expiryDate > document.expiryDate
    ? 'renew'
    : 'attach';
