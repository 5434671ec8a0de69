// The server's counts and sums were true when they were fetched, and know nothing
// of the days and edits since. These bring them up to date. A shift is
// {record, sign}: a record to take out of a figure (-1) or to put in (+1).
import {monthOf} from '@foredue/domain/dates';
import {totalIn} from '@foredue/domain/money';
import {isOwed} from '@foredue/domain/status';
import {asOf, dateOf} from './lists';

/** The records as they were before the edits that this phone has sent since. */
export function recordsAt(instant, {byId, replaced}) {
  const since = replaced.filter(({at}) => at > instant).reverse();
  const earlier = new Map(byId);
  since.forEach(({id, record}) =>
    record ? earlier.set(id, record) : earlier.delete(id),
  );
  return earlier;
}

/** From the records that a figure counted on its day, to those of today. */
export function shiftsBetween({counted, fetchedOn}, {current, today}) {
  const shifts = [];
  counted.forEach((record, id) => {
    const before = asOf(fetchedOn, record);
    const now = current.get(id);
    if (now !== asOf(today, record) || now.status !== before.status) {
      shifts.push({record: before, sign: -1}, {record: now, sign: 1});
    }
  });
  current.forEach((record, id) => {
    if (!counted.has(id)) {
      shifts.push({record, sign: 1});
    }
  });
  return shifts.filter(({record}) => record);
}

export function shiftCounts(counts, shifts) {
  const shifted = {...counts};
  for (const {record, sign} of shifts) {
    shifted[record.status] = Math.max(0, (shifted[record.status] ?? 0) + sign);
  }
  return shifted;
}

export function shiftTotal(total, shifts) {
  const entries = shifts.map(({record, sign}) => {
    const amount = record.amount ?? record.renewalCost ?? null;
    return {
      currency: record.currency,
      amount: amount && (sign < 0 ? `-${amount}` : amount),
    };
  });
  const shifted = totalIn(total.currency, [total, ...total.others, ...entries]);
  return {
    ...shifted,
    others: shifted.others.filter(({amount}) => amount !== '0.00'),
  };
}

export const where = (shifts, holds) =>
  shifts.filter(({record}) => holds(record));

/** A day that has passed holds nothing active, even among records not seen here. */
function withPastSettled(day) {
  const {active = 0, expiring = 0, expired = 0, unpaid = 0, overdue = 0} = day;
  return {
    ...day,
    active: 0,
    expiring: 0,
    expired: expired + expiring + active,
    unpaid: 0,
    overdue: overdue + unpaid,
  };
}

/** The counts by status for each day, by date. */
export function shiftDays(days, shifts, today) {
  const byDate = Object.fromEntries(days.map(day => [day.date, day]));
  for (const shift of shifts) {
    const date = dateOf(shift.record);
    byDate[date] = shiftCounts(byDate[date] ?? {}, [shift]);
  }
  for (const date of Object.keys(byDate).filter(each => each < today)) {
    byDate[date] = withPastSettled(byDate[date]);
  }
  return byDate;
}

/** {expiries, renewalCost, unpaid} for one month. */
export function shiftMonth(months, shifts, {month, currency}) {
  const nothing = totalIn(currency, []);
  const sums = months.find(each => each.month === month);
  const inMonth = where(shifts, record => monthOf(dateOf(record)) === month);
  const documents = where(inMonth, ({kind}) => kind === 'document');
  return {
    expiries: documents.reduce(
      (all, {sign}) => all + sign,
      sums?.expiries ?? 0,
    ),
    renewalCost: shiftTotal(sums?.renewalCost ?? nothing, documents),
    unpaid: shiftTotal(sums?.unpaid ?? nothing, where(inMonth, isOwed)),
  };
}
