import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Chip, {ChipGroup} from '../../components/Chip';
import DaySheet from '../../components/dates/DaySheet';
import {AS_AMOUNT, TextBox} from '../../components/form/TextField';
import IconButton from '../../components/IconButton';
import Tag from '../../components/Tag';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import {useFormat} from '../../hooks/useFormat';
import {useSheets} from '../../hooks/useSheets';
import {TOUCH_SIZE, space, themed} from '../../styles/theme';

const TONES = {high: 'success', medium: 'warning', low: 'danger'};

export function confidenceOf({confidence}) {
  if (confidence >= 0.85) {
    return 'high';
  }
  return confidence >= 0.6 ? 'medium' : 'low';
}

/** One value of a scan: to tick, edit, or swap for another reading. */
export default function ReadValue({
  name,
  isDay,
  found,
  choice,
  error,
  typed,
  isFocused,
  onChange,
}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const sheets = useSheets();
  const {value, reading, isTicked, isTyping} = choice;
  const label = t(`common.fields.${name}`);
  const inWords = each => (isDay ? format.day(each, 'long') : each);
  const readings =
    found?.alternatives.length > 0 ? [found, ...found.alternatives] : [];
  const replaces = isTicked && Boolean(typed) && typed !== value;

  async function edit() {
    if (!isDay) {
      onChange({isTyping: true});
      return;
    }
    const day = await sheets.open(DaySheet, {title: label, day: value});
    if (day !== undefined) {
      onChange({value: day, isTicked: day !== null});
    }
  }

  return (
    <View style={[styles.whole, isFocused && styles.focused]}>
      <View style={styles.line}>
        <IconButton
          icon={isTicked ? 'checkbox-marked' : 'checkbox-blank-outline'}
          role="checkbox"
          aria-checked={isTicked}
          label={label}
          disabled={!value}
          onPress={() => onChange({isTicked: !isTicked})}
        />
        <Touchable style={styles.words} onPress={() => onChange({})}>
          <Text variant="caption" color="neutral">
            {label}
          </Text>
          <Text
            variant={value ? 'strong' : 'body'}
            color={value ? 'text' : 'neutral'}>
            {value ? inWords(value) : t('scan.notFound')}
          </Text>
        </Touchable>
        {reading?.value === value && (
          <Tag
            tone={TONES[confidenceOf(reading)]}
            title={t(`scan.confidence.${confidenceOf(reading)}`)}
          />
        )}
        <IconButton
          icon="pencil-outline"
          color="neutral"
          label={t('scan.edit', {field: label})}
          onPress={edit}
        />
      </View>
      <View style={styles.below}>
        {isTyping && (
          <TextBox
            autoFocus
            label={t('scan.corrected')}
            value={value}
            onChange={text => onChange({value: text, isTicked: text !== ''})}
            onBlur={() => onChange({isTyping: false})}
            {...(name === 'amount' && AS_AMOUNT)}
          />
        )}
        <ChipGroup>
          {readings.map(each => (
            <Chip
              key={each.value}
              title={inWords(each.value)}
              isChosen={isTicked && each.value === value}
              onPress={() =>
                onChange({value: each.value, reading: each, isTicked: true})
              }
            />
          ))}
        </ChipGroup>
        {error && (
          <Text variant="caption" color="danger" role="alert">
            {t(`problems.${error.message}`)}
          </Text>
        )}
        {replaces && (
          <Text variant="caption" color="warning">
            {t('scan.replaces', {value: inWords(typed)})}
          </Text>
        )}
      </View>
    </View>
  );
}

const useStyles = themed(colors =>
  StyleSheet.create({
    whole: {paddingVertical: space.s},
    focused: {backgroundColor: colors.primaryFill},
    line: {flexDirection: 'row', alignItems: 'center'},
    words: {flex: 1, minHeight: TOUCH_SIZE, justifyContent: 'center'},
    below: {paddingStart: TOUCH_SIZE, paddingEnd: space.gap},
  }),
);
