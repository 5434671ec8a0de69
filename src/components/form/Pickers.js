import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useFormat} from '../../hooks/useFormat';
import {useSheets} from '../../hooks/useSheets';
import {radius, space, themed} from '../../styles/theme';
import DaySheet from '../dates/DaySheet';
import Icon from '../Icon';
import Text from '../Text';
import Touchable from '../Touchable';
import Field from './Field';
import {asField} from './useField';

/** Looks like a text box, and asks for its value in the sheet that `ask` opens. */
export function Picker({
  label,
  shown,
  placeholder,
  icon = 'chevron-down',
  ask,
  onChange,
  disabled,
  ...field
}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const text = shown ?? placeholder ?? t('common.choose');

  async function pick() {
    const value = await ask();
    if (value !== undefined) {
      onChange(value);
    }
  }

  return (
    <Field
      label={label}
      isOptional={field.isOptional}
      hint={field.hint}
      error={field.error}>
      <Touchable
        label={`${label}: ${text}`}
        style={[styles.box, field.error && styles.wrong]}
        disabled={disabled}
        onPress={pick}>
        <Text
          color={shown ? 'text' : 'muted'}
          numberOfLines={2}
          style={styles.text}>
          {text}
        </Text>
        <Icon name={icon} color="muted" size={20} />
      </Touchable>
    </Field>
  );
}

/** With `none`, the value may also be null, which goes by that name. */
export function Select({options, none, value = null, ...picker}) {
  const sheets = useSheets();
  const offered = none ? [{value: null, title: none}, ...options] : options;
  return (
    <Picker
      shown={options.find(option => option.value === value)?.title}
      placeholder={none}
      ask={() =>
        sheets.choose({title: picker.label, options: offered, chosen: value})
      }
      {...picker}
    />
  );
}

export function DayPicker({value, startAt, ...picker}) {
  const format = useFormat();
  const sheets = useSheets();
  return (
    <Picker
      icon="calendar-blank-outline"
      shown={value ? format.day(value) : null}
      ask={() =>
        sheets.open(DaySheet, {title: picker.label, day: value, startAt})
      }
      {...picker}
    />
  );
}

export const SelectField = asField(Select);
export const DayField = asField(DayPicker);

const useStyles = themed(colors =>
  StyleSheet.create({
    box: {
      minHeight: 48,
      flexDirection: 'row',
      alignItems: 'center',
      paddingStart: space.m,
      paddingEnd: space.gap,
      borderWidth: 1,
      borderRadius: radius.card,
      borderColor: colors.outline,
      backgroundColor: colors.card,
    },
    wrong: {borderWidth: 2, borderColor: colors.danger},
    text: {flex: 1},
  }),
);
