import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Card from '../../components/Card';
import Section from '../../components/Section';
import Tag from '../../components/Tag';
import Text from '../../components/Text';
import {useFormat} from '../../hooks/useFormat';
import {useWorkspace} from '../../hooks/useWorkspace';
import {space, themed} from '../../styles/theme';
import BarChart from './BarChart';

// Hermes on iOS has no `signDisplay`, so signs are written here.
const DIRECTIONS = {
  [-1]: {sign: '−', tone: 'success'},
  0: {sign: '', tone: 'neutral'},
  1: {sign: '+', tone: 'warning'},
};

/** A change's two amounts and their difference in words, and its Tag's props. */
function useChange({previous, current, difference, percentage}, currency) {
  const {t, i18n} = useTranslation();
  const format = useFormat();
  const {sign, tone} = DIRECTIONS[Math.sign(Number(difference))];
  const size = Math.abs(percentage).toLocaleString(i18n.language);
  return {
    previous: format.money(previous, currency),
    current: format.money(current, currency),
    difference: sign + format.money(difference.replace('-', ''), currency),
    tag:
      percentage === null
        ? {title: '—'}
        : {title: sign + t('reports.percent', {size}), tone},
  };
}

function Overview({currency, total, names}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const words = useChange(total, currency);
  const barOf = (side, color) => ({
    label: names[side],
    size: Number(total[side]),
    text: words[side],
    color,
  });
  return (
    <Card isPadded>
      <View
        accessible
        role="summary"
        aria-label={`${t('reports.difference')}: ${words.difference}, ${words.tag.title}`}>
        <View style={styles.line}>
          <Text variant="caption" color="muted" style={styles.name}>
            {t('reports.difference')}
          </Text>
          <Tag {...words.tag} />
        </View>
        <Text variant="figure" numberOfLines={1} adjustsFontSizeToFit>
          {words.difference}
        </Text>
      </View>
      <BarChart
        bars={[barOf('previous', 'outline'), barOf('current', 'primary')]}
      />
    </Card>
  );
}

/** Three columns. An amount is never broken: a long one pushes the last down. */
function Cells({texts, cellStyle, ...look}) {
  const styles = useStyles();
  return (
    <View style={styles.cells}>
      {texts.map((text, place) => (
        <View
          key={place}
          style={[styles.cell, cellStyle, place === 2 && styles.last]}>
          <Text maxFontSizeMultiplier={1.3} {...look}>
            {text}
          </Text>
        </View>
      ))}
    </View>
  );
}

function ChangeRow({name, currency, ...change}) {
  const styles = useStyles();
  const {previous, current, difference, tag} = useChange(change, currency);
  const texts = [previous, current, difference];
  return (
    <View
      accessible
      role="row"
      aria-label={`${name}: ${[...texts, tag.title].join(', ')}`}
      style={styles.row}>
      <View style={styles.line}>
        <Text variant="label" style={styles.name}>
          {name}
        </Text>
        <Tag {...tag} />
      </View>
      <Cells texts={texts} variant="caption" />
    </View>
  );
}

function ChangeTable({title, names, rows}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const labels = [names.previous, names.current, t('reports.difference')];
  return (
    rows.length > 0 && (
      <Section title={title}>
        <Card>
          <View style={[styles.row, styles.head]}>
            <Cells
              texts={labels}
              cellStyle={styles.headCell}
              variant="tag"
              color="primary"
            />
          </View>
          {rows.map(row => (
            <ChangeRow key={row.categoryId ?? row.currency} {...row} />
          ))}
        </Card>
      </Section>
    )
  );
}

/** The domain's comparison. `names` has the `previous` and `current` period's. */
export default function Comparison({
  currency,
  total,
  categories,
  others,
  names,
}) {
  const {t} = useTranslation();
  const {nameOf} = useWorkspace();
  return (
    <>
      <Overview currency={currency} total={total} names={names} />
      <ChangeTable
        title={t('reports.byCategory')}
        names={names}
        rows={categories.map(each => ({
          ...each,
          currency,
          name: nameOf(each.categoryId),
        }))}
      />
      <ChangeTable
        title={t('reports.otherCurrencies')}
        names={names}
        rows={others.map(each => ({...each, name: each.currency}))}
      />
    </>
  );
}

const useStyles = themed(colors =>
  StyleSheet.create({
    row: {gap: space.xs, padding: space.gap},
    head: {paddingVertical: space.s, backgroundColor: colors.primaryFill},
    line: {flexDirection: 'row', alignItems: 'center', gap: space.xs},
    name: {flex: 1},
    cells: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      columnGap: space.s,
      rowGap: space.xs,
    },
    cell: {minWidth: '30%'},
    headCell: {flexBasis: '30%'},
    last: {flexGrow: 1, alignItems: 'flex-end'},
  }),
);
