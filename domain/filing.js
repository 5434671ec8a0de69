import {compact} from 'es-toolkit';

/** Where a document or expense is filed, and who answers for it. */
export const FILING_FIELDS = [
  'companyId',
  'branchId',
  'categoryId',
  'responsibleUid',
];

/** As a filter's `responsibleUid`. */
export const NOBODY = 'nobody';

/**
 * An item's title with its holder, and its place if that title is used elsewhere too. `places`
 * are those of all items with that title, and `nameOf(id)` names one.
 */
export function distinctNameOf(
  {title, holder, companyId, branchId},
  places,
  nameOf,
) {
  const inOtherCompany = places.some(place => place.companyId !== companyId);
  const inOtherBranch = places.some(place => place.branchId !== branchId);
  const ids = inOtherCompany
    ? [companyId, branchId]
    : [inOtherBranch && (branchId ?? companyId)];
  const details = compact([holder, ...compact(ids).map(nameOf)]).join(', ');
  return details ? `${title} (${details})` : title;
}
