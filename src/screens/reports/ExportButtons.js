import {
  EXPORT_TYPES,
  MAX_PDF_ROWS,
  exportFileName,
} from '@foredue/domain/reports';
import {useTranslation} from 'react-i18next';
import {v4 as uuid} from 'uuid';
import {downloadReport} from '../../api/reports';
import Button from '../../components/Button';
import SideBySide from '../../components/SideBySide';
import {showToast} from '../../components/toasts';
import {useAction} from '../../hooks/useAction';
import {useIsOnline, useServices} from '../../hooks/useServices';
import {useWorkspace} from '../../hooks/useWorkspace';

function ExportButton({type, params, count, format, look}) {
  const {t} = useTranslation();
  const {client, device} = useServices();
  const {today} = useWorkspace();

  const share = useAction(async () => {
    const path = `exports/${uuid()}.${format}`;
    const name = exportFileName(t(`reports.titles.${type}`), today, format);
    await downloadReport(client, type, {...params, format}, path);
    await device.share.files([{path, name, type: EXPORT_TYPES[format]}]);
  });

  function exportReport() {
    if (format === 'pdf' && count > MAX_PDF_ROWS) {
      showToast(t('reports.tooManyRows', {count: MAX_PDF_ROWS}));
    } else {
      share.run();
    }
  }

  return (
    <Button
      look={look}
      title={t('reports.export', {format: format.toUpperCase()})}
      isBusy={share.isRunning}
      onPress={exportReport}
    />
  );
}

export default function ExportButtons(report) {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  if (!isOnline) {
    return <Button disabled title={t('reports.exportOffline')} />;
  }
  return (
    <SideBySide>
      <ExportButton {...report} format="csv" look="outlined" />
      <ExportButton {...report} format="pdf" look="filled" />
    </SideBySide>
  );
}
