import { View } from 'react-native';
import { Text } from '../../src/components/Text';
import { createStyles, radius } from '../../src/theme';

/** Occupies the space of a standard 320 x 50 banner. */
export const PlaceholderAdBanner = () => (
  <View testID="ad-banner" style={useStyles().banner}>
    <Text variant="caption" color="textSecondary">
      Ad
    </Text>
  </View>
);

const useStyles = createStyles(({ colors }) => ({
  banner: {
    height: 50,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.lg,
    backgroundColor: colors.surface,
  },
}));
