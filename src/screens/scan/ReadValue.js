import {uniqBy} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Chip, {ChipGroup} from '../../components/Chip';
import IconButton from '../../components/IconButton';
import Tag from '../../components/Tag';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import DaySheet from '../../components/dates/DaySheet';
import {AS_AMOUNT, TextBox} from '../../components/form/TextField';
import {joined, useFormat} from '../../hooks/useFormat';
import {useSheets} from '../../hooks/useSheets';
import {TOUCH_SIZE, space, themed} from '../../styles/theme';
import {useFieldWords} from '../more/useFieldWords';
import OtherDates, {originOf} from './OtherDates';
import {confidenceOf, kindOfReading} from './readings';

const TONES = {high: 'success', medium: 'warning', low: 'danger'};

/** As a `typed` expiry. */
export const NEVER = 'never';

/** One value of a review: to tick, edit, or swap for another reading. */
export default function ReadValue({name, review, typed, currency, onPickLine}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const sheets = useSheets();
  const wordsFor = useFieldWords();
  const {value, reading, isTicked, isTyping} = review.choices[name];
  const found = review.found[name];
  const kind = kindOfReading(name);
  const error = review.errorOf(name);
  const isFocused = review.focus === name;
  const label = t(`common.fields.${name}`);
  const change = changes => review.change(name, changes);
  const choose = each =>
    change({value: each.value, reading: each, isTicked: true});
  const inWords = each =>
    kind === 'day' ? format.day(each, 'long') : wordsFor({[name]: each})[name];
  const readings = found ? [found, ...found.alternatives] : [];
  const dates = uniqBy(
    [...readings, ...review.scan.dates],
    each => each.value,
  ).map(each => ({
    ...review.scan.dates.find(date => date.value === each.value),
    ...each,
  }));

  async function edit() {
    if (kind !== 'day') {
      change({isTyping: true});
      return;
    }
    const day = await sheets.open(DaySheet, {title: label, day: value});
    if (day !== undefined) {
      change({value: day, isTicked: day !== null});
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
          onPress={() => change({isTicked: !isTicked})}
        />
        <Touchable style={styles.words} onPress={() => change({})}>
          <Text variant="caption" color="neutral">
            {joined(
              label,
              kind === 'amount' && currency,
              reading?.value === value && originOf(t, reading),
            )}
          </Text>
          <Text
            variant={value ? 'strong' : 'body'}
            color={value ? 'text' : 'neutral'}>
            {value ? inWords(value) : t('scan.notFound')}
          </Text>
        </Touchable>
        {reading?.value === value && 'confidence' in reading && (
          <Tag
            tone={TONES[confidenceOf(reading)]}
            title={t(`scan.confidence.${confidenceOf(reading)}`)}
          />
        )}
        {kind ? (
          <IconButton
            icon="pencil-outline"
            color="neutral"
            label={t('scan.edit', {field: label})}
            onPress={edit}
          />
        ) : (
          <View style={styles.noButton} />
        )}
      </View>
      <View style={styles.below}>
        {isTyping && (
          <TextBox
            autoFocus
            label={t('scan.corrected')}
            value={value}
            onChange={text => change({value: text, isTicked: text !== ''})}
            onBlur={() => change({isTyping: false})}
            {...(kind === 'amount' && AS_AMOUNT)}
          />
        )}
        {error && (
          <Text variant="caption" color="danger" role="alert">
            {t(`problems.${error.message}`)}
          </Text>
        )}
        {isTicked && Boolean(typed) && typed !== value && (
          <Text variant="caption" color="warning">
            {t('scan.replaces', {
              value:
                typed === NEVER ? t('documents.doesNotExpire') : inWords(typed),
            })}
          </Text>
        )}
        {kind === 'day' && isFocused && (
          <OtherDates
            dates={dates.filter(each => each.value !== value)}
            onChoose={choose}
          />
        )}
        {kind !== 'day' && (
          <ChipGroup>
            {readings
              .filter(each => each.value !== value)
              .map(each => (
                <Chip
                  key={each.value}
                  title={inWords(each.value)}
                  onPress={() => choose(each)}
                />
              ))}
            {kind && isFocused && (
              <Chip
                icon="gesture-tap"
                title={t('scan.pickLine')}
                onPress={onPickLine}
              />
            )}
          </ChipGroup>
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
    noButton: {width: TOUCH_SIZE},
    below: {paddingStart: TOUCH_SIZE, paddingEnd: space.gap},
  }),
);
