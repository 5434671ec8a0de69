import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import Card from '../../components/Card';
import IconButton from '../../components/IconButton';
import RecordRow from '../../components/RecordRow';
import {useWorkspace} from '../../hooks/useWorkspace';
import {useMarkPaid} from '../expenses/useMarkPaid';

/** A document with Renew beside it, or an expense with Mark paid. */
export default function ActionableRow({record}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {canEdit} = useWorkspace();
  const markPaid = useMarkPaid(record);
  const renew = canEdit(record) && {
    icon: 'autorenew',
    title: t('documents.renew'),
    onPress: () => navigation.navigate('Renew', {id: record.id}),
  };
  const action = record.kind === 'document' ? renew : markPaid;
  return (
    <Card>
      <RecordRow
        record={record}
        action={
          action && (
            <IconButton
              icon={action.icon}
              label={`${action.title}: ${record.title}`}
              onPress={action.onPress}
            />
          )
        }
      />
    </Card>
  );
}

export const renderActionableRow = ({item}) => <ActionableRow record={item} />;
