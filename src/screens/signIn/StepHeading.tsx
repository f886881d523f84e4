import { StyleSheet, View } from 'react-native';
import { IconBadge, Text, type IconName } from '../../components';
import { spacing } from '../../theme';

interface StepHeadingProps {
  icon: IconName;
  title: string;
  message: string;
}

export const StepHeading = ({ icon, title, message }: StepHeadingProps) => (
  <View style={styles.heading}>
    <IconBadge icon={icon} size={56} />
    <Text role="heading" variant="title" style={styles.title}>
      {title}
    </Text>
    <Text color="textSecondary">{message}</Text>
  </View>
);

const styles = StyleSheet.create({
  heading: { gap: spacing.xs, marginBottom: spacing.sm },
  title: { marginTop: spacing.md },
});
