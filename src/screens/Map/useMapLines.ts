import { useIsFocused } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useMemo } from 'react';
import type { Pin } from '../../../core/contract/lines';
import { type Bbox, bboxContains } from '../../../core/rules/geo';
import { isLive } from '../../../core/rules/lineStatus';
import { agePin } from '../../../core/rules/pinAge';
import { useGetPinsQuery } from '../../api/lines';
import { type ApiRefusal, refusalOf } from '../../api/refusal';
import { watchBox } from '../../api/socket';
import { useAppSelector } from '../../store/hooks';
import { useCatchUp } from '../../store/connection/useCatchUp';
import { selectMapPins } from '../../store/lines/selectLines';
import { selectSaves } from '../../store/saved/saved';
import { useRefetchAt } from '../../store/connection/useRefetchAt';
import { nextExpiry } from '../../utils/nextExpiry';
import { categoryOf, type MapFilter } from '../../store/device/mapFilter';

const EXPIRY_STEP_MS = 10_000;

export interface MapLines {
  /** Every live line known, so that pins are already there as the map is dragged. */
  all: Pin[];
  inView: Pin[];
  /** The server has answered for this box and filter. */
  loaded: boolean;
  truncated: boolean;
  refusal: ApiRefusal | null;
  refetch: () => void;
}

/** The map's pins: fetched for the box, changed by the socket and aged to `now`. */
export function useMapLines(bbox: Bbox | null, filter: MapFilter, now: number): MapLines {
  const category = categoryOf(filter);
  const query = useGetPinsQuery(bbox ? { bbox, category } : skipToken);
  const { currentData, error, refetch } = query;
  useCatchUp(query);
  const focused = useIsFocused();
  // The socket watches one box: that of the map on top.
  useEffect(() => {
    if (bbox && focused) watchBox(bbox);
  }, [bbox, focused]);

  // Under another screen the map would redraw its markers for every report, with nobody to see it.
  const onMap = useAppSelector(selectMapPins, (shown, heard) => !focused || shown === heard);
  // Every saved line shows, even where the box holds more lines than one answer does.
  const saves = useAppSelector((state) => (filter === 'saved' ? selectSaves(state) : null));
  const all = useMemo(() => {
    // A line may be saved by itself and also through its place.
    const pins = saves ? [...new Set(saves.flatMap(({ line }) => line ?? []))] : onMap;
    return pins
      .filter((pin) => !category || pin.category === category)
      .map((pin) => agePin(pin, now))
      .filter(({ status }) => isLive(status));
  }, [onMap, saves, category, now]);
  const inView = useMemo(() => all.filter((pin) => bbox && bboxContains(bbox, pin)), [all, bbox]);
  useRefetchAt(focused ? nextExpiry(inView, EXPIRY_STEP_MS) : null, refetch);

  return {
    all,
    inView,
    loaded: currentData !== undefined && !error,
    truncated: !saves && currentData?.truncated === true,
    refusal: refusalOf(error),
    refetch,
  };
}
