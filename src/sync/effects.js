// What an edit will do to the records, so that it can be shown at once. An effect
// is {seen, gone}: the records as they become, and those that go. The copy may
// already hold an edit's result, so making one twice changes nothing.
import {changeFileKeys} from '@foredue/domain/files';
import {recordOf, versionsOf, withChanges} from '@foredue/domain/records';
import {
  renewalExpenseOf,
  renewedVersion,
  withConsequences,
} from '@foredue/domain/renewal';
import {compact, omit} from 'es-toolkit';
import {bodyToSend} from './attachments';
import {isAboutRecord, isTakenBack} from './edits';
import {laterEffectOf, unpaidAfter, withItsSeries} from './seriesEffects';

const BLANK_EXPENSE = {kind: 'expense', status: 'unpaid', recurrence: 'none'};

// The parts of a body that tell the server what to do, and are no fields.
const INSTRUCTIONS = [
  'previous',
  'previousOfLater',
  'addFileKeys',
  'removeFileKeys',
  'renewalStarted',
  'pastPaid',
];

function changed(record, {body, madeAt, authorUid}, {today}) {
  const values = omit(body, INSTRUCTIONS);
  const next = {...record, ...values};
  if (record.kind === 'document') {
    Object.assign(next, withConsequences(record, values));
    next.fileKeys = changeFileKeys(next.fileKeys, body);
  } else {
    next.paidAt = next.status === 'paid' ? (next.paidAt ?? today) : null;
  }
  if (body.renewalStarted !== undefined) {
    next.renewalStartedAt = body.renewalStarted ? madeAt : null;
    next.renewalStartedBy = body.renewalStarted ? authorUid : null;
  }
  return next;
}

function created(edit, view) {
  const {currency, defaultReminderDays: reminderDays} = view.workspace;
  return edit.kind === 'expense'
    ? withItsSeries(
        changed(
          {...BLANK_EXPENSE, currency, enteredOn: view.today},
          edit,
          view,
        ),
        edit,
        view,
      )
    : [
        changed(
          {
            kind: 'document',
            lastingId: edit.id,
            version: 1,
            fileKeys: [],
            currency,
            reminderDays,
          },
          edit,
          view,
        ),
      ];
}

const reachesLater = (record, {scope, body}) =>
  Boolean(record.seriesId) && (scope === 'future' || Boolean(body?.recurrence));

const staysPaid = (record, edit) =>
  reachesLater(record, edit) && record.status === 'paid' && !edit.body?.status;

const EFFECTS = {
  change(record, edit, view) {
    if (edit.file && record.fileKeys?.includes(edit.file.fileKey)) {
      return {seen: [record]};
    }
    const next = changed(record, edit, view);
    if (!reachesLater(record, edit)) {
      return {
        seen:
          record.kind === 'expense' ? withItsSeries(next, edit, view) : [next],
      };
    }
    const {seen, gone} = laterEffectOf(next, edit, view);
    return {seen: [staysPaid(record, edit) ? record : next, ...seen], gone};
  },

  renew(record, {body}, view) {
    if (record.nextVersionId) {
      return {};
    }
    const version = renewedVersion(record, body);
    const cost = renewalExpenseOf(version, body, view.today);
    const expense = cost && {
      ...BLANK_EXPENSE,
      ...cost,
      enteredOn: view.today,
      categoryId: view.renewalCategory.id,
    };
    return {
      seen: compact([{...record, nextVersionId: version.id}, version, expense]),
    };
  },

  delete: (record, edit, view) => ({
    gone: [
      ...(staysPaid(record, edit) ? [] : versionsOf(view.find, record.id)),
      ...(reachesLater(record, edit)
        ? unpaidAfter(record, view.instancesOf(record))
        : []),
    ],
  }),

  restore: () => ({}),
  create: () => ({}),
};

function effectOf(edit, view) {
  const record = view.find(edit.id);
  if (record) {
    return EFFECTS[edit.action](record, edit, view);
  }
  return edit.action === 'create' ? {seen: created(edit, view)} : {};
}

/** The records as the edits so far have left them. */
const viewOf = (records, changes) => ({
  today: records.today,
  workspace: records.workspace[0],
  renewalCategory: records.category.find(({preset}) => preset === 'renewal'),
  find: id => (changes.has(id) ? changes : records.byId).get(id),
  instancesOf: ({seriesId}) => [
    ...records.expense.filter(
      each => each.seriesId === seriesId && !changes.has(each.id),
    ),
    ...[...changes.values()].filter(each => each?.seriesId === seriesId),
  ],
});

function asSingleEdits(edit) {
  const {ids, ...body} = edit.body ?? {};
  const action = edit.action.replace('Many', '');
  return ids?.map(id => ({...edit, action, id, binnedId: id, body})) ?? edit;
}

/** The records as they will be once the copy has the result of every edit. */
export function withEdits(records, allEdits) {
  const edits = allEdits
    .filter(isAboutRecord)
    .filter(({state}) => state === 'waiting' || state === 'sent')
    .flatMap(asSingleEdits);
  const restores = edits.filter(({action}) => action === 'restore');
  const changes = new Map();
  const view = viewOf(records, changes);

  for (const edit of view.workspace
    ? edits.filter(each => !isTakenBack(each, restores))
    : []) {
    const isWaiting = edit.state === 'waiting';
    const {seen = [], gone = []} = effectOf(
      isWaiting ? edit : {...edit, body: bodyToSend(edit)},
      view,
    );
    seen.forEach(record =>
      changes.set(
        record.id,
        recordOf(record.kind, {
          ...record,
          isWaiting: isWaiting || record.isWaiting,
        }),
      ),
    );
    gone.forEach(({id}) => changes.set(id, null));
  }
  return withChanges(records, changes);
}
