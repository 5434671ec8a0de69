import {addDays, todayIn} from '@foredue/domain/dates';
import {FlashList} from '@shopify/flash-list';
import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import Tag from '../../components/Tag';
import {useFormat} from '../../hooks/useFormat';
import {useWorkspace} from '../../hooks/useWorkspace';
import {space} from '../../styles/theme';
import Bubble from './Bubble';

// New messages are followed, unless the reader has scrolled up to older ones.
const AS_CHAT = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.2,
};

function rowsOf(messages, timeZone, landsOn) {
  const days = messages.map(({createdAt}) => todayIn(timeZone, createdAt));
  return messages.map((message, index) => {
    const startsDay = days[index] !== days[index - 1];
    return {
      message,
      isMarked: Boolean(landsOn) && message.position === landsOn,
      newDay: startsDay ? days[index] : null,
      isFirstInRow:
        startsDay || message.authorUid !== messages[index - 1].authorUid,
    };
  });
}

function DayPill({day}) {
  const format = useFormat();
  const {today} = useWorkspace();
  const isRecent = [today, addDays(today, -1)].includes(day);
  return (
    <View style={styles.day}>
      <Tag title={isRecent ? format.distance(day) : format.day(day, 'long')} />
    </View>
  );
}

const keyOf = row => row.message.id;

const renderRow = ({item: {newDay, ...bubble}}) => (
  <>
    {newDay && <DayPill day={newDay} />}
    <Bubble {...bubble} />
  </>
);

/** `messages` come oldest first. It opens at its foot, or on the position `landsOn`. */
export default function MessageList({
  ref,
  messages,
  landsOn,
  onSeen,
  onLoadEarlier,
}) {
  const {timeZone} = useWorkspace().workspace;
  const rows = useMemo(
    () => rowsOf(messages, timeZone, landsOn),
    [messages, timeZone, landsOn],
  );
  const markedIndex = rows.findIndex(row => row.isMarked);
  return (
    <FlashList
      ref={ref}
      data={rows}
      keyExtractor={keyOf}
      renderItem={renderRow}
      maintainVisibleContentPosition={markedIndex < 0 ? AS_CHAT : undefined}
      initialScrollIndex={markedIndex < 0 ? undefined : markedIndex}
      onViewableItemsChanged={({viewableItems}) =>
        viewableItems.forEach(({item}) => onSeen(item.message.position ?? 0))
      }
      onStartReached={onLoadEarlier}
      onStartReachedThreshold={1}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
    />
  );
}

const styles = StyleSheet.create({
  content: {paddingHorizontal: space.m, paddingBottom: space.gap},
  day: {alignItems: 'center', paddingTop: space.m},
});
