import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import Row from '../../components/Row';

export default function HistoryRow({record: {kind, id, title}}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Row
      icon="history"
      title={t('history.title')}
      detail={t('history.invitation')}
      onPress={() => navigation.navigate('History', {kind, id, title})}
    />
  );
}
