import {useTranslation} from 'react-i18next';
import Row from '../../components/Row';
import {useKept, useServices} from '../../hooks/useServices';
import {useSheets} from '../../hooks/useSheets';
import {ROOM_FOR_FILES, USUAL_ROOM_MB} from '../../stores/downloads';

const CHOICES_MB = [100, 500, 2000, 5000];

export default function RoomForFilesRow() {
  const {t} = useTranslation();
  const {downloads, keepFiles} = useServices();
  const sheets = useSheets();
  const [room = USUAL_ROOM_MB, setRoom] = useKept(ROOM_FOR_FILES);
  const title = t('settings.room.title');

  async function choose() {
    const chosen = await sheets.choose({
      title,
      text: t('settings.room.text'),
      chosen: room,
      options: CHOICES_MB.map(value => ({
        value,
        title: t('settings.room.size', {size: value}),
      })),
    });
    return chosen && setRoom(chosen).then(keepFiles);
  }

  return (
    <Row
      icon="cellphone-arrow-down"
      title={title}
      detail={t('settings.room.used', {used: downloads.usedMegabytes(), room})}
      onPress={choose}
    />
  );
}
