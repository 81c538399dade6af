import { type ReactElement, useState } from 'react';
import { fromNewYorkClock, newYorkDayBounds } from '../../../core/time/newYork';
import { formatDay } from '../../utils/days';
import { formatFacts } from '../../utils/formatFacts';
import { formatWallClock, SKIPPED_TIME, zoneNote } from '../../utils/wallTime';
import { type Action, Button } from '../ui/Button';
import { ButtonPair } from '../ui/ButtonPair';
import { FieldError } from '../ui/FieldError';
import { Sheet } from '../ui/Sheet';
import { ClockPicker } from './ClockPicker';

interface Props {
  title: string;
  /** HH:mm. */
  initial: string;
  /** The New York date on which a time of day falls. */
  dayOf: (clock: string) => string;
  /** Never gets a time that the clocks skip. */
  onChoose: (time: number) => void;
  onClose: () => void;
  secondary?: Action;
}

/** Chooses a time of day in New York. */
export function ClockSheet({
  title,
  initial,
  dayOf,
  onChoose,
  onClose,
  secondary,
}: Props): ReactElement {
  const [clock, setClock] = useState(initial);
  const day = dayOf(clock);
  const time = fromNewYorkClock(day, clock);
  const confirm = {
    label: `Set ${formatWallClock(clock)}`,
    disabled: time === null,
    onPress() {
      if (time !== null) onChoose(time);
      onClose();
    },
  };
  return (
    <Sheet
      title={title}
      subtitle={formatFacts(formatDay(day), zoneNote(time ?? newYorkDayBounds(day).start))}
      onClose={onClose}
      footer={
        <>
          <FieldError message={time === null ? SKIPPED_TIME : null} />
          {secondary ? (
            <ButtonPair secondary={secondary} main={confirm} />
          ) : (
            <Button {...confirm} />
          )}
        </>
      }
    >
      <ClockPicker value={clock} onChange={setClock} />
    </Sheet>
  );
}
