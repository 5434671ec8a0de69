import {amount, day, line} from '@foredue/domain/schemas/fields';
import {inRange, maxBy} from 'es-toolkit';

// What the reader finds, by its name, and the form's field for each.
export const DOCUMENT_READINGS = {
  expiryDate: 'expiryDate',
  title: 'title',
  number: 'number',
  holder: 'holder',
  issuer: 'issuer',
  issueDate: 'issueDate',
  amount: 'renewalCost',
  currency: 'currency',
  categoryId: 'categoryId',
  noticeDays: 'noticeDays',
  noticeMonths: 'noticeMonths',
  autoRenewMonths: 'autoRenewMonths',
};

export const EXPENSE_READINGS = {
  amount: 'amount',
  currency: 'currency',
  title: 'title',
  dueDate: 'dueDate',
};

const KINDS = {
  expiryDate: 'day',
  issueDate: 'day',
  dueDate: 'day',
  amount: 'amount',
  number: 'code',
  title: 'text',
  issuer: 'text',
  holder: 'text',
};

const RULES = {day, amount, code: line, text: line};

/** A value with no kind can be taken or left, but not typed. It shows only when it was found. */
export const kindOfReading = name => KINDS[name];

export const checkReading = (name, value) =>
  RULES[KINDS[name]]?.safeParse(value) ?? {success: true, data: value};

export function confidenceOf({confidence}) {
  if (confidence >= 0.85) {
    return 'high';
  }
  return confidence >= 0.6 ? 'medium' : 'low';
}

const holds = (box, {x, y, width, height}) =>
  inRange(x + width / 2, box.x, box.x + box.width) &&
  inRange(y + height / 2, box.y, box.y + box.height);

/** What a tapped line {page, box, text} gives a field: its date, its figure, or its words without their label. */
export function valueInLine(name, {page, box, text}, dates) {
  const words = text.replace(/^[^:]*\p{L}[^:]*:\s*(?=\S)/u, '').trim();
  switch (KINDS[name]) {
    case 'day':
      return dates.find(each => each.page === page && holds(box, each.box))
        ?.value;
    case 'amount':
      return maxBy(
        words.match(/\d[\d.,]*\d|\d/g) ?? [],
        figure => figure.length,
      );
    case 'code':
      return words.match(/(?:\b[A-Z]{1,4} )?\S*\d.*/)?.[0] ?? words;
    default:
      return words;
  }
}
