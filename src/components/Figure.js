import {StyleSheet} from 'react-native';
import {useFormat} from '../hooks/useFormat';
import {useIsCramped} from '../hooks/useIsCramped';
import {space} from '../styles/theme';
import Card from './Card';
import Text from './Text';
import Touchable from './Touchable';

/** A total in the workspace's currency, with other currencies apart below. */
export default function Figure({label, total, onPress}) {
  const format = useFormat();
  const amount = total ? format.money(total.amount, total.currency) : '—';
  const fitsLarge = amount.length <= (useIsCramped() ? 9 : 12);
  const others = total && format.others(total);
  return (
    <Card style={styles.card}>
      <Touchable style={styles.figure} onPress={onPress}>
        <Text variant="caption" color="muted">
          {label}
        </Text>
        <Text variant={fitsLarge ? 'amount' : 'label'}>{amount}</Text>
        {others && (
          <Text variant="caption" color="muted">
            {others}
          </Text>
        )}
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexGrow: 1},
  figure: {flexGrow: 1, gap: 2, padding: space.gap},
});
