import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import SideBySide from '../../components/SideBySide';
import {useFinder} from '../../hooks/useRecords';
import {useShareFiles} from '../files/useShareFiles';

export default function ShareSelection({selection}) {
  const {t} = useTranslation();
  const find = useFinder();
  const share = useShareFiles();
  return (
    <SideBySide>
      <Button
        look="outlined"
        title={t('common.cancel')}
        onPress={selection.clear}
      />
      <Button
        icon="share-variant-outline"
        title={t('files.share')}
        isBusy={share.isRunning}
        onPress={() => share.run(selection.ids.flatMap(id => find(id) ?? []))}
      />
    </SideBySide>
  );
}
