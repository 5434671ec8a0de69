import {StyleSheet} from 'react-native';
import {FAB} from 'react-native-paper';
import {space, themed, useColors} from '../styles/theme';

export default function AddButton({title, onPress}) {
  return (
    <FAB
      icon="plus"
      color={useColors().onPrimary}
      style={useStyles().button}
      accessibilityLabel={title}
      onPress={onPress}
    />
  );
}

const useStyles = themed(colors =>
  StyleSheet.create({
    button: {
      position: 'absolute',
      end: space.m,
      bottom: space.m,
      backgroundColor: colors.primary,
    },
  }),
);
