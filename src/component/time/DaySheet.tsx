import type { ComponentProps, ReactElement } from 'react';
import { Sheet } from '../ui/Sheet';
import { MonthPicker } from './MonthPicker';

interface Props extends ComponentProps<typeof MonthPicker> {
  title: string;
  onClose: () => void;
}

/** Closes as soon as a day is tapped. */
export function DaySheet({ title, onChange, onClose, ...picker }: Props): ReactElement {
  function choose(day: string): void {
    onChange(day);
    onClose();
  }
  return (
    <Sheet title={title} onClose={onClose}>
      <MonthPicker onChange={choose} {...picker} />
    </Sheet>
  );
}
