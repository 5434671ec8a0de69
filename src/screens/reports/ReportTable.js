// The table's rows are the items of a long list, so each draws its own piece of
// the card around them.
import {openNoticeOf} from '@foredue/domain/deadlines';
import {REPORTS} from '@foredue/domain/reports';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {StatusTag} from '../../components/Tag';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import {joined, useFormat} from '../../hooks/useFormat';
import {useWorkspace} from '../../hooks/useWorkspace';
import {radius, space, themed} from '../../styles/theme';

const KINDS = {
  document: {screen: 'Document', day: 'expiryDate', amount: 'renewalCost'},
  expense: {screen: 'Expense', day: 'dueDate', amount: 'amount'},
};

export function TableHead({type}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {kind, measure} = REPORTS[type];
  const labels = {
    title: t('common.fields.title'),
    day: t(`reports.dayColumn.${kind}`),
    last: t(`common.fields.${measure === 'money' ? 'amount' : 'status'}`),
  };
  return (
    <View style={[styles.row, styles.head]}>
      {Object.entries(labels).map(([column, label]) => (
        <View key={column} style={styles[column]}>
          <Text variant="tag" color="primary" maxFontSizeMultiplier={1.5}>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

export function TableRow({type, row, isLast}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const navigation = useNavigation();
  const {kind, measure} = REPORTS[type];
  const {screen, day, amount} = KINDS[kind];
  const notice = openNoticeOf(row, useWorkspace().today);
  return (
    <Touchable
      style={[styles.row, isLast && styles.foot]}
      onPress={() => navigation.push(screen, {id: row.id})}>
      <View style={styles.title}>
        <Text variant="label" numberOfLines={3}>
          {row.title}
        </Text>
        <Text variant="caption" color="muted" numberOfLines={2}>
          {joined(
            notice && t('notice.by', {date: format.day(notice)}),
            row.holder,
            format.shortPlace(row),
          )}
        </Text>
      </View>
      <Text variant="caption" style={styles.day} maxFontSizeMultiplier={1.5}>
        {row[day] ? format.day(row[day]) : t('documents.noExpiry')}
      </Text>
      <View style={styles.last}>
        {measure === 'money' && (
          <Text variant="tag" style={styles.amount} maxFontSizeMultiplier={1.5}>
            {format.money(row[amount], row.currency)}
          </Text>
        )}
        <StatusTag status={row.status} />
      </View>
    </Touchable>
  );
}

const useStyles = themed(colors =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.s,
      padding: space.gap,
      borderWidth: 1,
      borderTopWidth: 0,
      borderColor: colors.hairline,
      backgroundColor: colors.card,
    },
    head: {
      marginTop: space.xs,
      paddingVertical: space.s,
      borderTopWidth: 1,
      borderTopStartRadius: radius.card,
      borderTopEndRadius: radius.card,
      backgroundColor: colors.primaryFill,
    },
    foot: {
      borderBottomStartRadius: radius.card,
      borderBottomEndRadius: radius.card,
    },
    title: {flex: 1, gap: 2},
    day: {width: '23%'},
    amount: {maxWidth: '100%'},
    last: {
      minWidth: 96,
      maxWidth: '42%',
      alignItems: 'flex-end',
      gap: space.xs,
    },
  }),
);
