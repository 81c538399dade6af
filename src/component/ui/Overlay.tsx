import type { ReactElement, ReactNode } from 'react';
import { Modal, Platform, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { makeStyles } from '../theme/makeStyles';

interface Props {
  visible: boolean;
  label: string;
  onClose: () => void;
  /** True when the overlay is itself a route, presented as a transparent modal. */
  asScreen?: boolean;
  children: ReactNode;
}

/** Dims the app behind a sheet or dialog, holds the focus, and closes on Back, Escape or a tap outside. */
export function Overlay({
  visible,
  label,
  onClose,
  asScreen = false,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  const content = (
    <View style={styles.fill} onAccessibilityEscape={onClose}>
      <View
        testID="scrim"
        style={styles.scrim}
        onStartShouldSetResponder={() => true}
        onResponderRelease={onClose}
      />
      <KeyboardAvoidingView behavior="padding" style={styles.passThrough}>
        {children}
      </KeyboardAvoidingView>
    </View>
  );
  // The native stack has made the route modal already, and iOS can't present Sign-in over a second one.
  if (asScreen && Platform.OS !== 'web') return content;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      visible={visible}
      onRequestClose={onClose}
    >
      {content}
    </Modal>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  fill: { flex: 1 },
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
  passThrough: { flex: 1, pointerEvents: 'box-none' },
}));
