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
      // A figure is large already, and must not be broken or cut.
      maxFontSizeMultiplier={variant === 'figure' ? 1.1 : undefined}
      style={[type[variant], {color: colors[color]}, style]}
      {...props}
    />
  );
}
