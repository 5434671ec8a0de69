import {canBeResponsible} from '@foredue/domain/permissions';
import {useTranslation} from 'react-i18next';
import {categoryIcon} from '../utils/categoryIcon';
import {useWorkspace} from './useWorkspace';

/** The workspace's companies, branches, categories and people, to choose from. */
export function useOptions() {
  const {t} = useTranslation();
  const {companies, branches, categories, members, nameOf} = useWorkspace();
  const optionFor = ({id}) => ({value: id, title: nameOf(id)});

  return {
    companies: companies.map(optionFor),
    branchesOf: companyId =>
      branches
        .filter(branch => !companyId || branch.companyId === companyId)
        .map(branch => ({
          ...optionFor(branch),
          detail: nameOf(branch.companyId),
        })),
    /** Each company and branch that can be filed under, as {companyId, branchId}. */
    places: companies
      .flatMap(company => [
        company,
        ...branches.filter(({companyId}) => companyId === company.id),
      ])
      .filter(({readOnly}) => !readOnly)
      .map(({id, name, companyId}) => ({
        value: {companyId: companyId ?? id, branchId: companyId ? id : null},
        title: name,
        detail: nameOf(companyId),
      })),
    categoriesOf: kind =>
      categories
        .filter(category => category.kind === kind)
        .map(category => ({
          ...optionFor(category),
          icon: categoryIcon(category, kind),
        })),
    // Members and viewers are not told the others' roles.
    responsibles: members
      .filter(member => !member.role || canBeResponsible(member))
      .map(member => ({
        ...optionFor(member),
        detail: member.status === 'invited' ? t('team.notJoined') : undefined,
      })),
  };
}
