import { type RouteProp, useIsFocused, useNavigation, useRoute } from '@react-navigation/native';
import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useEffect, useState } from 'react';
import type { Place } from '../../../core/contract/places';
import type { Point } from '../../../core/rules/geo';
import { ZOOM } from '../../component/map/camera';
import type { MapTarget } from '../../types/map';
import type { MapSubject, TabParams } from '../../types/navigation';
import { takeBackButton } from '../../utils/platform/backButton';
import { useLatestCallback } from '../../utils/useLatestCallback';
import type { Camera } from './useCamera';

/** What the bottom card is about. */
export type Selection =
  MapTarget | { kind: 'place'; place: Place } | { kind: 'point'; point: Point };

interface SelectionControls {
  selection: Selection | null;
  select: (selection: Selection | null) => void;
  /** Selects something and brings it into view. */
  show: (subject: MapSubject) => void;
}

function locate(subject: MapSubject): [Selection, Point] {
  if ('place' in subject) return [{ kind: 'place', place: subject.place }, subject.place];
  if ('ask' in subject) return [{ kind: 'ask', id: subject.ask.id }, subject.ask];
  return [{ kind: 'line', id: subject.line.id }, subject.line];
}

/** `onArrival` runs when another screen sends the map something to show. */
export function useSelection(camera: Camera, onArrival: () => void): SelectionControls {
  const navigation = useNavigation<BottomTabNavigationProp<TabParams, 'Map'>>();
  const sent = useRoute<RouteProp<TabParams, 'Map'>>().params?.show;
  const [selection, select] = useState<Selection | null>(null);

  const show = useLatestCallback((subject: MapSubject) => {
    const [chosen, at] = locate(subject);
    select(chosen);
    camera.moveTo(at, ZOOM.street);
  });

  const arrive = useLatestCallback(onArrival);
  useEffect(() => {
    if (!sent) return;
    arrive();
    show(sent);
    navigation.setParams({ show: undefined });
  }, [sent, arrive, show, navigation]);

  const isOpen = useIsFocused() && selection !== null;
  useEffect(() => (isOpen ? takeBackButton(() => select(null)) : undefined), [isOpen]);

  return { selection, select, show };
}
