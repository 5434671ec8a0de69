// An entry is put into words when it is read, so that it is in the reader's
// language and true of the document as it is now.
import {headlineOf} from '@foredue/domain/headlines';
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

function reminderText(t, {entry, document}, today) {
  const isUnattended = isEscalation(entry) && !document.renewalStartedAt;
  return t(isUnattended ? 'reminders.inboxNotStarted' : 'reminders.inbox', {
    headline: headlineOf(t, today, document),
    expiryDate: document.expiryDate,
  });
}

const TEXT_BY_KIND = {
  ...Object.fromEntries(
    ANNOUNCEMENT_KINDS.map(kind => [kind, announcementText]),
  ),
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

export const inboxText = ({language, today}, row) =>
  (TEXT_BY_KIND[row.entry.kind] ?? reminderText)(
    translatorFor(language),
    row,
    today,
  );
