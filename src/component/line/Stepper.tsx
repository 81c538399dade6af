import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { makeStyles } from '../theme/makeStyles';
import { radius, size } from '../theme/tokens';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const REPEAT_MS = 90;

interface Props {
  text: string;
  label: string;
  disabled: boolean;
  onStep: () => void;
}

/** Steps once on a tap, and again and again while held. */
export function Stepper({ text, label, disabled, onStep }: Props): ReactElement {
  const styles = useStyles();
  const [held, setHeld] = useState(false);
  const step = useEffectEvent(onStep);
  // A button that becomes disabled never hears the finger lift.
  if (held && disabled) setHeld(false);
  useEffect(() => {
    if (!held) return undefined;
    step();
    const timer = setInterval(() => step(), REPEAT_MS);
    return () => clearInterval(timer);
  }, [held]);
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={onStep}
      onLongPress={() => setHeld(true)}
      onPressOut={() => setHeld(false)}
      style={styles.stepper}
    >
      <Text variant="heading" selectable={false} maxFontSizeMultiplier={1.5}>
        {text}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  stepper: {
    width: size.mainButton,
    height: size.mainButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.outline,
  },
}));
