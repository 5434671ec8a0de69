import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {radius, space, themed} from '../styles/theme';
import List from './List';
import Text from './Text';

const typeOfEntry = ({heading}) => (heading ? 'heading' : 'row');

const entriesOf = groups =>
  groups
    .filter(({items}) => items.length > 0)
    .flatMap(({items, ...heading}) => [
      ...(heading.title ? [{id: heading.title, heading}] : []),
      ...items.map((item, place) => ({
        id: `${item.id} ${item.deadline}`,
        item,
        isFirst: place === 0,
        isLast: place === items.length - 1,
      })),
    ]);

const asOneGroup = items => [{items}];

function Heading({title, note, color = 'muted'}) {
  const styles = useStyles();
  return (
    <View style={styles.heading}>
      <Text variant="label" color={color} role="heading" style={styles.title}>
        {title}
      </Text>
      <Text variant="label" color={color}>
        {note}
      </Text>
    </View>
  );
}

/**
 * A List whose rows share a card for each group. `groupsOf(data)` gives each
 * {title, note, color, items}, and `renderRow(item)` a row.
 */
export default function GroupedList({
  list,
  groupsOf = asOneGroup,
  renderRow,
  ...props
}) {
  const styles = useStyles();
  const data = useMemo(
    () => list.data && entriesOf(groupsOf(list.data)),
    [list.data, groupsOf],
  );

  // The list is long, so each row draws its own piece of the card.
  const renderItem = ({item: {heading, item, isFirst, isLast}}) =>
    heading ? (
      <Heading {...heading} />
    ) : (
      <View
        style={[styles.row, isFirst && styles.first, isLast && styles.last]}>
        {renderRow(item)}
      </View>
    );

  return (
    <List
      list={{...list, data}}
      getItemType={typeOfEntry}
      renderItem={renderItem}
      ItemSeparatorComponent={null}
      {...props}
    />
  );
}

const useStyles = themed(colors =>
  StyleSheet.create({
    heading: {
      flexDirection: 'row',
      gap: space.s,
      paddingTop: space.gap,
      paddingBottom: 6,
    },
    title: {flex: 1},
    row: {
      borderWidth: 1,
      borderTopWidth: 0,
      borderColor: colors.hairline,
      backgroundColor: colors.card,
    },
    first: {
      borderTopWidth: 1,
      borderTopStartRadius: radius.card,
      borderTopEndRadius: radius.card,
    },
    last: {
      borderBottomStartRadius: radius.card,
      borderBottomEndRadius: radius.card,
    },
  }),
);
