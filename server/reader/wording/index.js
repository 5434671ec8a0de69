// A paper may mix languages, so each list is the sum of what they all give it.
// en/ says what each list is for, and phrases.js explains the notation.
import {mapValues} from 'es-toolkit';
import ar from './ar.js';
import common from './common.js';
import de from './de.js';
import enDates from './en/dates.js';
import enDocuments from './en/documents.js';
import enMoney from './en/money.js';
import enParties from './en/parties.js';
import enTerms from './en/terms.js';
import es from './es.js';
import fr from './fr.js';
import hi from './hi.js';
import nl from './nl.js';
import {anyOf} from './phrases.js';
import ru from './ru.js';

const en = {...enDates, ...enDocuments, ...enMoney, ...enParties, ...enTerms};
const LANGUAGES = [en, es, fr, de, nl, ru, ar, hi, common];
const LISTS = Object.assign({}, ...LANGUAGES);
const LIST_NAME = /\{([a-z]+)\}/gi;

/** For each list, a pattern to test folded text with. */
export const WORDS = mapValues(LISTS, (_, name) => anyOf(phrasesOf(name)));

/** The same patterns, to find or replace every match with. */
export const EVERY = mapValues(WORDS, pattern => new RegExp(pattern, 'gm'));

export function phrasesOf(name) {
  return LANGUAGES.flatMap(language => language[name]?.split('\n') ?? []).map(
    line =>
      line
        .trim()
        .replace(LIST_NAME, (_, other) => `(${phrasesOf(other).join('|')})`),
  );
}

/** A list of plain words, as one array for each language that has it. */
export function wordsByLanguage(name) {
  return LANGUAGES.filter(language => language[name]).map(language =>
    language[name].split(/\||\n */),
  );
}

export function wordsOf(name) {
  return wordsByLanguage(name).flat();
}
