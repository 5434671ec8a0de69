import {safeFileName} from '@foredue/domain/files';
import {exportFileName} from '@foredue/domain/reports';
import {useTranslation} from 'react-i18next';
import {downloadExport} from '../../api/history';
import Row from '../../components/Row';
import {useAction} from '../../hooks/useAction';
import {useServices} from '../../hooks/useServices';
import {useWorkspace} from '../../hooks/useWorkspace';

export default function ExportRow({title}) {
  const {t} = useTranslation();
  const {client, device} = useServices();
  const {workspace, today} = useWorkspace();
  const exporting = useAction(async () => {
    const path = 'exports/everything.zip';
    // The copy that was last handed to another app is as large as this one.
    await device.files.remove('exports');
    await downloadExport(client, path);
    const name = exportFileName(safeFileName(workspace.name), today, 'zip');
    await device.share.files([{path, name, type: 'application/zip'}]);
    await device.files.remove(path);
  });
  return (
    <Row
      icon="folder-zip-outline"
      title={title}
      detail={t(
        exporting.isRunning ? 'settings.exporting' : 'settings.exportText',
      )}
      disabled={exporting.isRunning}
      onPress={exporting.run}
    />
  );
}
