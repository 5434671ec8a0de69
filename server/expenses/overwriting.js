import {overwrittenBy} from '@foredue/domain/changes';
import {withChosenStatus} from '@foredue/domain/status';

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
  return (
    previous && [
      ...(expense ? unseenIn(expense, previous) : []),
      ...later.flatMap(each =>
        unseenIn(each, previousOfLater[each.id]).map(value => ({
          ...value,
          dueDate: each.dueDate,
        })),
      ),
    ]
  );
}
