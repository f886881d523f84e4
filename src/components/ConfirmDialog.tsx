import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { radius, spacing } from '../theme';
import { Button } from './Button';
import { Overlay } from './Overlay';
import { Surface } from './Surface';
import { Text } from './Text';

export interface ConfirmDialogProps {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  onConfirm(): void;
  onCancel(): void;
}

export const ConfirmDialog = ({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isLoading = false,
  onConfirm,
  onCancel,
}: ConfirmDialogProps) => {
  const { t } = useTranslation();
  if (!isVisible) {
    return null;
  }
  return (
    <Overlay onClose={onCancel} style={styles.overlay}>
      <Surface isPadded={false} style={styles.dialog}>
        <ScrollView contentContainerStyle={styles.content}>
          <Text role="heading" variant="heading" align="center">
            {title}
          </Text>
          <Text color="textSecondary" align="center" style={styles.message}>
            {message}
          </Text>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'destructive' : 'primary'}
            isLoading={isLoading}
            onPress={onConfirm}
          />
          <Button
            label={cancelLabel ?? t('common.actions.cancel')}
            variant="text"
            onPress={onCancel}
          />
        </ScrollView>
      </Surface>
    </Overlay>
  );
};

const styles = StyleSheet.create({
  overlay: { alignItems: 'center', justifyContent: 'center' },
  dialog: {
    width: '86%',
    maxWidth: 360,
    maxHeight: '80%',
    borderRadius: radius.xl,
  },
  content: { gap: spacing.sm, padding: spacing.xl, paddingBottom: spacing.md },
  message: { marginBottom: spacing.md },
});
