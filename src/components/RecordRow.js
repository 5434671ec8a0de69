import {outcomeOf} from '@foredue/domain/deadlines';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {joined, useFormat} from '../hooks/useFormat';
import {useIsCramped} from '../hooks/useIsCramped';
import {useWorkspace} from '../hooks/useWorkspace';
import {categoryIcon} from '../utils/categoryIcon';
import Row from './Row';
import Tag, {StatusTag} from './Tag';
import Text from './Text';

// On the calendar a document has a row for each of its deadlines.
export const isAboutNotice = ({openNotice, deadline}) =>
  Boolean(openNotice) && deadline !== 'expiry';

export const dayOfRow = record =>
  isAboutNotice(record) ? record.openNotice : record.date;

/** Nothing, for a document that needs nothing. */
function DocumentTag({document}) {
  const {t} = useTranslation();
  const {status, nextVersionId} = document;
  if (status === 'archived') {
    return (
      <Tag
        title={t(
          nextVersionId ? 'documents.replaced' : 'documents.notRenewing',
        )}
      />
    );
  }
  if (isAboutNotice(document)) {
    return <Tag tone="warning" title={t('notice.give')} />;
  }
  return status !== 'active' && <StatusTag status={status} />;
}

/** What stands at the end of a row, one thing above another. */
export const RowEnd = ({children}) => (
  <View style={styles.end}>{children}</View>
);

/** A document or an expense, which opens when it is tapped. `note` leads its second line. */
export default function RecordRow({record, note, ...row}) {
  const {t} = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const {find} = useWorkspace();
  const isCramped = useIsCramped();
  const isDocument = record.kind === 'document';
  const day = dayOfRow(record);
  const when = day ? format.when(day) : t('documents.noExpiry');

  return (
    <Row
      icon={!isCramped && categoryIcon(find(record.categoryId), record.kind)}
      title={record.title}
      titleLines={2}
      detail={joined(
        record.isWaiting && t('changes.waitingTag'),
        note,
        record.holder,
        format.shortPlace(record),
        outcomeOf(record) !== 'expires' &&
          t(`notice.outcomes.${outcomeOf(record)}`),
      )}
      end={
        <RowEnd>
          {isDocument ? (
            <DocumentTag document={record} />
          ) : (
            <Amount expense={record} />
          )}
          <Text
            variant="caption"
            color={record.status === 'overdue' ? 'danger' : 'muted'}
            maxFontSizeMultiplier={1.3}>
            {isDocument || record.status === 'unpaid'
              ? when
              : t(`common.status.${record.status}`)}
          </Text>
        </RowEnd>
      }
      onPress={() =>
        navigation.push(isDocument ? 'Document' : 'Expense', {id: record.id})
      }
      {...row}
    />
  );
}

export function Amount({expense: {amount, currency}}) {
  return (
    <Text variant="strong" maxFontSizeMultiplier={1.2}>
      {useFormat().money(amount, currency)}
    </Text>
  );
}

/** A GroupedList's `renderRow`. */
export const renderRecordRow = record => <RecordRow record={record} />;

const styles = StyleSheet.create({end: {alignItems: 'flex-end', gap: 2}});
