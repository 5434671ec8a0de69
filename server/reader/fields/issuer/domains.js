import {GENERIC_WORDS, SHARED_DOMAINS} from '../../wording/parties.js';
import {essenceOf} from '../essence.js';
import {initialsOf} from '../initials.js';

const ADDRESS =
  /(?:www\. ?|@ ?|https?: ?\/\/)([a-z\d.-]+)\.[a-z]{2,}|([a-z\d-]{4,})\.(?:com|org|gov)\b/g;
const MIN_LENGTH = 3;

/** The telling parts of a page's web and mail addresses: "acme" of www.acme.co.uk. */
export function domainsOn(page) {
  const parts = [...page.folded.matchAll(ADDRESS)]
    .flatMap(match => (match[1] ?? match[2]).split('.'))
    .map(essenceOf);
  return [...new Set(parts)].filter(
    part => part.length >= MIN_LENGTH && !SHARED_DOMAINS.includes(part),
  );
}

/** Whether a domain starts like the name, or with its initials. */
export function isDomainOf(name, domain) {
  const firstWord = essenceOf(name.split(' ')[0]).replace(GENERIC_WORDS, '');
  return (
    essenceOf(name).startsWith(domain.slice(0, 8)) ||
    [firstWord, initialsOf(name).slice(0, 4)].some(
      key => key.length >= MIN_LENGTH && domain.startsWith(key),
    )
  );
}
