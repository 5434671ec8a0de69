import {Text as NativeText} from 'react-native';
import {type, useColors} from '../styles/theme';

export default function Text({
  variant = 'body',
  color = 'text',
  style,
  ...props
}) {
  const colors = useColors();
  return (
    <NativeText
      style={[type[variant], {color: colors[color]}, style]}
      {...props}
    />
  );
}
