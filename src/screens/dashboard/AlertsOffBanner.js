import {useTranslation} from 'react-i18next';
import Banner from '../../components/Banner';
import {useAlertPermission} from '../../hooks/useAlerts';
import {useDevice} from '../../hooks/useServices';

export default function AlertsOffBanner() {
  const {t} = useTranslation();
  const device = useDevice();
  const {isDenied} = useAlertPermission();
  return (
    isDenied && (
      <Banner
        tone="primary"
        icon="bell-off-outline"
        text={t('reminders.alertsOff')}
        onPress={() => device.openSettings()}
      />
    )
  );
}
