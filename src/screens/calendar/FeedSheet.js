import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';
import {resetFeed} from '../../api/calendar';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Row from '../../components/Row';
import Sheet from '../../components/sheets/Sheet';
import Text from '../../components/Text';
import {showToast} from '../../components/toasts';
import {useAction} from '../../hooks/useAction';
import {useDevice} from '../../hooks/useServices';
import {useWrite} from '../../hooks/useWrite';

const asWebcal = url => url.replace(/^https?/, 'webcal');

const CALENDARS = {
  apple: {icon: 'apple', linkTo: asWebcal},
  google: {
    icon: 'google',
    linkTo: url =>
      `https://calendar.google.com/calendar/render?cid=${encodeURIComponent(asWebcal(url))}`,
  },
  outlook: {
    icon: 'microsoft-outlook',
    linkTo: url =>
      `https://outlook.office.com/calendar/0/addfromweb?url=${encodeURIComponent(url)}`,
  },
};

export default function FeedSheet({onClose}) {
  const {t} = useTranslation();
  const {share} = useDevice();
  const write = useWrite();
  const [url, setUrl] = useState(null);
  const reset = useAction(async () => setUrl((await write(resetFeed)).url));
  const open = link =>
    Linking.openURL(link).catch(() => showToast(t('files.noApp')));

  return (
    <Sheet
      title={t('calendar.feed.title')}
      text={t('calendar.feed.text')}
      onClose={onClose}>
      {url && (
        <Card>
          {Object.entries(CALENDARS).map(([name, {icon, linkTo}]) => (
            <Row
              key={name}
              icon={icon}
              title={t(`calendar.feed.${name}`)}
              onPress={() => open(linkTo(url))}
            />
          ))}
          <Row
            icon="content-copy"
            title={t('calendar.feed.copy')}
            onPress={() => share.link({title: t('common.appName'), url})}
          />
        </Card>
      )}
      <Button
        look={url ? 'outlined' : 'filled'}
        title={t(url ? 'calendar.feed.reset' : 'calendar.feed.create')}
        isBusy={reset.isRunning}
        onPress={reset.run}
      />
      <Text variant="caption" color="muted">
        {t('calendar.feed.resetText')}
      </Text>
    </Sheet>
  );
}
