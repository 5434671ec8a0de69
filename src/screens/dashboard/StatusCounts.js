import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Card from '../../components/Card';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import {STATUS_TONES, space} from '../../styles/theme';

export default function StatusCounts({counts, onPress}) {
  const {t} = useTranslation();
  return (
    <Card style={styles.card}>
      {['active', 'expiring', 'expired'].map(status => (
        <Touchable
          key={status}
          style={styles.count}
          onPress={() => onPress({status})}>
          <Text
            variant="figure"
            color={STATUS_TONES[status]}
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={1.2}>
            {counts?.[status] ?? '–'}
          </Text>
          <Text variant="caption" color="muted" maxFontSizeMultiplier={1.4}>
            {t(`common.status.${status}`)}
          </Text>
        </Touchable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', paddingVertical: space.m},
  count: {flex: 1, alignItems: 'center'},
});
