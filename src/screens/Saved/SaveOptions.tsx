import { type ReactElement, useEffect, useState } from 'react';
import { useAppSelector } from '../../store/hooks';
import { selectSavesById } from '../../store/saved/saved';
import { AddToItinerarySheet } from '../shared/itineraries/AddToItinerarySheet';
import { SettingsSheet } from './SettingsSheet';

interface Props {
  targetId: string;
  onClose: () => void;
}

/** What a row's options button opens. It closes by itself if the save or its target goes. */
export function SaveOptions({ targetId, onClose }: Props): ReactElement | null {
  const item = useAppSelector((state) => selectSavesById(state)[targetId]);
  const [isPlanning, setIsPlanning] = useState(false);
  const title = (item?.line ?? item?.event)?.title;
  useEffect(() => {
    if (!title) onClose();
  }, [title, onClose]);

  if (!item || !title) return null;
  if (isPlanning) return <AddToItinerarySheet target={item} title={title} onClose={onClose} />;
  return (
    <SettingsSheet
      item={item}
      title={title}
      onItinerary={() => setIsPlanning(true)}
      onClose={onClose}
    />
  );
}
