// A person's name may stand in several columns, such as "First name" and "Surname".
import {compact} from 'es-toolkit';
import {LINKING_WORDS} from './vocabulary/dateHeaders.js';
import {NAME_PARTS, PEOPLE} from './vocabulary/headers.js';
import {keyOf} from './words.js';

const PARTS = Object.keys(NAME_PARTS);

function partOf({header = ''}) {
  const key = keyOf(header.replace(/['’(]s\b/gi, ''))
    .split(' ')
    .filter(word => !LINKING_WORDS.is(word) && !PEOPLE.is(word))
    .join(' ');
  return PARTS.find(part => NAME_PARTS[part].is(key));
}

export const isNamePart = column => partOf(column) !== undefined;

export const areOneName = (one, other) =>
  isNamePart(one) && isNamePart(other) && partOf(one) !== partOf(other);

/** The columns that together make a name, in the order in which it is said. */
export function namePartsIn(columns) {
  const columnOf = part => columns.find(column => partOf(column) === part);
  // Beside "First name", a plain "Name" is the whole name or something else's.
  const first = columnOf('first') ?? columnOf('plain');
  const others = ['middle', 'third', 'family', 'secondFamily'].map(columnOf);
  return first && others.some(Boolean) ? compact([first, ...others]) : [];
}
