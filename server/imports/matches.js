// Decides which of a sheet's rows are documents that the workspace has already.
import {changesTo} from '@foredue/domain/changes';
import {createMatcher} from '@foredue/domain/matching';
import {pick} from 'es-toolkit';

const DATES = ['expiryDate', 'issueDate'];

const changedDatesOf = ({values}, version) =>
  changesTo(version, pick(values, DATES));

/**
 * Sets the `state` of each row that is here already to 'same', and of each whose
 * dates have changed to 'update'. A document answers to one row, so rows that
 * differ only in their dates are all kept.
 */
export function markMatches(rows, versions) {
  const match = createMatcher(versions);
  const latestOf = new Map(
    versions
      .filter(each => !each.nextVersionId)
      .map(each => [each.lastingId, each]),
  );
  const claimed = new Set();

  function candidatesFor({values, namesItsCompany}) {
    const {byNumber, byName} = match(values);
    const isInSamePlace = version =>
      version.branchId === values.branchId &&
      (!namesItsCompany || version.companyId === values.companyId);
    return byNumber.length > 0 ? byNumber : byName.filter(isInSamePlace);
  }

  function claim(row, {lastingId}, state) {
    claimed.add(lastingId);
    Object.assign(row, {state, id: latestOf.get(lastingId).id});
  }

  for (const row of rows) {
    const isSame = version =>
      version.expiryDate === row.values.expiryDate &&
      (version.nextVersionId || !changedDatesOf(row, version).issueDate);
    const same = candidatesFor(row).find(isSame);
    if (same) {
      claim(row, same, 'same');
    }
  }

  for (const row of rows.filter(({state}) => state === 'ready')) {
    const document = latestOf.get(
      candidatesFor(row).find(({lastingId}) => !claimed.has(lastingId))
        ?.lastingId,
    );
    if (document) {
      const undoesRenewal =
        document.version > 1 && !(row.values.expiryDate >= document.expiryDate);
      claim(row, document, undoesRenewal ? 'same' : 'update');
      row.changes = changedDatesOf(row, document);
      row.previous = pick(document, Object.keys(row.changes));
    }
  }
}
