// A letter is {language, subject, heading, intro, code?, sections?, action?,
// footer}. Its text and HTML parts are made from that one description.
import {renderHtml} from '../templates/index.js';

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

export function renderLetter(description) {
  const letter = {sections: [], ...description};
  return {
    subject: letter.subject,
    text: textOf(letter),
    html: renderHtml('letter', letter),
  };
}
