import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button by default, dimmed while pressed or disabled. */
export const Touchable = ({ style, ...pressableProps }: TouchableProps) => (
  <Pressable
    role="button"
    style={({ pressed }) => [
      style,
      pressed && styles.pressed,
      pressableProps.disabled && styles.disabled,
    ]}
    {...pressableProps}
  />
);

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.5 },
});
