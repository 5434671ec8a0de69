// Whom or what a paper is for: a person, a vehicle or a machine.
import {capitalize, compact} from 'es-toolkit';
import {findSpans, inProse, textWithout} from '../../text/layout/spans.js';
import {isLegible} from '../../text/layout/words.js';
import {WORDS} from '../../wording/index.js';
import {rank} from '../choose.js';
import {bareNameOf} from '../issuer/parties.js';
import {isIdentity, isVehiclePaper} from '../kind.js';
import {attachLabels, findLabels, labelTable} from '../labels/labels.js';
import {followsItsLabel} from '../labels/placement.js';
import {tidyText} from '../tidyText.js';

const PERSON_LABELS = labelTable({
  surnameLabel: {onCard: true},
  givenNameLabel: {onCard: true},
  cardNameLabel: {onCard: true, isVague: true, alone: true},
  personLabel: {},
});
const PLATE_LABELS = labelTable({
  plateLabel: {},
  vehicleNumberLabel: {alone: true},
});
const MACHINE_LABELS = labelTable({
  machineLabel: {alone: true},
  serialLabel: {},
});

const NAME = /(?<=^[ :.]*)\p{Lu}[\p{L}'’.,-]+( \p{L}[\p{L}'’.,-]*){0,4}$/gmu;
const PLATE =
  /(?<=^[ :.#]*)(?=.{0,9}\d)[A-Z\d]{1,10}([ /-][A-Z\d]{1,5}){0,3}(?!\S)/gm;
const ENTRY = /(?<=^[ :.#]*)[\p{Lu}\d][^\n:]{2,50}$/gmu;

// A zone's fillers are often lost, or read as these letters.
const MISREAD_FILLERS = /^[<ackse]*$/;
const MAX_WORD_LENGTH = 14;

export function holderCandidates(paper) {
  const {front, kind, heading, zone, companyNames} = paper;
  const ownNames = companyNames.map(bareNameOf);
  const candidates = [
    ...(zone?.name ? zoneHolder(zone.name, front) : []),
    ...front.flatMap(page => peopleOn(page, isIdentity(kind))),
    ...(isVehiclePaper(paper) ? front.flatMap(platesOn) : []),
    ...(WORDS.machineTitle.test(heading) ? machineOn(front[0]) : []),
  ];
  return rank(
    'holder',
    candidates.filter(({value}) => !ownNames.includes(bareNameOf(value))),
  );
}

/** The values of this shape that follow one of the table's labels in a form. */
function entriesOn(page, table, shape, options) {
  const labels = findLabels(page, table, options).filter(
    label => !inProse(label),
  );
  const values = findSpans(page, shape, textWithout(page, labels)).filter(
    isLegible,
  );
  return attachLabels(values, labels).filter(
    entry => followsItsLabel(entry) && !entry.isLoose,
  );
}

/** The name has no check digit, so the printed words vouch for it, and show where its fillers are. */
function zoneHolder({value, span}, pages) {
  const printed = pages
    .flatMap(page => page.lines)
    .filter(line => line !== span.line)
    .flatMap(line => line.folded.match(/[a-z]{3,}/g) ?? [])
    .sort((a, b) => b.length - a.length);
  const [name] = value
    .toLowerCase()
    .replace(/<<<.*/, '')
    .split(new RegExp(`(${printed.join('|') || '$'})`))
    .map((part, index) =>
      index > 0 && index % 2 === 0 && MISREAD_FILLERS.test(part)
        ? '<'.repeat(part.length || 1)
        : part,
    )
    .join('')
    .split(/<<<|<+$/);
  const [surname, ...givenNames] = name.split(name.includes('<<') ? '<<' : '<');
  const words = compact([...givenNames, surname].join('<').split('<'));
  const alsoPrinted = words.every(word => printed.includes(word));
  const isRunTogether =
    !name.includes('<<') || words.some(word => word.length > MAX_WORD_LENGTH);
  const signs = {
    inZone: true,
    alsoPrinted,
    illegible: !alsoPrinted && isRunTogether,
  };
  const certainty = alsoPrinted ? 1 : span.certainty;
  return words.length > 1
    ? [{value: words.map(capitalize).join(' '), span, signs, certainty}]
    : [];
}

function peopleOn(page, isCard) {
  const names = entriesOn(page, PERSON_LABELS, NAME, {isCard}).filter(
    ({folded}) =>
      !WORDS.genericName.test(folded) && !WORDS.notAName.test(folded),
  );
  const [given, surname, whole] = [
    ['givenNameLabel'],
    ['surnameLabel'],
    ['personLabel', 'cardNameLabel'],
  ].map(cues => names.find(({cue}) => cues.includes(cue)));
  const parts = compact(given && surname ? [given, surname] : [whole]);
  const value = tidyText(parts.map(({text}) => text).join(' ')).replace(
    /\p{Lu}{2,}/gu,
    capitalize,
  );
  return value ? [{value, span: parts.at(-1), signs: {person: true}}] : [];
}

function platesOn(page) {
  return entriesOn(page, PLATE_LABELS, PLATE)
    .filter(({text}) => text.length > 3 && /\d/.test(text))
    .map(span => ({value: span.text, span, signs: {[span.cue]: true}}));
}

/** What it is, and its serial number to tell it from others like it. */
function machineOn(page) {
  const entries = entriesOn(page, MACHINE_LABELS, ENTRY);
  const span = entries.find(({cue}) => cue === 'machineLabel');
  const serial = entries.find(
    ({cue, text}) => cue === 'serialLabel' && /\d/.test(text),
  );
  const value = tidyText(compact([span?.text, serial?.text]).join(' '));
  return span ? [{value, span, signs: {machine: true}}] : [];
}
