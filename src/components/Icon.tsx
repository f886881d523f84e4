import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import { useTheme, type ColorName } from '../theme';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control or text beside it carries the label. */
export const Icon = ({ name, size = 22, color = 'text' }: IconProps) => {
  const { colors } = useTheme();
  return (
    <MaterialDesignIcons
      name={name}
      size={size}
      color={colors[color]}
      aria-hidden
    />
  );
};
