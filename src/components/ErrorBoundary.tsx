import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { createStyles, spacing } from '../theme';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

const CrashNotice = ({ onRestart }: { onRestart(): void }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <ScrollView style={styles.page} contentContainerStyle={styles.content}>
      <EmptyState
        icon="alert-circle-outline"
        tone="negative"
        title={t('common.crash.title')}
        message={t('common.crash.message')}
      >
        <Button label={t('common.crash.restart')} onPress={onRestart} />
      </EmptyState>
    </ScrollView>
  );
};

/** Catches a render error, and recovers by mounting `children` afresh. The stores stay alive. */
export class ErrorBoundary extends Component<
  { children: ReactNode },
  { hasFailed: boolean }
> {
  state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  render() {
    return this.state.hasFailed ? (
      <CrashNotice onRestart={() => this.setState({ hasFailed: false })} />
    ) : (
      this.props.children
    );
  }
}

const useStyles = createStyles(({ colors }) => ({
  page: { backgroundColor: colors.background },
  content: {
    flexGrow: 1,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl,
  },
}));
