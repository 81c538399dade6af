import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

interface Props {
  /** Keeps VoiceOver away from everything underneath. */
  holdsFocus?: boolean;
  children: ReactNode;
}

/** On iOS a modal route covers the whole React tree. This draws on the window itself, above it. */
export function OverModals({ holdsFocus = false, children }: Props): ReactNode {
  if (Platform.OS !== 'ios') return children;
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={holdsFocus}>
      {children}
    </FullWindowOverlay>
  );
}
