import {COLUMN_FIELDS} from '@foredue/domain/schemas/imports';
import {range} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import Loaded from '../../components/Loaded';
import Screen from '../../components/Screen';
import Scroll from '../../components/Scroll';
import Section from '../../components/Section';
import {Select} from '../../components/form/Pickers';
import {joined} from '../../hooks/useFormat';
import {useImport, useImportChange} from './useImport';

const MAX_HEADER_ROW = 40;

function Layout({sheet: {id, sheets, sheet, headerRow, columns}}) {
  const {t} = useTranslation();
  const change = useImportChange(id);
  const select = (props, changesFor) => ({
    ...props,
    disabled: change.isRunning,
    onChange: value => change.run(changesFor(value)),
  });
  const fields = COLUMN_FIELDS.map(value => ({
    value,
    title: t(`imports.fields.${value}`),
  }));

  return (
    <>
      {sheets.length > 1 && (
        <Select
          label={t('imports.sheet')}
          options={sheets.map(({name, rows}, value) => ({
            value,
            title: name,
            disabled: rows === 0,
          }))}
          {...select({value: sheet}, value => ({sheet: value}))}
        />
      )}
      <Select
        label={t('imports.headerRow')}

        options={range(Math.min(sheets[sheet].rows, MAX_HEADER_ROW)).map(
          value => ({
            value,
            title:
              value === 0 ? t('common.none') : t('imports.row', {row: value}),
          }),
        )}
        {...select({value: headerRow}, value => ({headerRow: value}))}
      />
      <Section title={t('imports.meanings')} />
      {columns
        .filter(({samples}) => samples.length > 0)
        .map(({index, header, field, samples}) => (
          <Select
            key={index}
            label={header || t('imports.column', {column: index + 1})}
            hint={joined(...samples).slice(0, 120)}
            options={fields}
            none={t('imports.skipColumn')}
            {...select({value: field}, value => ({
              columns: [{index, field: value}],
            }))}
          />
        ))}
    </>
  );
}

export default function ImportColumnsScreen({route}) {
  const {t} = useTranslation();
  const query = useImport(route.params.id);
  return (
    <Screen title={t('imports.columns')} subtitle={query.data?.name}>
      <Scroll>
        <Loaded query={query}>{sheet => <Layout sheet={sheet} />}</Loaded>
      </Scroll>
    </Screen>
  );
}
