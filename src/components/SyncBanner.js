import {useNavigation, useRoute} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {joined, useFormat} from '../hooks/useFormat';
import {useCopy} from '../hooks/useRecords';
import {useEdits, useIsOnline} from '../hooks/useServices';
import {useSettled} from '../hooks/useSettled';
import {TOUCH_SIZE, space, useColors} from '../styles/theme';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

// An edit that is sent straight away should not flash a banner.
const WAITING_SHOWN_AFTER_MS = 1500;

/** Why what is on show may be old or incomplete, or null if it is neither. */
function useCopyText() {
  const {t} = useTranslation();
  const format = useFormat();
  const isOnline = useIsOnline();
  const {isWhole, copied, total, syncedAt, error} = useCopy();
  const trouble =
    (!isOnline && t('changes.offline')) || (error && t('changes.notAnswering'));
  const percent = Math.min(99, Math.floor((100 * copied) / total));
  return joined(
    trouble,
    trouble &&
      syncedAt &&
      t('changes.lastSynced', {time: format.instant(syncedAt)}),
    !isWhole &&
      (total ? t('changes.copying', {percent}) : t('changes.partial')),
  );
}

/** Says that the phone is offline, or that edits wait or need a look. */
export default function SyncBanner() {
  const {t} = useTranslation();
  const colors = useColors();
  const navigation = useNavigation();
  const route = useRoute();

  const isOnline = useIsOnline();
  const edits = useEdits();
  const waiting = edits.filter(({state}) => state === 'waiting').length;
  const toReview = edits.filter(
    ({state}) => state === 'refused' || state === 'overwrote',
  ).length;
  const isHeldUp = useSettled(waiting > 0, WAITING_SHOWN_AFTER_MS) || !isOnline;

  const text = joined(
    useCopyText(),
    isHeldUp && waiting > 0 && t('changes.waiting', {count: waiting}),
    toReview > 0 && t('changes.toReview', {count: toReview}),
  );
  if (!text || route.name === 'Changes') {
    return null;
  }
  const tone = toReview > 0 ? 'warning' : 'neutral';
  return (
    <Touchable
      style={[styles.banner, {backgroundColor: colors[`${tone}Fill`]}]}
      onPress={() => navigation.navigate('Changes')}>
      <Icon
        name={isOnline ? 'cloud-sync-outline' : 'cloud-off-outline'}
        color={tone}
        size={18}
      />
      <Text variant="caption" color={tone} style={styles.text}>
        {text}
      </Text>
      <Icon name="chevron-right" color={tone} size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingHorizontal: space.m,
    paddingVertical: space.xs,
  },
  text: {flex: 1},
});
