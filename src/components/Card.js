import {Children, Fragment} from 'react';
import {StyleSheet, View} from 'react-native';
import {radius, space, themed} from '../styles/theme';

/** Rows split by hairlines, or with `isPadded`, free content. */
export default function Card({isPadded, style, children}) {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(Boolean);
  if (rows.length === 0) {
    return null;
  }
  return (
    <View style={[styles.card, isPadded && styles.padded, style]}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && !isPadded && <View style={styles.hairline} />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = themed(colors =>
  StyleSheet.create({
    card: {
      backgroundColor: colors.card,
      borderColor: colors.hairline,
      borderWidth: 1,
      borderRadius: radius.card,
      boxShadow: colors.shadow,
      overflow: 'hidden',
    },
    padded: {padding: space.m, gap: space.s},
    hairline: {minWidth: 1, minHeight: 1, backgroundColor: colors.hairline},
  }),
);
