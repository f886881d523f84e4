import { Children, Fragment, type ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles, radius, spacing } from '../theme';
import { Surface } from './Surface';
import { Text } from './Text';

const Divider = () => <View style={useStyles().divider} />;

export const SectionTitle = ({ children }: { children: string }) => (
  <Text
    role="heading"
    variant="captionStrong"
    color="textSecondary"
    style={useStyles().title}
  >
    {children}
  </Text>
);

interface RowGroupProps {
  title?: string;
  children: ReactNode;
}

/** Rows on one surface, with dividers between them. */
export const RowGroup = ({ title, children }: RowGroupProps) => (
  <View style={useStyles().group}>
    {title !== undefined && <SectionTitle>{title}</SectionTitle>}
    <Surface isPadded={false}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Surface>
  </View>
);

interface GroupedItemProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row of a virtualised list that looks like a `RowGroup`. */
export const GroupedItem = ({
  isFirst,
  isLast,
  children,
}: GroupedItemProps) => {
  const styles = useStyles();
  return (
    <View style={[styles.item, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <Divider />}
      {children}
    </View>
  );
};

const useStyles = createStyles(({ colors }) => ({
  group: { gap: spacing.sm },
  title: {
    marginTop: spacing.xs,
    paddingHorizontal: spacing.xs,
    fontSize: 12,
    letterSpacing: 0.4,
    textTransform: 'uppercase',
  },
  divider: {
    height: 1,
    marginHorizontal: spacing.lg,
    backgroundColor: colors.border,
  },
  item: { backgroundColor: colors.surface },
  first: { borderTopLeftRadius: radius.lg, borderTopRightRadius: radius.lg },
  last: {
    borderBottomLeftRadius: radius.lg,
    borderBottomRightRadius: radius.lg,
  },
}));
