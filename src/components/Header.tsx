import { useNavigation } from '@react-navigation/native';
import { useContext, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../theme';
import { IconButton } from './IconButton';
import { IsScrolledContext } from './scrollState';
import { Text } from './Text';

interface TabHeaderProps {
  title: string;
  actions?: ReactNode;
}

interface HeaderProps extends Partial<TabHeaderProps> {
  /** Replaces `title` once the content has scrolled. */
  scrolledTitle?: string;
  backIcon?: 'chevron-left' | 'close';
}

/** The header of a screen on the stack. */
export const Header = ({
  title,
  scrolledTitle = title,
  actions,
  backIcon = 'chevron-left',
}: HeaderProps) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isScrolled = useContext(IsScrolledContext);
  const isClose = backIcon === 'close';
  return (
    <View style={styles.header}>
      <IconButton
        icon={backIcon}
        size={isClose ? 24 : 30}
        label={t(isClose ? 'common.actions.close' : 'common.actions.back')}
        onPress={navigation.goBack}
      />
      <View style={styles.title}>
        {title !== undefined && (
          <Text
            role="heading"
            variant="subheading"
            numberOfLines={scrolledTitle === title ? 2 : 1}
            maxFontSizeMultiplier={1.5}
          >
            {isScrolled ? scrolledTitle : title}
          </Text>
        )}
      </View>
      {actions}
    </View>
  );
};

/** The large title of a tab. */
export const TabHeader = ({ title, actions }: TabHeaderProps) => (
  <View style={[styles.header, styles.tabHeader]}>
    <Text role="heading" variant="title" style={styles.title}>
      {title}
    </Text>
    {actions}
  </View>
);

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
  },
  tabHeader: { paddingLeft: spacing.lg },
  title: { flex: 1 },
});
