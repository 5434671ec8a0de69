import {useTranslation} from 'react-i18next';
import Loaded from '../../components/Loaded';
import Screen from '../../components/Screen';
import Scroll from '../../components/Scroll';
import ImportOutcome from './ImportOutcome';
import ImportPreview from './ImportPreview';
import {useImport} from './useImport';

export default function ImportScreen({route}) {
  const {t} = useTranslation();
  const query = useImport(route.params.id);
  const sheet = query.data;

  if (!sheet) {
    return (
      <Screen title={t('imports.title')}>
        <Scroll>
          <Loaded query={query} />
        </Scroll>
      </Screen>
    );
  }
  return sheet.state === 'preview' ? (
    <ImportPreview sheet={sheet} />
  ) : (
    <ImportOutcome sheet={sheet} />
  );
}
