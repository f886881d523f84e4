import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Text, Touchable, type IconName } from '../components';
import {
  createStyles,
  sizes,
  spacing,
  ThemeProvider,
  useTheme,
} from '../theme';
import type { TabParamList } from './types';

const TABS = {
  Scan: { icon: 'line-scan', labelKey: 'common.tabs.scan' },
  Search: { icon: 'card-search-outline', labelKey: 'common.tabs.search' },
  Vault: { icon: 'cards', labelKey: 'common.tabs.vault' },
  Settings: { icon: 'cog-outline', labelKey: 'common.tabs.settings' },
} as const satisfies Record<
  keyof TabParamList,
  { icon: IconName; labelKey: string }
>;

/** Dark under the camera, and in the app's scheme elsewhere. */
export const TabBar = (props: BottomTabBarProps) => {
  const { scheme } = useTheme();
  const isScanFocused = props.state.routes[props.state.index].name === 'Scan';
  return (
    <ThemeProvider scheme={isScanFocused ? 'dark' : scheme}>
      <TabButtons {...props} />
    </ThemeProvider>
  );
};

const TabButtons = ({ state, navigation, insets }: BottomTabBarProps) => {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const { icon, labelKey } = TABS[route.name as keyof TabParamList];
        const isSelected = index === state.index;
        const color = isSelected ? 'accent' : 'textSecondary';
        const selectTab = () => {
          navigation.emit({
            type: 'tabPress',
            target: route.key,
            canPreventDefault: true,
          });
          navigation.navigate(route.name);
        };
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={t(labelKey)}
            aria-selected={isSelected}
            onPress={selectTab}
            style={styles.tab}
          >
            <Icon name={icon} size={26} color={color} />
            <Text
              variant="smallStrong"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.1}
            >
              {t(labelKey)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
};

const useStyles = createStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: {
    flex: 1,
    minHeight: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.xs,
  },
}));
