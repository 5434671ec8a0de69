import {difference} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Card from '../../components/Card';
import Row from '../../components/Row';
import Text from '../../components/Text';
import {joined, useFormat} from '../../hooks/useFormat';
import {space} from '../../styles/theme';
import {useFieldWords} from '../more/useFieldWords';

const ICONS = {
  created: 'plus',
  changed: 'pencil-outline',
  renewed: 'autorenew',
  renewalUndone: 'undo-variant',
  deleted: 'trash-can-outline',
  ended: 'archive-outline',
  debited: 'bank-check',
  restored: 'delete-restore',
};

export const currencyChangeIn = ({changes}) =>
  changes.find(({field}) => field === 'currency');

function Change({recordId, currencies, field, from, to}) {
  const {t} = useTranslation();
  const wordsFor = useFieldWords(recordId);
  const inWords = (value, currency) =>
    wordsFor({currency, [field]: value}, t('changes.empty'))[field];
  const fileCount = (key, keys, others) => {
    const count = difference(keys, others).length;
    return count > 0 && t(key, {count});
  };
  return (
    <View accessible>
      <Text variant="caption" color="muted">
        {t(`common.fields.${field}`)}
      </Text>
      <Text variant="small">
        {field === 'fileKeys'
          ? joined(
              fileCount('history.filesAdded', to, from),
              fileCount('history.filesRemoved', from, to),
            )
          : t('history.fromTo', {
              from: inWords(from, currencies.from),
              to: inWords(to, currencies.to),
            })}
      </Text>
    </View>
  );
}

/** Who did what and when, with each field from and to. The other props are its Row's. */
export default function Entry({
  entry: {at, uid, action, changes},
  recordId,
  currency,
  subject,
  ...row
}) {
  const {t} = useTranslation();
  const format = useFormat();
  const currencies = currencyChangeIn({changes}) ?? {
    from: currency,
    to: currency,
  };
  return (
    <Card>
      <Row
        icon={ICONS[action] ?? 'account-outline'}
        title={joined(t(`history.actions.${action}`), subject)}
        detail={joined(
          uid ? format.person(uid) : t('common.appName'),
          format.instant(at),
        )}
        {...row}
      />
      {changes.length > 0 && (
        <View style={styles.changes}>
          {changes.map(change => (
            <Change
              key={change.field}
              recordId={recordId}
              currencies={currencies}
              {...change}
            />
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({changes: {gap: space.s, padding: space.gap}});
