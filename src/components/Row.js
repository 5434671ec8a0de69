import {StyleSheet, View} from 'react-native';
import {radius, space, themed} from '../styles/theme';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

/**
 * One line of a Card. `end` shows at its end, in place of the chevron, and
 * `action` is a control of its own beside the part that is tapped.
 */
export default function Row({
  icon,
  title,
  titleLines = 3,
  detail,
  detailLines,
  color,
  badge,
  end,
  action,
  ...touch
}) {
  const styles = useStyles();
  const Body = touch.onPress ? Touchable : View;
  const hasChevron = touch.onPress && end === undefined && !action;
  return (
    <View style={styles.row}>
      <Body style={[styles.body, action && styles.beforeAction]} {...touch}>
        {icon && (
          <View style={styles.tile}>
            <Icon name={icon} color={color} />
          </View>
        )}
        <View style={styles.words}>
          <Text variant="label" color={color} numberOfLines={titleLines}>
            {title}
          </Text>
          {Boolean(detail) && (
            <Text variant="caption" color="muted" numberOfLines={detailLines}>
              {detail}
            </Text>
          )}
        </View>
        {badge}
        {end}
        {hasChevron && <Icon name="chevron-right" color="muted" />}
      </Body>
      {action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

const useStyles = themed(colors =>
  StyleSheet.create({
    row: {flexDirection: 'row', alignItems: 'center'},
    body: {
      flex: 1,
      minHeight: 52,
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.gap,
      paddingHorizontal: space.gap,
      paddingVertical: 10,
    },
    beforeAction: {paddingEnd: 0},
    tile: {
      width: 36,
      height: 36,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.card,
      backgroundColor: colors.primaryFill,
    },
    words: {flex: 1, gap: 2},
    action: {paddingHorizontal: space.xs},
  }),
);
