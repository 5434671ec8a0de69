import {
  completeMention,
  suggestMentions,
  uidsMentionedIn,
} from '@foredue/domain/mentions';
import {messageText} from '@foredue/domain/schemas/messages';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, TextInput, View} from 'react-native';
import Chip from '../../components/Chip';
import IconButton from '../../components/IconButton';
import Text from '../../components/Text';
import {showError} from '../../components/toasts';
import {
  TOUCH_SIZE,
  radius,
  space,
  themed,
  type,
  useColors,
} from '../../styles/theme';
import {useDraft} from './useDraft';

/** On one line, since the keyboard leaves a small phone no room for a list. */
function Suggestions({members, onChoose}) {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.fromEdgeToEdge}
      contentContainerStyle={styles.suggestions}>
      {members.map(({uid, displayName}) => (
        <Chip
          key={uid}
          title={`@${displayName}`}
          label={t('chat.mention', {name: displayName})}
          onPress={() => onChoose(displayName)}
        />
      ))}
    </ScrollView>
  );
}

/** `members` can be mentioned. If `onSend` rejects, the text comes back. */
export default function Composer({threadId, members, onSend}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const input = useRef(null);
  const {text, setText, restore} = useDraft(threadId);
  const [caret, setCaret] = useState(text.length);
  // Set only to move the caret, since holding it would fight with fast typing.
  const [selection, setSelection] = useState();
  const suggested = suggestMentions(text, caret, members);
  const {data: cleanText, error} = messageText.safeParse(text);
  const problem = text.trim() && error?.issues[0].message;

  function mention(name) {
    const completed = completeMention(text, caret, name);
    setText(completed.text);
    setCaret(completed.caret);
    setSelection({start: completed.caret, end: completed.caret});
    input.current.focus();
  }

  function followCaret({nativeEvent}) {
    setCaret(nativeEvent.selection.end);
    setSelection(undefined);
  }

  async function send() {
    setText('');
    try {
      await onSend({text: cleanText, mentions: uidsMentionedIn(text, members)});
    } catch (refusal) {
      restore(text);
      showError(refusal);
    }
  }

  return (
    <>
      {suggested.length > 0 && (
        <Suggestions members={suggested} onChoose={mention} />
      )}
      <View style={styles.line}>
        <TextInput
          ref={input}
          multiline
          aria-label={t('common.fields.text')}
          placeholder={t('chat.placeholder')}
          placeholderTextColor={colors.muted}
          value={text}
          onChangeText={setText}
          selection={selection}
          onSelectionChange={followCaret}
          style={styles.input}
        />
        <IconButton
          icon="send"
          color="onPrimary"
          label={t('chat.send')}
          disabled={!cleanText}
          style={styles.send}
          onPress={send}
        />
      </View>
      {Boolean(problem) && (
        <Text role="alert" variant="caption" color="danger">
          {t(`problems.${problem}`)}
        </Text>
      )}
    </>
  );
}

const useStyles = themed(colors =>
  StyleSheet.create({
    fromEdgeToEdge: {marginHorizontal: -space.m},
    suggestions: {gap: space.s, paddingHorizontal: space.m},
    line: {flexDirection: 'row', alignItems: 'flex-end', gap: space.s},
    input: {
      flex: 1,
      minHeight: TOUCH_SIZE,
      maxHeight: 120,
      paddingHorizontal: space.m,
      paddingVertical: 11,
      borderWidth: 1,
      borderRadius: radius.sheet,
      borderColor: colors.outline,
      color: colors.text,
      fontFamily: type.body.fontFamily,
      fontSize: type.body.fontSize,
    },
    send: {borderRadius: radius.round, backgroundColor: colors.primary},
  }),
);
