import {todayIn} from '@foredue/domain/dates';
import {GENERAL} from '@foredue/domain/schemas/messages';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Card from '../../components/Card';
import Row from '../../components/Row';
import Text from '../../components/Text';
import {useFormat} from '../../hooks/useFormat';
import {useWorkspace} from '../../hooks/useWorkspace';
import {space} from '../../styles/theme';
import {UnreadCount} from './UnreadTag';
import {useAuthorName} from './useAuthorName';

function Activity({thread: {lastMessage, unread}}) {
  const format = useFormat();
  const {workspace, today} = useWorkspace();
  const day = todayIn(workspace.timeZone, lastMessage.createdAt);
  return (
    <View style={styles.activity}>
      <Text variant="caption" color="muted" maxFontSizeMultiplier={1.5}>
        {day === today
          ? format.time(lastMessage.createdAt)
          : (format.distance(day) ?? format.day(day))}
      </Text>
      <UnreadCount count={unread} />
    </View>
  );
}

export default function ThreadRow({thread}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const authorOf = useAuthorName();
  const {id, title, lastMessage} = thread;
  return (
    <Card>
      <Row
        icon={id === GENERAL ? 'forum-outline' : 'file-document-outline'}
        title={id === GENERAL ? t('chat.general') : title}
        titleLines={2}
        detail={
          lastMessage
            ? `${authorOf(lastMessage)}: ${lastMessage.text.replace(/\s+/g, ' ')}`
            : t('chat.generalText')
        }
        detailLines={2}
        end={lastMessage ? <Activity thread={thread} /> : undefined}
        onPress={() => navigation.navigate('Thread', {threadId: id})}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  activity: {alignItems: 'flex-end', gap: space.xs},
});
