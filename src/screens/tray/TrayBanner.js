import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import Banner from '../../components/Banner';
import {usePaperCount} from './useTray';

export default function TrayBanner() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const count = usePaperCount();
  return (
    count > 0 && (
      <Banner
        tone="primary"
        icon="tray-full"
        text={t('tray.count', {count})}
        onPress={() => navigation.navigate('Tray')}
      />
    )
  );
}
