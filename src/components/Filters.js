// Filters are an object of the API's parameters. A screen says which of them it
// offers, as `names`, and for which `kind` of record.
import {NOBODY} from '@foredue/domain/filing';
import {holdersIn} from '@foredue/domain/lists';
import {DOCUMENT_STATUSES, EXPENSE_STATUSES} from '@foredue/domain/status';
import {compact, omit, uniq} from 'es-toolkit';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../hooks/useFormat';
import {useOptions} from '../hooks/useOptions';
import {useList} from '../hooks/useRecords';
import {useWorkspace} from '../hooks/useWorkspace';
import Button from './Button';
import Chip, {ChipBar} from './Chip';
import SideBySide from './SideBySide';
import {DayPicker, Select} from './form/Pickers';
import Sheet from './sheets/Sheet';

const DAY_FILTERS = ['expiresFrom', 'expiresTo', 'from', 'to'];

const RANGE_STARTS = {expiresTo: 'expiresFrom', to: 'from'};

const endsBeforeItStarts = (filters, name) =>
  filters[name] < filters[RANGE_STARTS[name]];

function useFilterOptions(kind, filters) {
  const {t} = useTranslation();
  const {me} = useWorkspace();
  const options = useOptions();
  const {data: holders = []} = useList(holdersIn);
  const worded = (group, values) =>
    values.map(value => ({value, title: t(`common.${group}.${value}`)}));
  return {
    kind: worded('kinds', ['document', 'expense']),
    status: worded(
      'status',
      kind === 'expense' ? EXPENSE_STATUSES : DOCUMENT_STATUSES,
    ),
    notStarted: [{value: true, title: t('documents.notStarted')}],
    order: [{value: 'desc', title: t('documents.sortLatest')}],
    holder: uniq(compact([filters.holder, ...holders.map(({id}) => id)]))
      .sort()
      .map(value => ({value, title: value})),
    companyId: options.companies,
    branchId: options.branchesOf(filters.companyId),
    categoryId: options.categoriesOf(kind),
    responsibleUid: [
      {value: me.uid, title: t('common.mine')},
      {value: NOBODY, title: t('common.nobodyResponsible')},
      ...options.responsibles.filter(({value}) => value !== me.uid),
    ],
  };
}

/** Closes with the new filters. */
export function FilterSheet({names, kind, filters: applied, onClose}) {
  const {t} = useTranslation();
  const [filters, setFilters] = useState(applied);
  const options = useFilterOptions(kind, filters);

  function set(name, value) {
    const rest = omit(
      filters,
      name === 'companyId' ? [name, 'branchId'] : [name],
    );
    setFilters(value ? {...rest, [name]: value} : rest);
  }

  return (
    <Sheet title={t('common.filters')} onClose={onClose}>
      {names
        .filter(name => options[name]?.length !== 0)
        .map(name => {
          const field = {
            label: t(`common.fields.${name}`),
            value: filters[name],
            error: endsBeforeItStarts(filters, name)
              ? {message: 'endBeforeStart'}
              : undefined,
            onChange: value => set(name, value),
          };
          return DAY_FILTERS.includes(name) ? (
            <DayPicker key={name} placeholder={t('common.any')} {...field} />
          ) : (
            <Select
              key={name}
              options={options[name]}
              none={t(
                name === 'order' ? 'documents.sortSoonest' : 'common.any',
              )}
              {...field}
            />
          );
        })}
      <SideBySide>
        <Button
          look="outlined"
          title={t('common.clear')}
          onPress={() => onClose(omit(filters, names))}
        />
        <Button
          title={t('common.apply')}
          disabled={names.some(name => endsBeforeItStarts(filters, name))}
          onPress={() => onClose(filters)}
        />
      </SideBySide>
    </Sheet>
  );
}

/** The filters that are on, each a chip that takes it off. */
export function ActiveFilters({names, kind, filters, onChange}) {
  const {t} = useTranslation();
  const format = useFormat();
  const options = useFilterOptions(kind, filters);
  const active = names.filter(name => filters[name]);

  function titleOf(name) {
    const label = t(`common.fields.${name}`);
    return DAY_FILTERS.includes(name)
      ? `${label} ${format.day(filters[name])}`
      : (options[name].find(({value}) => value === filters[name])?.title ??
          label);
  }

  return (
    active.length > 0 && (
      <ChipBar>
        {active.map(name => (
          <Chip
            key={name}
            icon="close"
            title={titleOf(name)}
            label={t('common.removeFilter', {filter: titleOf(name)})}
            onPress={() => onChange(omit(filters, [name]))}
          />
        ))}
      </ChipBar>
    )
  );
}
