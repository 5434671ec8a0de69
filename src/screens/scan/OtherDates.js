import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Button from '../../components/Button';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import {joined, useFormat} from '../../hooks/useFormat';
import {TOUCH_SIZE, radius, space, themed} from '../../styles/theme';

const SHOWN_AT_FIRST = 4;

/** Every other date on the paper, and those that follow from it, with the words around each. */
export default function OtherDates({dates, onChoose}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const [showsAll, setShowsAll] = useState(false);
  const shown = showsAll ? dates : dates.slice(0, SHOWN_AT_FIRST);

  return (
    <View style={styles.dates}>
      {shown.map(date => (
        <Touchable
          key={date.value}
          style={styles.date}
          onPress={() => onChoose(date)}>
          <Text variant="label">{format.day(date.value, 'long')}</Text>
          <Text variant="caption" color="muted" numberOfLines={2}>
            {joined(originOf(t, date), date.context)}
          </Text>
        </Touchable>
      ))}
      {shown.length < dates.length && (
        <Button
          look="text"
          title={t('scan.allDates', {count: dates.length})}
          onPress={() => setShowsAll(true)}
        />
      )}
    </View>
  );
}

/** Says so where a date is not simply printed as it is shown. */
export const originOf = (t, {hijri, term, inZone}) =>
  joined(
    hijri && t('scan.hijri', {date: hijri}),
    term && t('scan.fromTerm'),
    inZone && t('scan.inZone'),
  );

const useStyles = themed(colors =>
  StyleSheet.create({
    dates: {gap: space.xs},
    date: {
      minHeight: TOUCH_SIZE,
      justifyContent: 'center',
      paddingHorizontal: space.gap,
      paddingVertical: space.xs,
      borderWidth: 1,
      borderRadius: radius.card,
      borderColor: colors.hairline,
      backgroundColor: colors.card,
    },
  }),
);
