// An entry is put into words when it is read, so that it is in the reader's
// language and true of the document as it is now.
import {outcomeOf} from '@foredue/domain/deadlines';
import {formatMoney} from '@foredue/domain/format';
import {
  headlineOf,
  otherwiseText,
  sentencesOf,
} from '@foredue/domain/headlines';
import {isEscalation} from '@foredue/domain/reminders';
import {translatorFor} from '../core/locales/index.js';
import {
  ANNOUNCEMENT_KINDS,
  announcementText,
} from '../documents/announcements.js';
import {summaryCounts} from '../reminders/wording.js';

const MAX_QUOTED = 120;

const graphemes = new Intl.Segmenter();

/** The start of a message on one line, never cut inside a letter or an emoji. */
function quoteFrom(message) {
  const line = message.replace(/\s+/g, ' ');
  const firstLeftOut = [...graphemes.segment(line)][MAX_QUOTED];
  return firstLeftOut ? `${line.slice(0, firstLeftOut.index)}…` : line;
}

function reminderText(t, {entry, item}, {today, language}) {
  const values = {
    headline: headlineOf(t, today, item),
    otherwise: otherwiseText(t, today, item),
    expiryDate: item.expiryDate,
  };
  if (item.amount) {
    return t('reminders.inboxPayment', {
      ...values,
      amount: formatMoney(item.amount, item.currency, language),
    });
  }
  if (values.otherwise || outcomeOf(item) !== 'expires') {
    return sentencesOf(t, today, item);
  }
  const isUnattended = isEscalation(entry) && !item.renewalStartedAt;
  return t(
    isUnattended ? 'reminders.inboxNotStarted' : 'reminders.inbox',
    values,
  );
}

const TEXT_BY_KIND = {
  ...Object.fromEntries(
    [...ANNOUNCEMENT_KINDS, 'assigned', 'handedOver'].map(kind => [
      kind,
      announcementText,
    ]),
  ),
  renewed: (t, {item, entry}) =>
    `${t('reminders.renewed', {...item, ...entry.details})}.`,
  test: t => t('reminders.test.heading'),
  restored: t => t('mail.restored.inbox'),
  summary: (t, {entry}) =>
    t('summary.inbox', {counts: summaryCounts(t, entry.details)}),
  mention: (t, {document, author, message}) =>
    t(document ? 'messages.mentionOnDocument' : 'messages.mentionInGeneral', {
      author,
      title: document?.title,
      quote: quoteFrom(message),
    }),
};

export const inboxText = (context, row) =>
  (TEXT_BY_KIND[row.entry.kind] ?? reminderText)(
    translatorFor(context.language),
    row,
    context,
  );
