import { millisecondsInDay } from 'date-fns/constants';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../i18n';
import { Text } from '../Text';

const MAX_DAYS_WITHOUT_YEAR = 300;

interface DateAxisProps {
  startTime: number;
  endTime: number;
}

export const DateAxis = ({ startTime, endTime }: DateAxisProps) => {
  const { formatDate, formatDayMonth } = useFormatters();
  const needsYear =
    Date.now() - startTime > MAX_DAYS_WITHOUT_YEAR * millisecondsInDay;
  const times = [startTime, (startTime + endTime) / 2, endTime];
  const labels = new Set(times.map(needsYear ? formatDate : formatDayMonth));
  return (
    <View style={[styles.axis, labels.size === 1 && styles.singleLabel]}>
      {[...labels].map(label => (
        <Text
          key={label}
          variant="small"
          color="textSecondary"
          maxFontSizeMultiplier={1.3}
        >
          {label}
        </Text>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
  singleLabel: { justifyContent: 'flex-end' },
});
