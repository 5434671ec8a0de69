// Decides which of a sheet's rows are documents that the workspace has already.
import {changesTo} from '@foredue/domain/changes';
import {createMatcher, hasTellingNumber} from '@foredue/domain/matching';
import {comparable} from '@foredue/domain/search';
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
    const isElsewhere = version =>
      (values.branchId &&
        version.branchId &&
        version.branchId !== values.branchId) ||
      (namesItsCompany && version.companyId !== values.companyId);
    // A document may have been moved, but a short number or another title elsewhere is another document.
    const numbered = byNumber.filter(
      version =>
        !isElsewhere(version) ||
        (hasTellingNumber(values) &&
          comparable(version.title) === comparable(values.title)),
    );
    return numbered.length > 0 ? numbered : byName.filter(isInSamePlace);
  }

  function claim(row, {lastingId}, state) {
    claimed.add(lastingId);
    Object.assign(row, {state, id: latestOf.get(lastingId).id});
  }

  const takenVersions = new Set();
  for (const row of rows) {
    const isSame = version =>
      !takenVersions.has(version) &&
      version.expiryDate === row.values.expiryDate &&
      (version.nextVersionId || !changedDatesOf(row, version).issueDate);
    const same = candidatesFor(row).find(isSame);
    if (same) {
      takenVersions.add(same);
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
