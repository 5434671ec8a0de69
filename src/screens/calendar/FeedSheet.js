import {useTranslation} from 'react-i18next';
import {Linking, Platform} from 'react-native';
import {resetFeed} from '../../api/calendar';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Row from '../../components/Row';
import Sheet from '../../components/sheets/Sheet';
import {showToast} from '../../components/toasts';
import {useAction} from '../../hooks/useAction';
import {useDevice, useKept} from '../../hooks/useServices';
import {useSheets} from '../../hooks/useSheets';
import {useWorkspace} from '../../hooks/useWorkspace';
import {useWrite} from '../../hooks/useWrite';

export default function FeedSheet({onClose}) {
  const {t} = useTranslation();
  const {share} = useDevice();
  const {feedId} = useWorkspace().me;
  const sheets = useSheets();
  const write = useWrite();
  // Only the phone that made a link knows its address.
  const [made, setMade] = useKept('feed');
  const url = made?.id === feedId && made?.url;

  const reset = useAction(async () => {
    const isSure =
      !feedId ||
      (await sheets.confirm({
        title: t('calendar.feed.reset'),
        text: t('calendar.feed.resetText'),
        confirm: t('calendar.feed.reset'),
      }));
    return isSure && setMade(await write(resetFeed));
  });
  const open = link =>
    Linking.openURL(link).catch(() => showToast(t('files.noApp')));
  const send = () => share.link({title: t('common.appName'), url});

  return (
    <Sheet
      title={t('calendar.feed.title')}
      text={t('calendar.feed.text')}
      onClose={onClose}>
      {Boolean(feedId) && (
        <Banner
          tone="success"
          text={t(url ? 'calendar.feed.live' : 'calendar.feed.liveElsewhere')}
        />
      )}
      {url && (
        <Card>
          {Platform.OS === 'ios' && (
            <Row
              icon="apple"
              title={t('calendar.feed.apple')}
              onPress={() => open(url.replace(/^https?/, 'webcal'))}
            />
          )}
          <Row
            icon="google"
            title={t('calendar.feed.google')}
            detail={t('calendar.feed.googleText')}
            onPress={send}
          />
          <Row
            icon="microsoft-outlook"
            title={t('calendar.feed.outlook')}
            onPress={() =>
              open(
                `https://outlook.office.com/calendar/0/addfromweb?url=${encodeURIComponent(url)}`,
              )
            }
          />
          <Row
            icon="content-copy"
            title={t('calendar.feed.copy')}
            onPress={send}
          />
        </Card>
      )}
      <Button
        look={feedId ? 'outlined' : 'filled'}
        title={t(feedId ? 'calendar.feed.reset' : 'calendar.feed.create')}
        isBusy={reset.isRunning}
        onPress={reset.run}
      />
    </Sheet>
  );
}
