import type { ReactElement } from 'react';
import { AlertToggle } from './AlertToggle';

export function SavedAlertsToggle(): ReactElement {
  return (
    <AlertToggle
      channel="saved"
      label="Saved lines"
      detail="A wait changes by 20 min or more, a line ends or an event starts"
    />
  );
}
