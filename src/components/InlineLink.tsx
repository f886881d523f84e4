import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface InlineLinkProps {
  label: string;
  onPress(): void;
}

/** A link on a caption's line. Negative margins give it a full touch target without adding height. */
export const InlineLink = ({ label, onPress }: InlineLinkProps) => (
  <Touchable aria-label={label} onPress={() => onPress()} style={styles.link}>
    <Text variant="captionStrong" color="accent">
      {label}
    </Text>
    <Icon name="chevron-right" size={18} color="accent" />
  </Touchable>
);

const styles = StyleSheet.create({
  link: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    marginVertical: -spacing.md,
    marginRight: -spacing.xs,
    zIndex: 1,
  },
});
