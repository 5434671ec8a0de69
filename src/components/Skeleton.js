import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {radius, space, themed} from '../styles/theme';
import Card from './Card';

export default function Skeleton({rows = 4}) {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      <Card>
        {Array.from({length: rows}, (_, row) => (
          <View key={row} style={styles.row}>
            <View style={[styles.shape, styles.tile]} />
            <View style={styles.lines}>
              <View style={[styles.shape, styles.long]} />
              <View style={[styles.shape, styles.short]} />
            </View>
          </View>
        ))}
      </Card>
    </View>
  );
}

const useStyles = themed(colors =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.gap,
      padding: space.gap,
    },
    lines: {flex: 1, gap: space.s},
    shape: {borderRadius: radius.card, backgroundColor: colors.hairline},
    tile: {width: 40, height: 40},
    long: {width: '70%', height: 12},
    short: {width: '40%', height: 10},
  }),
);
