import {useNavigation} from '@react-navigation/native';
import {compact, uniq} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import Banner from '../../components/Banner';
import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import Row from '../../components/Row';
import {useFormat} from '../../hooks/useFormat';
import {useOptions} from '../../hooks/useOptions';
import {useSheets} from '../../hooks/useSheets';
import {useWorkspace} from '../../hooks/useWorkspace';

function useDayOrders({dayOrderQuestion: question}) {
  const {t} = useTranslation();
  const format = useFormat();
  return (
    question && {
      title: t('imports.dayOrder.question', question),
      text: t('imports.dayOrder.text', question),
      options: ['dayFirst', 'monthFirst'].map(value => ({
        value,
        title: format.day(question[value], 'long'),
        detail: t(`imports.dayOrder.${value}`),
      })),
    }
  );
}

export function DayOrderQuestion({sheet, change}) {
  const {options, ...words} = useDayOrders(sheet);
  return (
    <>
      <EmptyState icon="calendar-question" {...words} />
      <Card>
        {options.map(({value, ...row}) => (
          <Row
            key={value}
            {...row}
            disabled={change.isRunning}
            onPress={() => change.run({dayOrder: value})}
          />
        ))}
      </Card>
    </>
  );
}

/** The guesses and defaults that can be changed, and what would be made. */
export default function ImportChoices({sheet, change}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const sheets = useSheets();
  const options = useOptions();
  const {nameOf} = useWorkspace();
  const dayOrders = useDayOrders(sheet);
  const {columns, defaults, additions, namesInNotes} = sheet;
  const asking = (name, question) => () =>
    sheets
      .choose({...question, chosen: sheet[name] ?? defaults[name]})
      .then(value => value && change.run({[name]: value}));
  const defaultRow = (name, choices) =>
    choices.length > 1 && (
      <Row
        title={t(`imports.defaults.${name}`)}
        detail={nameOf(defaults[name])}
        onPress={asking(name, {
          title: t(`imports.defaults.${name}`),
          options: choices,
        })}
      />
    );
  const notes = compact([
    ...Object.entries(additions).map(
      ([kind, made]) =>
        made.length > 0 &&
        t(`imports.additions.${kind}`, {
          names: made.map(({name}) => name).join(', '),
        }),
    ),
    namesInNotes.length > 0 &&
      t('imports.namesInNotes', {names: namesInNotes.join(', ')}),
  ]);

  return (
    <>
      <Card>
        <Row
          title={t('imports.columns')}
          detail={uniq(compact(columns.map(({field}) => field)))
            .map(field => t(`imports.fields.${field}`))
            .join(', ')}
          detailLines={2}
          onPress={() => navigation.navigate('ImportColumns', {id: sheet.id})}
        />
        {dayOrders && (
          <Row
            title={t('imports.dayOrder.title')}
            detail={t(`imports.dayOrder.${sheet.dayOrder}`)}
            onPress={asking('dayOrder', dayOrders)}
          />
        )}
        {defaultRow('companyId', options.companies)}
        {defaultRow('categoryId', options.categoriesOf('document'))}
      </Card>
      {notes.length > 0 && <Banner tone="primary" text={notes.join('\n')} />}
    </>
  );
}
