import type { ReactNode } from 'react';
import {
  Keyboard,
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
  // A tap outside is the usual way to hide iOS's number pad, and must not discard the typed text.
  const handleBackdropPress = () =>
    Keyboard.isVisible() ? Keyboard.dismiss() : onClose();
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
          testID="backdrop"
          tabIndex={-1}
          onPress={handleBackdropPress}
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
