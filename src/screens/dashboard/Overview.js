import {thisWeekIn} from '@foredue/domain/figures';
import {useNavigation} from '@react-navigation/native';
import {countBy} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import {joined} from '../../hooks/useFormat';
import {useFigures} from '../../hooks/useRecords';
import {showDocuments} from '../../navigation/targets';
import {space} from '../../styles/theme';

const STATUSES = ['expired', 'expiring', 'active'];

const FIGURE_COLORS = {
  expired: 'danger',
  expiring: 'warningMark',
  active: 'success',
};

function ThisWeek() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const items = useFigures(thisWeekIn);
  if (!items) {
    return null;
  }
  const counts = countBy(
    items,
    ({kind, status, renewalStartedAt}) =>
      (kind === 'expense' && 'toPay') ||
      (status === 'expired' && 'expired') ||
      (!renewalStartedAt && 'notStarted'),
  );
  const parts = ['expired', 'notStarted', 'toPay']
    .filter(part => counts[part])
    .map(part => t(`dashboard.week.${part}`, {count: counts[part]}));

  return (
    <Touchable
      style={styles.week}
      onPress={() => navigation.navigate('ThisWeek')}>
      <View style={styles.words}>
        <Text variant="heading" maxFontSizeMultiplier={1.2}>
          {items.length > 0
            ? t('dashboard.week.count', {count: items.length})
            : t('dashboard.week.none')}
        </Text>
        {parts.length > 0 && (
          <Text variant="caption" color="muted" maxFontSizeMultiplier={1.2}>
            {joined(...parts)}
          </Text>
        )}
      </View>
      <Icon name="chevron-right" color="muted" />
    </Touchable>
  );
}

/** What needs doing, above the documents' counts. */
export default function Overview({counts}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Card>
      <ThisWeek />
      <View style={styles.counts}>
        {STATUSES.map(status => (
          <Touchable
            key={status}
            style={styles.count}
            onPress={() => showDocuments(navigation, {status})}>
            <Text
              variant="figure"
              color={counts?.[status] ? FIGURE_COLORS[status] : 'muted'}
              numberOfLines={1}
              adjustsFontSizeToFit
              allowFontScaling={false}>
              {counts?.[status] ?? '–'}
            </Text>
            <Text variant="caption" color="muted" maxFontSizeMultiplier={1.2}>
              {t(`common.status.${status}`)}
            </Text>
          </Touchable>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  week: {flexDirection: 'row', alignItems: 'center', padding: space.gap},
  words: {flex: 1},
  counts: {flexDirection: 'row', paddingVertical: space.s},
  count: {flex: 1, alignItems: 'center'},
});
