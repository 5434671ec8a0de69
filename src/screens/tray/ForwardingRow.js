import {useTranslation} from 'react-i18next';
import {resetForwarding} from '../../api/papers';
import Card from '../../components/Card';
import Row from '../../components/Row';
import {useAction} from '../../hooks/useAction';
import {useDevice} from '../../hooks/useServices';
import {useSheets} from '../../hooks/useSheets';
import {useWrite} from '../../hooks/useWrite';
import {useForwarding} from './useTray';

/** Nothing, on a server that reads no mail. */
export default function ForwardingRow() {
  const {t} = useTranslation();
  const {share} = useDevice();
  const sheets = useSheets();
  const write = useWrite();
  const address = useForwarding().data?.address;
  const title = t('tray.forwarding.title');
  const replace = async () =>
    (await sheets.confirm({
      title: t('tray.forwarding.replace'),
      text: t('tray.forwarding.replaceText'),
      confirm: t('tray.forwarding.replace'),
    })) && write(resetForwarding);
  const menu = useAction(() =>
    sheets.menu({title, text: t('tray.forwarding.text')}, [
      {
        icon: 'content-copy',
        title: t('tray.forwarding.copy'),
        onPress: () => share.text({title, message: address}),
      },
      {
        icon: 'refresh',
        color: 'danger',
        title: t('tray.forwarding.replace'),
        onPress: replace,
      },
    ]),
  );

  return (
    Boolean(address) && (
      <Card>
        <Row
          icon="email-fast-outline"
          title={title}
          detail={address}
          detailLines={2}
          onPress={menu.run}
        />
      </Card>
    )
  );
}
