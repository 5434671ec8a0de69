// Some changes silence a document's reminders, so nobody makes one unnoticed.
import {LAST_DAY} from '@foredue/domain/dates';
import {noticeByOf} from '@foredue/domain/deadlines';
import {canSee} from '@foredue/domain/permissions';
import {isPutOff} from '@foredue/domain/renewal';
import {eq, gte, inArray, lt, ne} from 'drizzle-orm';
import {compact, groupBy, pick} from 'es-toolkit';
import {ofWorkspace} from '../core/access/membership.js';
import {teamOf} from '../members/members.js';
import {members} from '../members/tables.js';
import {notifications} from '../notifications/tables.js';
import {announceAssignments, notify} from '../notifications/writes.js';

export const ANNOUNCEMENT_KINDS = [
  'postponed',
  'expiryRemoved',
  'archived',
  'deleted',
  'noticeGiven',
  'noticeShortened',
  'autoRenewalSet',
];

function hasShorterNotice({before, after}) {
  const withOldPeriod = noticeByOf({...before, expiryDate: after.expiryDate});
  return (
    Boolean(withOldPeriod) && (noticeByOf(after) ?? LAST_DAY) > withOldPeriod
  );
}

const kindsOf = ({before, after}) =>
  after
    ? compact([
        after.notRenewing && !before.notRenewing && 'archived',
        before.expiryDate && !after.expiryDate && 'expiryRemoved',
        isPutOff(before, after) && 'postponed',
        after.noticeDecision === 'given' &&
          before.noticeDecision !== 'given' &&
          'noticeGiven',
        hasShorterNotice({before, after}) && 'noticeShortened',
        after.autoRenewMonths &&
          after.autoRenewMonths !== before.autoRenewMonths &&
          'autoRenewalSet',
      ])
    : ['deleted'];

function entryAbout([{before, after}, ...others], reader) {
  const opensIt = after && others.length === 0 && canSee(reader, after);
  return {
    details: {
      ...pick(before, ['lastingId', 'title']),
      more: others.length,
      from: before.expiryDate,
      to: after?.expiryDate,
    },
    ...(opensIt && {targetId: after.id, documentId: after.lastingId}),
  };
}

/** Tells the Owners and those responsible of each {before, after}, with one entry a kind. */
export async function announceChanges(context, changes) {
  await announceAssignments(context, changes);
  const byKind = Object.entries(
    groupBy(
      changes.flatMap(change =>
        kindsOf(change).map(kind => ({...change, kind})),
      ),
      ({kind}) => kind,
    ),
  );
  if (byKind.length === 0) {
    return;
  }
  const others = await teamOf(
    context,
    eq(members.status, 'active'),
    ne(members.uid, context.uid),
  );
  const entries = others.flatMap(reader =>
    byKind.flatMap(([kind, all]) => {
      const {uid, role} = reader;
      const theirs = all.filter(
        ({before, after}) =>
          role === 'owner' ||
          [before.responsibleUid, after?.responsibleUid].includes(uid),
      );
      return theirs.length > 0
        ? {uid, kind, authorUid: context.uid, ...entryAbout(theirs, reader)}
        : [];
    }),
  );
  await notify(context, entries);
}

const UNSET = {
  responsibleUid: null,
  autoRenewMonths: null,
  noticeDecision: null,
};

export const announceAdditions = (context, added) =>
  announceChanges(
    context,
    added.map(after => ({before: {...after, ...UNSET}, after})),
  );

export const announcementText = (t, {entry: {kind, details}, author, item}) =>
  t(`announcements.${kind}`, {
    title: t('announcements.erased'),
    ...details,
    ...(item && {title: item.name}),
    author: author || t('announcements.formerMember'),
    context: details.more > 0 ? 'several' : undefined,
  });

/** The rows for announcementText that the context's member got between two instants. */
export const selectAnnouncements = (context, from, to) =>
  context.db
    .select({entry: notifications, author: members.displayName})
    .from(notifications)
    .leftJoin(
      members,
      ofWorkspace(context, members, eq(members.uid, notifications.authorUid)),
    )
    .where(
      ofWorkspace(
        context,
        notifications,
        eq(notifications.uid, context.member.uid),
        inArray(notifications.kind, ANNOUNCEMENT_KINDS),
        gte(notifications.createdAt, from),
        lt(notifications.createdAt, to),
      ),
    )
    .orderBy(notifications.position);
