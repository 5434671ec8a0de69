import {CATEGORY_ICONS} from '@foredue/domain/categories';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {radius, space, themed} from '../../styles/theme';
import IconButton from '../IconButton';
import Field from './Field';

export default function IconPicker({value, onChange}) {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <Field label={t('common.fields.icon')}>
      <View style={styles.icons}>
        {CATEGORY_ICONS.map(icon => (
          <IconButton
            key={icon}
            icon={icon}
            role="radio"
            aria-checked={icon === value}
            label={t(`companies.icons.${icon}`)}
            color={icon === value ? 'onPrimary' : 'primary'}
            style={[styles.icon, icon === value && styles.chosen]}
            onPress={() => onChange(icon)}
          />
        ))}
      </View>
    </Field>
  );
}

const useStyles = themed(colors =>
  StyleSheet.create({
    icons: {flexDirection: 'row', flexWrap: 'wrap', gap: space.xs},
    icon: {borderRadius: radius.card, backgroundColor: colors.primaryFill},
    chosen: {backgroundColor: colors.primary},
  }),
);
