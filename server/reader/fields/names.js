import {linesAbove, similarSize} from '../layout/page.js';
import {enclose} from '../layout/boxes.js';
import {
  findSpans,
  lineAfter,
  lineBefore,
  textWithout,
} from '../layout/spans.js';
import {JOINING_WORDS} from '../wording/documents.js';
import {
  LEGAL_FORM,
  NAME_LINKS,
  NOT_A_NAME,
  PARTY_LABELS,
  TRADE,
} from '../wording/parties.js';
import {attachLabels, findLabels} from './labels.js';

// Capitalised words with the small words between them. A full stop ends a name
// unless it closes an abbreviation, and a comma does unless a legal form follows.
const WORD =
  "\\(?(?:\\p{Lu}\\p{L}{0,3}\\.(?:\\p{L}{1,3}\\b\\.?)*|[\\p{Lu}\\p{Lo}][\\p{L}\\p{M}\\d'’&/-]*)\\)?";
const LINK = `(?: (?:(?:${NAME_LINKS}) ){0,2}|,? ?(?=(?:Inc|INC|LLC|LLP|Ltd|LTD|S\\.[AL])\\b))`;
const NAME = new RegExp(
  `(?<![\\p{L}\\d@.])(?:^\\d{1,3} )?${WORD}(?:${LINK}${WORD}){0,13}`,
  'gmu',
);

const ENDS_OPEN = new RegExp(`( (${JOINING_WORDS})|&)$`);
const STARTS_OPEN = new RegExp(`^(${JOINING_WORDS}) `);
const GENERIC_WORDS = new RegExp(
  `${LEGAL_FORM.source}|${TRADE.source}|\\b(the|private|liability)\\b`,
  'g',
);

/** The proper names on a page, each with the meaning that its label gives it. */
export function findNames(page) {
  const labels = findLabels(page, PARTY_LABELS).filter(
    label => !label.alone || /^ ?(:|$|\/)/.test(lineAfter(label)),
  );
  const names = findSpans(page, NAME, textWithout(page, labels)).filter(name =>
    /\p{L}.*\p{L}.*\p{L}/u.test(name.text),
  );
  return attachLabels(names, labels)
    .map(name =>
      ['column', 'left'].includes(name.side) ||
      (name.side === 'above' && !name.label.alone)
        ? {...name, meaning: undefined}
        : name,
    )
    .map(withFirstLine);
}

/** Whether a name says no more than "Insurance Company" or "Trading Ltd". */
export function isGeneric(folded) {
  return !/\p{L}{2}/u.test(folded.replace(GENERIC_WORDS, ''));
}

/** Whether a name is all that its line says, but for a number or a translation. */
export function fillsLine(name) {
  return !/[a-z]{3}/.test(lineBefore(name) + lineAfter(name));
}

/** A long name wraps, and leaves "Trading Ltd" or "and Industry" on a line of its own. */
function withFirstLine(name) {
  const [over] = linesAbove(name.page, name.line.box, 1);
  if (
    !over ||
    over.isProse ||
    !fillsLine(name) ||
    !similarSize(over, name.line) ||
    /[:\d]/.test(over.text) ||
    NOT_A_NAME.test(over.folded)
  ) {
    return name;
  }
  if (
    !isGeneric(name.folded) &&
    !ENDS_OPEN.test(over.folded) &&
    !STARTS_OPEN.test(name.line.folded)
  ) {
    return name;
  }
  const rest = name.page.text.slice(name.line.start, name.end);
  return {
    ...name,
    text: `${over.text} ${rest}`,
    folded: `${over.folded} ${name.folded}`,
    box: enclose([over.box, name.box]),
  };
}
