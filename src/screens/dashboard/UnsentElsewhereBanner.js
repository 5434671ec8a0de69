import {useNavigation} from '@react-navigation/native';
import {omit, sum} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import Banner from '../../components/Banner';
import {useWorkspace} from '../../hooks/useWorkspace';
import {useUnsentCounts} from '../account/useUnsent';

export default function UnsentElsewhereBanner() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const count = sum(
    Object.values(omit(useUnsentCounts(), [useWorkspace().workspace.id])),
  );
  return (
    count > 0 && (
      <Banner
        icon="clock-outline"
        text={t('account.unsentElsewhere', {count})}
        onPress={() => navigation.navigate('Workspaces')}
      />
    )
  );
}
