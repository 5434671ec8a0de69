import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, TextInput, View} from 'react-native';
import {useSettled} from '../hooks/useSettled';
import {fonts, radius, space, themed, type, useColors} from '../styles/theme';
import Icon from './Icon';
import IconButton from './IconButton';

/** It holds its own text, so typing renders nothing else until there is a pause. */
export default function SearchField({
  placeholder,
  onSearch,
  Input = TextInput,
  ...props
}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const [text, setText] = useState('');
  const query = useSettled(text.trim(), 150);
  useEffect(() => {
    onSearch(query);
  }, [query, onSearch]);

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
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
        {...props}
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
