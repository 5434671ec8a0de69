import {NOBODY} from '@foredue/domain/filing';
import {formatDay, formatMoney} from '@foredue/domain/format';
import {formatPeriod} from '@foredue/domain/reports';
import {presentCategory} from '../categories/names.js';
import {categories} from '../categories/tables.js';
import {branches, companies} from '../companies/tables.js';
import {ofWorkspace} from '../core/access/membership.js';
import {selectVisible} from '../core/database/records.js';
import {translatorFor} from '../core/locales/index.js';
import {documents} from '../documents/tables.js';
import {members} from '../members/tables.js';

// What each column and filter of an export holds.
export const FIELD_TYPES = {
  title: 'text',
  number: 'text',
  issuer: 'text',
  holder: 'text',
  q: 'search',
  companyId: 'name',
  branchId: 'name',
  categoryId: 'name',
  responsibleUid: 'name',
  documentId: 'name',
  status: 'status',
  owed: 'owed',
  days: 'days',
  issueDate: 'day',
  noticeBy: 'day',
  noticeDecision: 'word',
  notStarted: 'flag',
  expiryDate: 'day',
  expiresFrom: 'day',
  expiresTo: 'day',
  dueDate: 'day',
  paidAt: 'day',
  from: 'day',
  to: 'day',
  renewalCost: 'amount',
  amount: 'amount',
  currency: 'text',
  renewedFor: 'amount',
  recurrenceEnd: 'day',
  recurrence: 'word',
  role: 'word',
  membership: 'word',
  kind: 'word',
  action: 'word',
  uid: 'name',
  createdBy: 'name',
  renewalStartedBy: 'name',
};

async function loadNames(context, {documentId}) {
  const namesIn = (table, id = table.id, name = table.name) =>
    context.db
      .select({id, name})
      .from(table)
      .where(ofWorkspace(context, table));
  const found = await Promise.all([
    namesIn(companies),
    namesIn(branches),
    context.db
      .select()
      .from(categories)
      .where(ofWorkspace(context, categories))
      .then(rows => rows.map(row => presentCategory(context, row))),
    namesIn(members, members.uid, members.displayName),
    documentId ? selectVisible(context, documents, documentId) : [],
  ]);
  return new Map(found.flat().map(each => [each.id, each.name ?? each.title]));
}

/** Fields and their values in words, in the language of the request. */
export async function fieldWordingFor(context, filters = {}) {
  const {language} = context;
  const translate = translatorFor(language);
  const t = (key, values) => translate(`reports.${key}`, values);
  const names = await loadNames(context, filters);
  // Translated once: looking one up for each row is a third of a CSV's time.
  const statuses = t('status', {returnObjects: true});
  const words = t('words', {returnObjects: true});
  const money = ({amount, currency}) => formatMoney(amount, currency, language);

  const byType = {
    text: text => text,
    search: query => query.replace(/\s+/g, ' '),
    name: id => names.get(id) ?? t(id === NOBODY ? 'nobody' : 'unknown'),
    flag: () => t('yes'),
    status: status => statuses[status],
    owed: () => statuses.owed,
    word: word => words[word],
    days: count => t('days', {count}),
    day: day => formatDay(day, language),
    amount: (amount, {currency}) => money({amount, currency}),
  };
  const label = field => t(`fields.${field}`);
  const value = (record, field) =>
    (record[field] ?? false) === false
      ? ''
      : byType[FIELD_TYPES[field]](record[field], record);

  return {t, label, value, money, nameOf: byType.name};
}

export async function wordingFor(context, report) {
  const {language} = context;
  const {t, label, value, money} = await fieldWordingFor(
    context,
    report.filters,
  );
  return {
    t,
    label,
    value,
    title: t(`titles.${report.type}`),
    filters: Object.keys(FIELD_TYPES)
      .filter(field => value(report.filters, field))
      .map(field => `${label(field)}: ${value(report.filters, field)}`),
    group: group => value(group, 'status') || formatPeriod(group, language),
    count: count => t(`counts.${report.kind}`, {count}),
    total: total => [total, ...total.others].map(money).join(' + '),
  };
}
