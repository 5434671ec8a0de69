import {pick} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import {useOptions} from '../../hooks/useOptions';
import {useKept} from '../../hooks/useServices';
import {useWorkspace} from '../../hooks/useWorkspace';
import CategoryPicker from './CategoryPicker';
import {Select} from './Pickers';
import {useField} from './useField';

/** [filing, remember]: a new document or expense starts where the last one was filed, or with the company that is `given`. */
export function useNewFiling(kind, given = {}) {
  const {workspace, companies, find} = useWorkspace();
  const [last = {}, setLast] = useKept(`last filing ${kind}`);
  const ifUsable = id => (find(id) && !find(id).readOnly ? id : null);
  const companyId =
    given.companyId ??
    ifUsable(last.companyId) ??
    (companies.length === 1 ? companies[0].id : null);
  return [
    {
      categoryId: ifUsable(last.categoryId),
      companyId,
      branchId: companyId === last.companyId ? ifUsable(last.branchId) : null,
      responsibleUid: null,
      currency: workspace.currency,
    },
    values =>
      setLast({
        ...last,
        ...pick(values, ['categoryId', 'companyId', 'branchId']),
      }),
  ];
}

/** Category, company and branch. */
export function FilingFields({kind, onCategory}) {
  const {t} = useTranslation();
  const options = useOptions();
  const {find} = useWorkspace();
  const writableOnly = places =>
    places.map(option =>
      find(option.value).readOnly
        ? {...option, disabled: true, detail: t('plan.readOnly')}
        : option,
    );
  const category = useField('categoryId');
  const company = useField('companyId');
  const branch = useField('branchId');
  const branches = company.value ? options.branchesOf(company.value) : [];

  function changeCategory(categoryId) {
    onCategory?.(category.value, categoryId);
    category.onChange(categoryId);
  }

  function changeCompany(companyId) {
    if (companyId !== company.value) {
      company.onChange(companyId);
      branch.onChange(null);
    }
  }

  return (
    <>
      <CategoryPicker {...category} kind={kind} onChange={changeCategory} />
      <Select
        {...company}
        options={writableOnly(options.companies)}
        onChange={changeCompany}
      />
      {branches.length > 0 && (
        <Select
          {...branch}
          options={writableOnly(branches)}
          none={t('common.noBranch')}
        />
      )}
    </>
  );
}

export function ResponsibleField({hint}) {
  const {t} = useTranslation();
  const {can, nameOf} = useWorkspace();
  const field = useField('responsibleUid');
  return (
    <Select
      {...field}
      options={useOptions().responsibles}
      shown={nameOf(field.value)}
      none={t('common.nobody')}
      hint={hint}
      disabled={!can('manageItems')}
    />
  );
}
