import { View, type ViewProps } from 'react-native';
import { createStyles, radius, shadows, spacing } from '../theme';

interface SurfaceProps extends ViewProps {
  /** False for content that pads itself, such as rows. */
  isPadded?: boolean;
}

export const Surface = ({
  isPadded = true,
  style,
  ...viewProps
}: SurfaceProps) => {
  const styles = useStyles();
  return (
    <View
      style={[styles.surface, isPadded && styles.padded, style]}
      {...viewProps}
    />
  );
};

const useStyles = createStyles(({ colors }) => ({
  surface: {
    backgroundColor: colors.surface,
    borderRadius: radius.lg,
    boxShadow: shadows.surface,
  },
  padded: { padding: spacing.lg },
}));
