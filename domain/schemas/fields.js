// The rules of single values. Every message is a key of ../locales.
import {isPlainObject, mapValues} from 'es-toolkit';
import {z} from 'zod';
import {withoutInvisibles} from '../characters.js';
import {FIRST_DAY, LAST_DAY} from '../dates.js';
import {FILE_TYPES} from '../files.js';
import {NOBODY} from '../filing.js';
import {CURRENCIES} from '../money.js';
import {MAX_REMINDER_DAYS} from '../reminders.js';
import {plainAmount, readAmount} from '../typedAmounts.js';

const isBlank = value => typeof value === 'string' && value.trim() === '';

z.config({
  customError: ({input}) =>
    input === undefined || input === null || isBlank(input)
      ? 'required'
      : 'invalid',
});

/** An empty box in a form means the same as null. */
export const orNull = schema =>
  z.preprocess(value => (isBlank(value) ? null : value), schema.nullable());

// PostgreSQL can store neither NUL nor half of a surrogate pair.
const isStorable = value =>
  !value.includes('\0') && !/[\uD800-\uDFFF]/u.test(value);

export const text = z.string().refine(isStorable, 'characters').trim();

export const line = text
  .overwrite(value => value.replace(/\s+/g, ' '))
  .min(1, 'required')
  .max(120, 'max120');

export const longText = text.max(2000, 'max2000');

export const notes = longText.nullable().transform(value => value ?? '');

export const id = z.guid().toLowerCase();

// One mailbox and no more: nothing in it can start a name, a comment or a list.
const ATOM = "[\\p{L}\\p{M}\\p{N}!#$%&'*+/=?^_`{|}~-]+";
const LABEL = '[\\p{L}\\p{N}][\\p{L}\\p{M}\\p{N}-]*';
const ADDRESS = new RegExp(
  `^${ATOM}(\\.${ATOM})*@(${LABEL}\\.)+\\p{L}[\\p{L}\\p{M}\\p{N}-]+$`,
  'u',
);

export const email = z
  .string()
  .overwrite(typed => withoutInvisibles(typed).normalize())
  .trim()
  .toLowerCase()
  .min(1, 'required')
  .max(254, 'email')
  .pipe(z.string().regex(ADDRESS, 'email'));

export const day = z
  .string()
  .trim()
  .pipe(z.iso.date('day'))
  .refine(value => value >= FIRST_DAY && value <= LAST_DAY, 'dayRange');

export const currency = z
  .string()
  .trim()
  .toUpperCase()
  .refine(code => CURRENCIES.includes(code), 'currency');

const positiveAmount = whenZero =>
  z
    .union([z.string(), z.number()])
    .transform(String)
    .pipe(z.string().trim().min(1, 'required').max(40, 'amountTooLarge'))
    .transform((typed, check) => {
      const read = readAmount(typed);
      if (read.problem) {
        check.addIssue(
          read.problem === 'amountNotPositive' ? whenZero : read.problem,
        );
      }
      return read.amount;
    });

export const amount = positiveAmount('amountNotPositive');

export const cost = orNull(positiveAmount('costNotPositive'));

const AMOUNT_FIELDS = ['amount', 'cost', 'renewalCost'];

/** Reads a record's amounts as they are meant in its language and currency. */
export const withTypedAmounts = (schema, {language, currency: usual}) =>
  z.preprocess(
    values =>
      isPlainObject(values)
        ? mapValues(values, (value, name) =>
            AMOUNT_FIELDS.includes(name) && typeof value === 'string'
              ? plainAmount(value, {
                  language,
                  currency: currency.safeParse(values.currency).data ?? usual,
                })
              : value,
          )
        : values,
    schema,
  );

export const reminderDay = z
  .int('reminderDay')
  .min(1, 'reminderDay')
  .max(MAX_REMINDER_DAYS, 'reminderDay');

export const wholeNumberUpTo = (most, problem) =>
  z.int(problem).min(1, problem).max(most, problem);

/** A member's uid, or nobody. */
export const responsibleFilter = z.union([z.literal(NOBODY), id]);

export const reminderDays = z
  .array(reminderDay)
  .max(12, 'tooManyReminders')
  .transform(days => [...new Set(days)].sort((a, b) => b - a));

export const fileKey = z
  .string()
  .regex(
    new RegExp(`^[0-9a-f-]{36}\\.(${Object.keys(FILE_TYPES).join('|')})$`),
  );

const single = z.union([z.string(), z.number(), z.boolean()]).nullish();

/** The values that an edit's author saw before changing them. */
export const previous = z.record(z.string(), single.or(z.array(single)));

/** Adds the rule that one day, when given, is not before another. */
export const withDaysInOrder = (schema, [earlier, later], message) =>
  schema.refine(
    values =>
      !values[earlier] || !values[later] || values[earlier] <= values[later],
    {path: [later], message},
  );
