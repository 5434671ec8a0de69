import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet, TextInput, View} from 'react-native';
import {useSettled} from '../hooks/useSettled';
import {fonts, radius, space, themed, type, useColors} from '../styles/theme';
import Icon from './Icon';
import IconButton from './IconButton';

/** It holds its own text, so typing renders nothing else until there is a pause. */
export default function SearchField({
  placeholder,
  autoFocus,
  onSearch,
  onFocusChange,
  Input = TextInput,
}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const [text, setText] = useState('');
  const query = useSettled(text.trim(), 150);
  useEffect(() => {
    onSearch(query);
  }, [query, onSearch]);
  // No blur comes when Android's Back hides the keyboard, or when the field goes.
  useEffect(() => {
    const leave = () => onFocusChange?.(false);
    const subscription = Keyboard.addListener('keyboardDidHide', leave);
    return () => {
      subscription.remove();
      leave();
    };
  }, [onFocusChange]);

  return (
    <View style={styles.field}>
      <Icon name="magnify" color="muted" />
      <Input
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        placeholderTextColor={colors.muted}
        value={text}
        onChangeText={setText}
        maxLength={120}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
        onFocus={() => onFocusChange?.(true)}
        onBlur={() => onFocusChange?.(false)}
      />
      {text !== '' && (
        <IconButton
          icon="close"
          color="muted"
          label={t('common.clearSearch')}
          onPress={() => setText('')}
        />
      )}
    </View>
  );
}

const useStyles = themed(colors =>
  StyleSheet.create({
    field: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingStart: space.gap,
      borderWidth: 1,
      borderRadius: radius.card,
      borderColor: colors.hairline,
      backgroundColor: colors.card,
      boxShadow: colors.shadow,
    },
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: 52,
      paddingHorizontal: space.s,
      color: colors.text,
      fontFamily: fonts.regular,
      fontSize: type.body.fontSize,
    },
  }),
);
