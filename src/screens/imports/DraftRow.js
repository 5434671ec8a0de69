import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {correctImportRow} from '../../api/imports';
import Card from '../../components/Card';
import Row from '../../components/Row';
import SwitchRow from '../../components/SwitchRow';
import Tag from '../../components/Tag';
import Text from '../../components/Text';
import {useAction} from '../../hooks/useAction';
import {joined, useFormat} from '../../hooks/useFormat';
import {useWrite} from '../../hooks/useWrite';

/** One document as the sheet has it. */
export default function DraftRow({importId, row}) {
  const {t} = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const write = useWrite();
  const {key, state, values, names, problems, changes, previous} = row;
  const tick = useAction(update =>
    write(correctImportRow, importId, key, {update}),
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
          detail={lines.join('\n')}
          value={tick.runningWith ?? row.update}
          onChange={tick.run}
        />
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
    </Card>
  );
}
