import {Pressable, StyleSheet} from 'react-native';

/** Anything that can be tapped. It dims while it is pressed or disabled. */
export default function Touchable({
  role = 'button',
  label,
  style,
  disabled,
  ...props
}) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      style={({pressed}) => [style, (pressed || disabled) && styles.dimmed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({dimmed: {opacity: 0.55}});
