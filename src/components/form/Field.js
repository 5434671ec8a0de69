import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {space} from '../../styles/theme';
import Text from '../Text';

/** A control with its label above, and its problem or hint below. */
export default function Field({label, isOptional, hint, error, children}) {
  const {t} = useTranslation();
  // The server sends sentences; the schemas give keys.
  const problem =
    error &&
    (error.type === 'server' ? error.message : t(`problems.${error.message}`));
  return (
    <View style={styles.field}>
      <View style={styles.top}>
        <Text variant="label">{label}</Text>
        {isOptional && (
          <Text variant="caption" color="muted">
            {t('common.optional')}
          </Text>
        )}
      </View>
      {children}
      {Boolean(problem ?? hint) && (
        <Text
          variant="caption"
          color={problem ? 'danger' : 'muted'}
          role={problem && 'alert'}>
          {problem ?? hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: space.xs},
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: space.s,
  },
});
