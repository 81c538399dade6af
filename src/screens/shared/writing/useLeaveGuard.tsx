import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useRef, useState } from 'react';
import { Dialog } from '../../../component/ui/Dialog';

interface LeaveGuard {
  /** Render it anywhere in the screen. */
  leaveDialog: ReactElement;
  /** Call it before navigating away from a form that was saved. */
  allowLeaving: () => void;
}

/** Asks before a screen is left with unsaved input. */
export function useLeaveGuard(hasInput: boolean, question: string): LeaveGuard {
  const navigation = useNavigation();
  const allowed = useRef(false);
  const [heldAction, setHeldAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasInput, ({ data: { action } }) =>
    allowed.current ? navigation.dispatch(action) : setHeldAction(action),
  );
  return {
    allowLeaving: () => void (allowed.current = true),
    leaveDialog: (
      <Dialog
        destructive
        visible={heldAction !== null}
        title={question}
        message="What you entered will be lost."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        onConfirm={() => heldAction && navigation.dispatch(heldAction)}
        onCancel={() => setHeldAction(null)}
      />
    ),
  };
}
