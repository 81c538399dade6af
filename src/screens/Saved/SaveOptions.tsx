import { type ReactElement, useState } from 'react';
import type { SavedItem } from '../../../core/contract/saved';
import { isDestination } from '../../../core/contract/targets';
import { useAppSelector } from '../../store/hooks';
import { selectSavesById } from '../../store/saved/saved';
import { titleOf } from '../../utils/formatGone';
import { AddToItinerarySheet } from '../shared/itineraries/AddToItinerarySheet';
import { SettingsSheet } from './SettingsSheet';

interface Props {
  /** As it was when the options were opened. */
  opened: SavedItem;
  onClose: () => void;
}

/** What a row's options button opens. It outlasts the session and the save, so a typed note does too. */
export function SaveOptions({ opened, onClose }: Props): ReactElement {
  const item = useAppSelector((state) => selectSavesById(state)[opened.targetId]) ?? opened;
  const [isPlanning, setIsPlanning] = useState(false);
  const title = titleOf((item.line ?? item.event) ? item : opened);

  if (isPlanning && isDestination(item))
    return <AddToItinerarySheet target={item} title={title} onClose={onClose} />;
  return (
    <SettingsSheet
      item={item}
      title={title}
      onItinerary={() => setIsPlanning(true)}
      onClose={onClose}
    />
  );
}
