import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import Card from '../../components/Card';
import IconButton from '../../components/IconButton';
import RecordRow from '../../components/RecordRow';
import {useWorkspace} from '../../hooks/useWorkspace';
import {useMarkPaid} from '../expenses/useMarkPaid';

const DOUBLE_TAP_MS = 500;
let lastTapAt = 0;

/** A paid row can leave at once, and the next one slides under a double tap. */
function unlessDoubleTap(act) {
  if (Math.abs(Date.now() - lastTapAt) > DOUBLE_TAP_MS) {
    lastTapAt = Date.now();
    act();
  }
}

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
              onPress={() => unlessDoubleTap(action.onPress)}
            />
          )
        }
      />
    </Card>
  );
}

export const renderActionableRow = ({item}) => <ActionableRow record={item} />;
