import {countBy, intersection, sortBy} from 'es-toolkit';
import {CURRENCIES, CURRENCY} from '../../wording/currencies.js';
import {rank} from '../choose.js';

const MARK = new RegExp(CURRENCY, 'g');
const THREE_DECIMAL_CODES = ['KWD', 'BHD', 'OMR', 'JOD', 'TND'];

/** The currencies' signs, codes and names in folded text, the commonest first. */
export function marksOn(text) {
  const counts = countBy(text.match(MARK) ?? [], mark => mark);
  return sortBy(Object.keys(counts), [mark => -counts[mark]]);
}

export function hasThreeDecimals(mark) {
  return (
    intersection(CURRENCIES.get(mark) ?? [], THREE_DECIMAL_CODES).length > 0
  );
}

/** An amount's currency is marked on the figure, on its label, or elsewhere on its page. */
export function currencyCandidates({currency}, amount) {
  if (!amount) {
    return [];
  }
  const {span} = amount;
  const onPage = marksOn(span.page.folded);
  const ownMark = span.mark ?? marksOn(span.label?.line.folded ?? '')[0];
  const codes = CURRENCIES.get(ownMark ?? onPage[0]) ?? [];
  const signsOf = (code, index) => ({
    ownMark: Boolean(ownMark),
    markOnPage: !ownMark,
    onlyMeaning: codes.length === 1,
    usualMeaning: index === 0,
    codeOnPage: codes.length > 1 && onPage.includes(code.toLowerCase()),
    workspaces: code === currency,
  });
  return rank(
    'currency',
    codes.map((value, index) => ({value, span, signs: signsOf(value, index)})),
  );
}
