import {withPlainDigits} from '@foredue/domain/characters';
import {BottomSheetTextInput} from '@gorhom/bottom-sheet';
import {StyleSheet} from 'react-native';
import {TextInput} from 'react-native-paper';
import {radius, space} from '../../styles/theme';
import Field from './Field';
import {asField} from './useField';

export const AS_EMAIL = {
  inputMode: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
};

export const AS_AMOUNT = {inputMode: 'decimal'};

export const AS_CODE = {autoCapitalize: 'characters', autoCorrect: false};

export function TextBox({
  label,
  isOptional,
  hint,
  error,
  value,
  onChange,
  inputRef,
  ...input
}) {
  return (
    <Field label={label} isOptional={isOptional} hint={hint} error={error}>
      <TextInput
        ref={inputRef}
        mode="outlined"
        aria-label={label}
        value={value ?? ''}
        onChangeText={onChange}
        error={Boolean(error)}
        outlineStyle={styles.outline}
        style={!input.multiline && styles.line}
        contentStyle={input.multiline && styles.lines}
        // iOS lifts a multiline field above the keyboard only if it doesn't scroll.
        scrollEnabled={!input.multiline}
        {...input}
      />
    </Field>
  );
}

export default asField(TextBox);

/** Gives a whole number as one, and anything else as typed, for the schema to refuse. */
export function NumberBox({value, onChange, ...box}) {
  const numberIn = typed => (/^\d+$/.test(typed) ? Number(typed) : typed);
  return (
    <TextBox
      inputMode="numeric"
      value={String(value ?? '')}
      onChange={typed => onChange(numberIn(withPlainDigits(typed).trim()))}
      {...box}
    />
  );
}

/** The `render` of a box that is in a sheet, which then stays above the keyboard. */
export const renderInSheet = props => <BottomSheetTextInput {...props} />;

const styles = StyleSheet.create({
  outline: {borderRadius: radius.card},
  line: {height: 48},
  lines: {minHeight: 96, paddingTop: space.gap, paddingBottom: space.gap},
});
