import {safeFileName} from '@foredue/domain/files';
import {useTranslation} from 'react-i18next';
import {downloadLeftOut} from '../../api/imports';
import Card from '../../components/Card';
import Row from '../../components/Row';
import {useAction} from '../../hooks/useAction';
import {useServices} from '../../hooks/useServices';

export default function LeftOutRow({sheet: {id, name, counts}}) {
  const {t} = useTranslation();
  const {client, device} = useServices();
  const share = useAction(async () => {
    const path = `exports/${id}.csv`;
    await downloadLeftOut(client, id, path);
    await device.share.files([
      {
        path,
        name: `${safeFileName(t('imports.leftOutName', {name}))}.csv`,
        type: 'text/csv',
      },
    ]);
  });

  return (
    <Card>
      <Row
        icon="share-variant-outline"
        title={t('imports.leftOut', {count: counts.problem})}
        detail={t('imports.leftOutText')}
        disabled={share.isRunning}
        onPress={share.run}
      />
    </Card>
  );
}
