import {useNavigation} from '@react-navigation/native';
import {compact} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import {correctImportRow} from '../../api/imports';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Row from '../../components/Row';
import SwitchRow from '../../components/SwitchRow';
import Tag from '../../components/Tag';
import Text from '../../components/Text';
import {useAction} from '../../hooks/useAction';
import {joined, useFormat} from '../../hooks/useFormat';
import {useFinder} from '../../hooks/useRecords';
import {useWrite} from '../../hooks/useWrite';

/** One document as the sheet has it. */
export default function DraftRow({importId, row}) {
  const {t} = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const write = useWrite();
  const {key, state, values, names, problems, changes, previous} = row;
  const correct = useAction(correction =>
    write(correctImportRow, importId, key, correction),
  );
  const match = useFinder()(row.id);
  const matchText =
    match &&
    t('imports.matches', {
      name: joined(match.title, match.holder, format.shortPlace(match)),
    });
  const addAnyway = (
    <Button
      look="text"
      title={t('imports.addAnyway')}
      disabled={correct.isRunning}
      onPress={() => correct.run({add: true})}
    />
  );
  const title = joined(values.title, values.holder) || t('imports.row', row);
  const dayOf = day => (day ? format.day(day) : t('documents.noExpiry'));

  if (state === 'update') {
    const lines = Object.keys(changes).map(
      field =>
        `${t(`common.fields.${field}`)}: ${t('history.fromTo', {from: dayOf(previous[field]), to: dayOf(changes[field])})}`,
    );
    return (
      <Card>
        <SwitchRow
          title={title}
          detail={compact([matchText, ...lines]).join('\n')}
          value={correct.runningWith?.update ?? row.update}
          onChange={update => correct.run({update})}
        />
        {addAnyway}
      </Card>
    );
  }

  const reasons = problems.map(({code, text}) =>
    joined(text && `“${text}”`, t(`problems.row_${code}`)),
  );
  return (
    <Card>
      <Row
        title={title}
        detail={
          reasons.join('\n') ||
          matchText ||
          joined(names.category, names.branch ?? names.company)
        }
        badge={
          state === 'problem' ? (
            <Tag tone="danger" title={t('imports.row', row)} />
          ) : (
            <Text variant="caption">{dayOf(values.expiryDate)}</Text>
          )
        }
        {...(state !== 'same' && {
          onPress: () => navigation.navigate('ImportRow', {importId, row}),
        })}
      />
      {state === 'same' && addAnyway}
    </Card>
  );
}
