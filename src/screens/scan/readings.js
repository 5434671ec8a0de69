import {amount, day, line} from '@foredue/domain/schemas/fields';
import {inRange, uniq} from 'es-toolkit';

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

const FIGURE = /\d{1,3}(?: \d{3})+(?:[.,]\d\d)?\b|\d[\d.,]*\d|\d/g;
const CODE = /(?:\b[A-Z]{1,4} )?[^\s:]*\d[^\s:]*(?: \d+\b(?!\S))*/g;

/** What a tapped line {page, box, text} can give a field: its dates, figures or codes, or its words without their label. */
export function valuesInLine(name, {page, box, text}, dates) {
  switch (KINDS[name]) {
    case 'day':
      return dates
        .filter(each => each.page === page && holds(box, each.box))
        .map(({value}) => value);
    case 'amount':
      return uniq(text.match(FIGURE) ?? []);
    case 'code':
      return uniq(text.match(CODE) ?? [text]);
    default:
      return [text.replace(/^[^:\d]+:\s*(?=\S)/, '')];
  }
}
