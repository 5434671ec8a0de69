import {outcomeOf} from '@foredue/domain/deadlines';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Button from '../../components/Button';
import RecordRow, {isAboutNotice} from '../../components/RecordRow';
import {joined, useFormat} from '../../hooks/useFormat';
import {useWorkspace} from '../../hooks/useWorkspace';
import {radius, space, themed} from '../../styles/theme';
import {useMarkPaid} from '../expenses/useMarkPaid';

/** A document with Renew beside it, or an expense with Mark paid. */
export default function ActionableRow({record}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {canEdit} = useWorkspace();
  const markPaid = useMarkPaid(record);
  const format = useFormat();
  const styles = useStyles();
  const renew = canEdit(record) &&
    outcomeOf(record) === 'expires' &&
    !isAboutNotice(record) && {
      title: t('documents.renew'),
      onPress: () => navigation.navigate('Renew', {id: record.id}),
    };
  const action =
    record.kind === 'document' ? renew : !record.paidAutomatically && markPaid;
  if (!action) {
    return (
      <RecordRow
        record={record}
        note={record.paidAutomatically && t('common.fields.paidAutomatically')}
      />
    );
  }

  const isUsual = record.status === 'active' || record.status === 'unpaid';
  return (
    <RecordRow
      record={record}
      end={null}
      note={joined(
        format.money(record.amount, record.currency),
        !isUsual && t(`common.status.${record.status}`),
        record.renewalStartedAt && t('documents.started'),
      )}
      action={
        <Button
          look="text"
          title={action.title}
          label={`${action.title}: ${record.title}`}
          style={styles.action}
          onPress={action.onPress}
        />
      }
    />
  );
}

export const renderActionableRow = record => <ActionableRow record={record} />;

const useStyles = themed(colors =>
  StyleSheet.create({
    action: {
      maxWidth: 104,
      margin: space.xs,
      paddingHorizontal: space.gap,
      borderRadius: radius.card,
      backgroundColor: colors.primaryFill,
    },
  }),
);
