import {presetName} from '@foredue/domain/categories';
import {can} from '@foredue/domain/permissions';
import {compact, sortBy} from 'es-toolkit';
import {createContext, useContext} from 'react';

export const WorkspaceContext = createContext(null);

/**
 * {workspace, me, today, companies, branches, categories, members}
 * and the functions below.
 */
export const useWorkspace = () => useContext(WorkspaceContext);

const nameIn = entry => entry?.name ?? entry?.displayName;

const byName = entries =>
  [...entries].sort((one, other) => nameIn(one).localeCompare(nameIn(other)));

export function describeWorkspace(directory, uid, language) {
  const {
    today,
    workspace: [workspace],
    company: companies,
    branch: branches,
    member: members,
  } = directory;
  const me = members.find(member => member.uid === uid);
  const categories = sortBy(directory.category, ['position'])
    .map(category => ({...category, kind: category.categoryKind}))
    .map(category =>
      category.hasPresetName
        ? {...category, name: presetName(language, category)}
        : category,
    );
  const byId = new Map(
    [...companies, ...branches, ...categories, ...members].map(each => [
      each.id,
      each,
    ]),
  );

  function shortPlaceOf({companyId, branchId}) {
    const branch = nameIn(byId.get(branchId));
    const needsCompany =
      companies.length > 1 &&
      branches.filter(({name}) => name === branch).length !== 1;
    return compact([needsCompany && nameIn(byId.get(companyId)), branch]).join(
      ' · ',
    );
  }

  const readOnlyPlaceOf = ({companyId, branchId}) =>
    [byId.get(companyId), byId.get(branchId)].find(place => place?.readOnly);

  return {
    workspace,
    categories,
    companies: byName(companies),
    branches: byName(branches),
    members: byName(members),
    me,
    today,
    /** With nobody else, there is no team to speak of. */
    isAlone: members.length === 1,
    /** A company, branch, category or member. */
    find: id => byId.get(id),
    nameOf: id => nameIn(byId.get(id)),
    shortPlaceOf,
    readOnlyPlaceOf,
    can: action => can(me, action),
    canEdit: item =>
      can(me, 'editItems') && !item.nextVersionId && !readOnlyPlaceOf(item),
  };
}
