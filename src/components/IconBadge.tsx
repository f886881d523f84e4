import { View } from 'react-native';
import { createStyles } from '../theme';
import { Icon, type IconName } from './Icon';

interface IconBadgeProps {
  icon: IconName;
  size?: number;
}

export const IconBadge = ({ icon, size = 40 }: IconBadgeProps) => (
  <View
    style={[
      useStyles().badge,
      { width: size, height: size, borderRadius: size * 0.3 },
    ]}
  >
    <Icon name={icon} size={size * 0.55} color="accent" />
  </View>
);

const useStyles = createStyles(({ colors }) => ({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accentSubtle,
  },
}));
