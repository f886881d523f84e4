import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { radius, sizes, type ColorName } from '../theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress(): void;
  color?: ColorName;
  size?: number;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export const IconButton = ({
  icon,
  label,
  onPress,
  color = 'text',
  size = 24,
  isDisabled = false,
  style,
}: IconButtonProps) => (
  <Touchable
    aria-label={label}
    disabled={isDisabled}
    onPress={() => onPress()}
    style={[styles.button, style]}
  >
    <Icon name={icon} size={size} color={color} />
  </Touchable>
);

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
});
