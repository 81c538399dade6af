import { type ReactElement, type ReactNode, useEffect } from 'react';
import { BackHandler, Modal, Platform, StyleSheet, View } from 'react-native';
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
  // The native stack has made the route modal already, and iOS can't present Sign-in over a second one.
  const needsNoModal = asScreen && Platform.OS !== 'web';
  useEffect(() => {
    if (!needsNoModal || !visible) return undefined;
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => back.remove();
  }, [needsNoModal, visible, onClose]);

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
  if (needsNoModal) return content;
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
