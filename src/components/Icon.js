import {MaterialDesignIcons} from '@react-native-vector-icons/material-design-icons';
import {useColors} from '../styles/theme';

export default function Icon({name, color = 'primary', size = 22}) {
  const colors = useColors();
  return (
    <MaterialDesignIcons
      name={name}
      color={colors[color]}
      size={size}
      aria-hidden
    />
  );
}
