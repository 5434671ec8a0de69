import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {space} from '../styles/theme';
import Card from './Card';
import Text from './Text';

/** A card of values by their field's name. Those with no value are left out. */
export default function Facts({facts}) {
  const {t} = useTranslation();
  return (
    <Card>
      {Object.entries(facts)
        .filter(([, value]) => value)
        .map(([name, value]) => (
          <View key={name} accessible style={styles.fact}>
            <Text variant="small" color="muted" style={styles.label}>
              {t(`common.fields.${name}`)}
            </Text>
            <View style={styles.value}>
              <Text variant="label" selectable>
                {value}
              </Text>
            </View>
          </View>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  fact: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: space.m,
    padding: space.gap,
  },
  label: {maxWidth: '50%', flexShrink: 0},
  value: {flexShrink: 1},
});
