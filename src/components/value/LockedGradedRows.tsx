import { useNavigation } from '@react-navigation/native';
import { Fragment, useId } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, FeGaussianBlur, Filter, G, Rect } from 'react-native-svg';
import { shadows, spacing, useTheme } from '../../theme';
import { Button } from '../Button';

const BAR_WIDTHS = [216, 104, 64, 40];
const ROW_HEIGHT = 30;
const HEIGHT = BAR_WIDTHS.length * ROW_HEIGHT;

/** Blurred shapes of a table. The server sends a free user no graded prices to hide. */
export const LockedGradedRows = () => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const filterId = useId();
  return (
    <View testID="blurred-graded-table" style={styles.container}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg
          width="100%"
          height="100%"
          viewBox={`0 0 340 ${HEIGHT}`}
          preserveAspectRatio="none"
        >
          <Defs>
            <Filter id={filterId} x="-10%" y="-20%" width="120%" height="140%">
              <FeGaussianBlur stdDeviation={4} />
            </Filter>
          </Defs>
          <G filter={`url(#${filterId})`}>
            {BAR_WIDTHS.map((barWidth, index) => {
              const shape = { y: index * ROW_HEIGHT + 10, height: 10, rx: 5 };
              return (
                <Fragment key={barWidth}>
                  <Rect
                    {...shape}
                    x={8}
                    width={14}
                    fill={colors.textSecondary}
                  />
                  <Rect
                    {...shape}
                    x={52}
                    width={barWidth}
                    fill={colors.accent}
                  />
                  <Rect
                    {...shape}
                    x={296}
                    width={36}
                    fill={colors.textSecondary}
                  />
                </Fragment>
              );
            })}
          </G>
        </Svg>
      </View>
      <Button
        icon="lock-outline"
        label={t('result.graded.upsell')}
        onPress={() => navigation.navigate('Paywall', { reason: 'feature' })}
        style={styles.button}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  container: {
    minHeight: HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: -spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  button: { maxWidth: '100%', boxShadow: shadows.raised },
});
