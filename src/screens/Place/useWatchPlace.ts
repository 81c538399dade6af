import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { bboxAround, type Point, REPORT_RADIUS_M } from '../../../core/rules/geo';
import { alsoWatch } from '../../api/socket';

/** Hears of the lines at a place, new ones too, wherever the map under its page is looking. */
export function useWatchPlace(place: Point | undefined): void {
  const focused = useIsFocused();
  useEffect(() => {
    if (place && focused) alsoWatch(bboxAround(place, REPORT_RADIUS_M));
  }, [place, focused]);
}
