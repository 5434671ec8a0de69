// Some changes silence a document's reminders, so nobody makes one unnoticed.
import {canSee} from '@foredue/domain/permissions';
import {isPutOff} from '@foredue/domain/renewal';
import {eq, gte, inArray, lt, ne} from 'drizzle-orm';
import {groupBy, pick} from 'es-toolkit';
import {ofWorkspace} from '../core/access/membership.js';
import {teamOf} from '../members/members.js';
import {members} from '../members/tables.js';
import {notifications} from '../notifications/tables.js';
import {notify} from '../notifications/writes.js';

export const ANNOUNCEMENT_KINDS = [
  'postponed',
  'expiryRemoved',
  'archived',
  'deleted',
];

function kindOf({before, after}) {
  if (!after) {
    return 'deleted';
  }
  if (after.notRenewing && !before.notRenewing) {
    return 'archived';
  }
  if (before.expiryDate && !after.expiryDate) {
    return 'expiryRemoved';
  }
  return isPutOff(before, after) ? 'postponed' : null;
}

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
  const byKind = Object.entries(groupBy(changes.filter(kindOf), kindOf));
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

export const announcementText = (t, {entry: {kind, details}, author}) =>
  t(`announcements.${kind}`, {
    title: t('announcements.erased'),
    ...details,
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
