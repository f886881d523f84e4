import type { ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { createStyles } from '../theme';

interface OverlayProps {
  onClose(): void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/**
 * A modal layer that closes on Android back or a tap outside. It has no native animation, because
 * iOS refuses to present one modal while another is still animating out.
 */
export const Overlay = ({ onClose, style, children }: OverlayProps) => {
  const styles = useStyles();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, style]}
        onAccessibilityEscape={onClose}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={() => onClose()}
          style={StyleSheet.absoluteFill}
        />
        {children}
      </KeyboardAvoidingView>
    </Modal>
  );
};

const useStyles = createStyles(({ colors }) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
}));
