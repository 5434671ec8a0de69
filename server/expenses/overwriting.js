import {overwrittenBy} from '@foredue/domain/changes';
import {REPEATED_FIELDS} from '@foredue/domain/recurrence';
import {withChosenStatus} from '@foredue/domain/status';
import {pick} from 'es-toolkit';

/**
 * The values of an expense and of `later` ones that an edit replaces unseen.
 * `replacedIn(instance)` gives the fields that it replaces there.
 */
export function overwrittenIn(
  {expense, later},
  {previous, previousOfLater = {}},
  replacedIn,
) {
  const unseenIn = (instance, seen = {}) =>
    overwrittenBy(replacedIn(instance), withChosenStatus(seen), instance);
  // An instance that was made since is expected to be like the last one seen.
  const usual = pick(
    Object.values(previousOfLater).at(-1) ?? previous ?? {},
    REPEATED_FIELDS,
  );
  return (
    previous && [
      ...(expense ? unseenIn(expense, previous) : []),
      ...later.flatMap(each =>
        unseenIn(each, previousOfLater[each.id] ?? usual).map(value => ({
          ...value,
          dueDate: each.dueDate,
        })),
      ),
    ]
  );
}
