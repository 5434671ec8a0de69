import {compact} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import SideBySide from '../../components/SideBySide';
import {useFinder} from '../../hooks/useRecords';
import {useWorkspace} from '../../hooks/useWorkspace';
import {useShareMenu} from '../links/useShareMenu';
import {useBulkMenu} from './useBulkMenu';

export default function SelectionActions({selection}) {
  const {t} = useTranslation();
  const {can} = useWorkspace();
  const find = useFinder();
  const share = useShareMenu(compact(selection.ids.map(find)));
  const menu = useBulkMenu(selection);
  const disabled = selection.ids.length === 0;
  return (
    <SideBySide>
      {can('manageItems') && (
        <Button
          look="outlined"
          icon="pencil-outline"
          title={t('documents.bulk.change')}
          disabled={disabled}
          onPress={menu.run}
        />
      )}
      <Button
        icon="share-variant-outline"
        title={t('files.share')}
        disabled={disabled}
        isBusy={share.isRunning}
        onPress={share.open}
      />
    </SideBySide>
  );
}
