import {StyleSheet, View} from 'react-native';
import {Switch} from 'react-native-paper';
import Row from './Row';

/** The whole row is the switch, for thumbs and for screen readers. */
export default function SwitchRow({value, onChange, ...row}) {
  return (
    <Row
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      end={
        <View aria-hidden style={styles.picture}>
          <Switch value={value} />
        </View>
      }
      {...row}
    />
  );
}

const styles = StyleSheet.create({picture: {pointerEvents: 'none'}});
