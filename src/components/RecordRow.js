import {outcomeOf} from '@foredue/domain/deadlines';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {joined, useFormat} from '../hooks/useFormat';
import {useIsCramped} from '../hooks/useIsCramped';
import {useWorkspace} from '../hooks/useWorkspace';
import {space} from '../styles/theme';
import {categoryIcon} from '../utils/categoryIcon';
import Card from './Card';
import Row from './Row';
import Tag, {StatusTag} from './Tag';
import Text from './Text';

/** A document or an expense, which opens when it is tapped. */
export default function RecordRow({record, ...row}) {
  const {t} = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const {find, nameOf} = useWorkspace();
  const isCramped = useIsCramped();
  const isDocument = record.kind === 'document';
  // On the calendar a document has a row for each of its deadlines.
  const isNotice = Boolean(record.openNotice) && record.deadline !== 'expiry';
  const date = isNotice ? record.openNotice : record.date;

  function noteOn() {
    if (isNotice) {
      return t('notice.by', {date: format.day(date, 'dayAndMonth')});
    }
    return (
      outcomeOf(record) !== 'expires' &&
      t(`notice.outcomes.${outcomeOf(record)}`)
    );
  }

  return (
    <Row
      icon={!isCramped && categoryIcon(find(record.categoryId), record.kind)}
      title={record.title}
      detail={
        isDocument
          ? joined(noteOn(), format.place(record))
          : joined(
              format.money(record.amount, record.currency),
              nameOf(record.companyId),
            )
      }
      end={
        <View style={styles.end}>
          <StatusTag status={record.status} />
          <Text variant="caption" color="muted" maxFontSizeMultiplier={1.5}>
            {date
              ? (format.distance(date) ?? format.day(date))
              : t('documents.noExpiry')}
          </Text>
          {record.isWaiting && <Tag title={t('changes.waitingTag')} />}
        </View>
      }
      onPress={() =>
        navigation.push(isDocument ? 'Document' : 'Expense', {id: record.id})
      }
      {...row}
    />
  );
}

/** A List's `renderItem`. */
export const renderRecordCard = ({item}) => (
  <Card>
    <RecordRow record={item} />
  </Card>
);

const styles = StyleSheet.create({
  end: {alignItems: 'flex-end', gap: space.xs},
});
