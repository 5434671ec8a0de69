import {splitAtMentions} from '@foredue/domain/mentions';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Button from '../../components/Button';
import Text from '../../components/Text';
import {useFormat} from '../../hooks/useFormat';
import {useWorkspace} from '../../hooks/useWorkspace';
import {space, themed} from '../../styles/theme';
import {useAuthorName} from './useAuthorName';

const INKS = {
  mine: {text: 'onPrimary', mention: 'onPrimary', time: 'onPrimary'},
  theirs: {text: 'text', mention: 'primary', time: 'muted'},
};

function Words({message: {text, mentions}, ink}) {
  const {nameOf} = useWorkspace();
  const parts = splitAtMentions(text, mentions.map(nameOf).filter(Boolean));
  return (
    <Text selectable color={ink.text}>
      {parts.map((part, index) =>
        part.name ? (
          <Text key={index} variant="strong" color={ink.mention}>
            {part.text}
          </Text>
        ) : (
          part.text
        ),
      )}
    </Text>
  );
}

/** Of several messages in a row by one person, only the first names them. */
export default function Bubble({message, isFirstInRow, isMarked}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const navigation = useNavigation();
  const authorOf = useAuthorName();
  const {me} = useWorkspace();
  const side = message.authorUid === me.uid ? 'mine' : 'theirs';

  return (
    <View style={isFirstInRow ? styles.first : styles.following}>
      <View
        accessible
        style={[styles.bubble, styles[side], isMarked && styles.marked]}>
        {isFirstInRow && side === 'theirs' && (
          <Text variant="tag" color="primary" numberOfLines={1}>
            {authorOf(message)}
          </Text>
        )}
        <Words message={message} ink={INKS[side]} />
        <Text variant="caption" color={INKS[side].time} style={styles.atEnd}>
          {message.state === 'waiting'
            ? t('changes.waitingTag')
            : format.time(message.createdAt)}
        </Text>
      </View>
      {message.state === 'refused' && (
        <Button
          look="text"
          color="danger"
          icon="alert-circle-outline"
          title={t('chat.notSent')}
          style={styles.atEnd}
          onPress={() => navigation.navigate('Changes')}
        />
      )}
    </View>
  );
}

const useStyles = themed(colors =>
  StyleSheet.create({
    first: {paddingTop: space.gap},
    following: {paddingTop: space.xs},
    bubble: {
      maxWidth: '84%',
      gap: 2,
      paddingHorizontal: space.gap,
      paddingVertical: space.s,
      borderWidth: 1,
      borderRadius: space.m,
      boxShadow: colors.shadow,
    },
    mine: {
      alignSelf: 'flex-end',
      borderBottomEndRadius: space.xs,
      borderColor: colors.primary,
      backgroundColor: colors.primary,
    },
    theirs: {
      alignSelf: 'flex-start',
      borderBottomStartRadius: space.xs,
      borderColor: colors.hairline,
      backgroundColor: colors.card,
    },
    marked: {borderWidth: 2, borderColor: colors.warningMark},
    atEnd: {alignSelf: 'flex-end'},
  }),
);
