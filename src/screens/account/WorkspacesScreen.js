import {useTranslation} from 'react-i18next';
import Screen from '../../components/Screen';
import Scroll from '../../components/Scroll';
import WaysIn from './WaysIn';

export default function WorkspacesScreen() {
  const {t} = useTranslation();
  return (
    <Screen title={t('common.screens.Workspaces')}>
      <Scroll>
        <WaysIn />
      </Scroll>
    </Screen>
  );
}
