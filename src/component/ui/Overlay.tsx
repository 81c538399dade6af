import { type ReactElement, type ReactNode, useEffect, useLayoutEffect } from 'react';
import { Keyboard, Modal, Platform, StyleSheet, View } from 'react-native';
import { takeBackButton } from '../../utils/platform/backButton';
import { makeStyles } from '../theme/makeStyles';
import { AboveKeyboard } from './AboveKeyboard';
import { OverModals } from './OverModals';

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
}: Props): ReactElement | null {
  const styles = useStyles();
  // The native stack has made a route modal already.
  const isPresented = asScreen && Platform.OS !== 'web';
  // Android's Modal hears Back by itself, and in a browser a route has its own history entry.
  const takesBack = visible && (Platform.OS === 'web' ? !asScreen : asScreen);
  useEffect(() => (takesBack ? takeBackButton(onClose) : undefined), [takesBack, onClose]);
  useLayoutEffect(() => {
    // Otherwise the keyboard of a field underneath would stay up.
    if (visible && Platform.OS === 'ios') Keyboard.dismiss();
  }, [visible]);

  const content = (
    <View collapsable={false} style={styles.fill} onAccessibilityEscape={onClose}>
      <View
        testID="scrim"
        style={styles.scrim}
        onStartShouldSetResponder={() => true}
        onResponderRelease={onClose}
      />
      <AboveKeyboard style={styles.passThrough}>{children}</AboveKeyboard>
    </View>
  );
  if (isPresented) return content;
  // A Modal is a view controller there, and iOS presents none while another is leaving. One sheet could
  // not lead to the next, or to Sign-in.
  if (Platform.OS === 'ios') return visible ? <OverModals holdsFocus>{content}</OverModals> : null;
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
