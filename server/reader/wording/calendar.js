// English, Spanish, then German, Dutch and French; without accents.
export const MONTH_NAMES = [
  'january jan enero ene januar januari janvier',
  'february feb febrero februar februari fevrier',
  'march mar marzo marz maart mars',
  'april apr abril abr avril',
  'may mayo mai mei',
  'june jun junio juni juin',
  'july jul julio juli juillet',
  'august aug agosto ago augustus aout',
  'september sept sep set septiembre setiembre septembre',
  'october oct octubre oktober okt octobre',
  'november nov noviembre novembre',
  'december dec diciembre dic dezember dez decembre',
].map(names => names.split(' '));

// Each list counts up from one. A hyphen stands for a hyphen or a space.
const COUNTING = [
  `one two three four five six seven eight nine ten eleven twelve thirteen
   fourteen fifteen sixteen seventeen eighteen nineteen twenty twenty-one
   twenty-two twenty-three twenty-four twenty-five twenty-six twenty-seven
   twenty-eight twenty-nine thirty`,
  `first second third fourth fifth sixth seventh eighth ninth tenth eleventh
   twelfth thirteenth fourteenth fifteenth sixteenth seventeenth eighteenth
   nineteenth twentieth twenty-first twenty-second twenty-third twenty-fourth
   twenty-fifth twenty-sixth twenty-seventh twenty-eighth twenty-ninth
   thirtieth thirty-first`,
  `uno dos tres cuatro cinco seis siete ocho nueve diez once doce trece catorce
   quince dieciseis diecisiete dieciocho diecinueve veinte veintiuno veintidos
   veintitres veinticuatro veinticinco veintiseis veintisiete veintiocho
   veintinueve treinta treinta-y-uno`,
  'un',
  'primero',
].map(list => list.split(/\s+/));

// The longer terms, in months or days.
const LARGER = {
  'thirty-six': 36,
  'forty-eight': 48,
  sixty: 60,
  ninety: 90,
  'treinta-y-seis': 36,
  'cuarenta-y-ocho': 48,
  sesenta: 60,
  noventa: 90,
};

const WORDS_AND_VALUES = [
  ...COUNTING.flatMap(words => words.map((word, index) => [word, index + 1])),
  ...Object.entries(LARGER),
];
const NUMBERS = new Map(
  WORDS_AND_VALUES.map(([word, value]) => [word.replaceAll('-', ''), value]),
);

/** The source of a pattern for a small number in words. */
export const NUMBER_WORD = WORDS_AND_VALUES.map(([word]) => word)
  .sort((a, b) => b.length - a.length)
  .join('|')
  .replaceAll('-', '[ -]?');

/** The value of digits, or of a match of NUMBER_WORD. */
export function numberFrom(text) {
  const closedUp = text.replace(/[ -]/g, '');
  return NUMBERS.get(closedUp) ?? Number(closedUp);
}

/** The source of a pattern for the words that join a date's parts. */
export const DATE_LINKS =
  '(?:(?:this )?d[ae]y ?)?o[ft]|a\\.d|in the year|(?:dias )?del mes de|del? ?ano|del?';

export const ENGLISH_MONTHS = MONTH_NAMES.map(([name]) => name);
const ENGLISH_MONTH = ENGLISH_MONTHS.join('|');

/** Two words of a date that was typed into a form's blanks: "19th … day of May … 20 26". */
export const DATE_OVER_BLANKS = new RegExp(
  `^(\\d\\d?(st|nd|rd|th) day|of (${ENGLISH_MONTH})|(${ENGLISH_MONTH}),? 20(\\d\\d)?),?$`,
);

/** "12:01", "12.01 a.m.", "24 horas". */
export const TIME_OF_DAY =
  /\d\d?([:.]\d\d){0,2} ?([ap]\.? ?m|hs?|hrs|hours|horas|noon)\b|\d\d?(:\d\d){1,2}/g;

export const HIJRI_DATE =
  /\b(14\d\d([/-]\d\d?){2}|(\d\d?[/-]){2}14\d\d)( ?a?h)?\b/g;
