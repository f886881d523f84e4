import { StyleSheet, Text, View } from 'react-native';

/** Occupies the space of a standard 320 x 50 banner. */
export const PlaceholderAdBanner = () => (
  <View testID="ad-banner" style={styles.banner}>
    <Text style={styles.label}>Ad</Text>
  </View>
);

const styles = StyleSheet.create({
  banner: {
    height: 50,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 14,
    backgroundColor: '#DDE2EA',
  },
  label: { fontFamily: 'Inter-Medium', fontSize: 13, color: '#434B58' },
});
