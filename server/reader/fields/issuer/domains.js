import {EVERY, WORDS} from '../../wording/index.js';
import {essenceOf} from '../../wording/phrases.js';
import {initialsOf} from '../tidyText.js';

const ADDRESS =
  /(?:www\. ?|@ ?|https?: ?\/\/)([a-z\d.-]+)\.[a-z]{2,}|([a-z\d-]{4,})\.(?:com|org|gov)\b/g;
const MIN_LENGTH = 3;

/** The telling parts of a page's web and mail addresses: "acme" of www.acme.co.uk. */
export function domainsOn(page) {
  const parts = [...page.folded.matchAll(ADDRESS)]
    .flatMap(match => (match[1] ?? match[2]).split('.'))
    .map(essenceOf);
  return [...new Set(parts)].filter(
    part => part.length >= MIN_LENGTH && !WORDS.sharedDomain.test(part),
  );
}

/** Whether any of the domains starts like the name, or with its initials. */
export function ownsOneOf(domains, name) {
  const essence = essenceOf(name);
  const firstWord = essenceOf(name.split(' ')[0]).replace(
    EVERY.genericName,
    '',
  );
  const keys = [firstWord, initialsOf(name).slice(0, 4)].filter(
    key => key.length >= MIN_LENGTH,
  );
  return domains.some(
    domain =>
      essence.startsWith(domain.slice(0, 8)) ||
      keys.some(key => domain.startsWith(key)),
  );
}
