// A letter is {language, subject, heading, intro, code?, sections?, action?,
// footer, unsubscribeUrl?}. Its text and HTML parts are made from that one
// description. A section is {title?, items, count}, and says how many it leaves out.

import {translatorFor} from '../locales/index.js';
import {renderHtml} from '../templates/index.js';

export const MAX_LISTED = 80;

// Gmail clips a message at about 102 kB. Headers and line breaks take the rest.
const MAX_ENCODED_BYTES = 90_000;

/** At worst, in quoted-printable. */
const encodedSizeOf = content =>
  content.length + 3 * Buffer.byteLength(content.replace(/[ -<>-~]/g, ''));

const itemText = ({title, status, lines, url}) =>
  [title, status, ...lines, url].join('\n');

const textOf = ({heading, intro, code, sections, action, footer}) =>
  [
    heading,
    intro,
    code,
    ...sections.flatMap(({title, items, more}) => [
      title,
      ...items.map(itemText),
      more,
    ]),
    action && `${action.label}: ${action.url}`,
    footer,
  ]
    .filter(Boolean)
    .join('\n\n');

export function renderLetter(
  {sections = [], ...description},
  most = MAX_LISTED,
) {
  const t = translatorFor(description.language);
  const letter = {
    ...description,
    sections: sections.map(({title, items, count}) => ({
      title,
      items: items.slice(0, most),
      more: count > most && t('reminders.more', {more: count - most}),
    })),
  };
  const text = textOf(letter);
  const html = renderHtml('letter', letter).replace(/^ +/gm, '');
  return encodedSizeOf(text + html) > MAX_ENCODED_BYTES && most > 1
    ? renderLetter({...description, sections}, Math.floor(most * 0.75))
    : {subject: letter.subject, text, html};
}
