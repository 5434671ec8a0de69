// The machine-readable zone of a passport, visa or card (ICAO 9303). Recognition
// drops and garbles its fillers, so the lines are rebuilt around the two dates,
// and only what its own check digit bears out is believed.
import {compact, uniq} from 'es-toolkit';
import {parse, states} from 'mrz';
import {linesAbove, linesBelow} from '../../text/layout/page.js';
import {spanAt} from '../../text/layout/spans.js';
import {WORDS} from '../../wording/index.js';
import {dayOf} from '../dates/days.js';

// The birth, the sex and the expiry.
const DATES = /[\dOI]{7}[MFXH<][\dOI]{6}[\dOI<]/;
const DIGITS = {D: 0, S: 5};
const MIN_LINE_LENGTH = 10;
// A card's zone has three short lines; a passport's or a visa's has two.
const CARD_WIDTH = 30;
const PASSPORT_WIDTH = 44;
// In text heights.
const LINE_REACH = 2;

/** The first zone on the pages, as a span with `kind`, `expiry`, `birth`, `number`, `state` and `name`. */
export function findZone(pages) {
  return pages
    .flatMap(page =>
      page.lines
        .filter(line => DATES.test(codeOf(line)))
        .map(line => readZone(page, line)),
    )
    .find(isChecked);
}

/** One check digit in ten holds by chance, so a zone needs two, or one and its fillers. */
function isChecked({expiry, birth, number, code}) {
  return compact([expiry, birth, number, code.includes('<<')]).length >= 2;
}

function codeOf(line) {
  return (line?.text ?? '').toUpperCase().replace(/[^A-Z\d<]/g, '');
}

function readZone(page, line) {
  const isCode = other =>
    codeOf(other).length >= MIN_LINE_LENGTH && /\w{3}/.test(other.text);
  const over = linesAbove(page, line.box, LINE_REACH).find(isCode);
  const under = linesBelow(page, line.box, LINE_REACH).find(isCode);
  const [top, middle] = [codeOf(over), codeOf(line)];
  const {0: dates, index} = middle.match(DATES);
  const isCard = index < MIN_LINE_LENGTH;

  const readings = withDigits(isCard ? top.slice(5) : middle.slice(0, 10)).map(
    number =>
      isCard
        ? checkedFields([`I<UTO${number}`, dates, ''], CARD_WIDTH)
        : checkedFields(['P<UTO', `${number}UTO${dates}`], PASSPORT_WIDTH),
  );
  const fields = readings.find(({number}) => number) ?? readings[0];
  const on = (source, value) =>
    source && value && {value, span: spanAt(page, source.start, source.end)};
  const twoLineKind =
    {P: 'passport', V: 'visa'}[top[0] ?? 'P'] ??
    (WORDS.visaNoun.test(page.folded) ? 'visa' : 'card');
  return {
    ...spanAt(page, line.start, line.end),
    ...fields,
    certainty: 1,
    kind: isCard ? 'card' : twoLineKind,
    code: top + middle,
    lines: [over, line, isCard && under],
    number: on(isCard ? over : line, fields.number),
    state: on(
      over,
      states[top.slice(2, 5).replaceAll('<', '')]?.split(' (')[0],
    ),
    name: isCard ? on(under, codeOf(under)) : on(over, top.slice(5)),
  };
}

/** A number as it was read, and with letters taken for the digits that they look like. */
function withDigits(code) {
  const zeros = code.replaceAll('O', '0');
  const digits = zeros.replace(/(?<=\d)[DS](?=\d)/g, letter => DIGITS[letter]);
  return uniq([code, zeros, digits]);
}

function checkedFields(lines, width) {
  const padded = lines.map(line => line.slice(0, width).padEnd(width, '<'));
  const {fields} = parse(padded, {autocorrect: true});
  const checked = name => (fields[`${name}CheckDigit`] ? fields[name] : null);
  const dayIn = name =>
    checked(name) && dayOf(...checked(name).match(/../g).map(Number));
  return {
    number: checked('documentNumber'),
    expiry: dayIn('expirationDate'),
    birth: dayIn('birthDate'),
  };
}
