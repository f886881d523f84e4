import { StyleSheet, View } from 'react-native';
import { IconBadge, Text } from '../../components';
import { spacing } from '../../theme';

interface FileHeadingProps {
  name: string;
  caption: string;
}

export const FileHeading = ({ name, caption }: FileHeadingProps) => (
  <View style={styles.heading}>
    <IconBadge icon="file-table-outline" />
    <View style={styles.texts}>
      <Text variant="bodyStrong" numberOfLines={1} ellipsizeMode="middle">
        {name}
      </Text>
      <Text role="status" variant="caption" color="textSecondary">
        {caption}
      </Text>
    </View>
  </View>
);

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
