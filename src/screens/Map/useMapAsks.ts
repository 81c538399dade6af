import { useIsFocused } from '@react-navigation/native';
import type { Ask } from '../../../core/contract/asks';
import { type Bbox, bboxContains } from '../../../core/rules/geo';
import { useLazyGetAsksQuery } from '../../api/asks';
import { connectedSocket } from '../../api/socket';
import { useOpenAsks } from '../../store/asks/selectAsks';
import { useAfterGap } from '../../store/connection/useCatchUp';
import type { MapFilter } from '../../store/device/mapFilter';
import { useCanAnswer } from '../shared/asks/useCanAnswer';

export interface MapAsks {
  /** Every one known, so that they are already there as the map is dragged. */
  all: Ask[];
  /** Those that the user could answer, wherever the map looks. */
  atHand: Ask[];
  /** The others in view. */
  further: Ask[];
}

/** The open asks, which the socket brings. They have no category, so any chip hides them. */
export function useMapAsks(bbox: Bbox | null, filter: MapFilter): MapAsks {
  const [fetchAsks, { isFetching }] = useLazyGetAsksQuery();
  useAfterGap(
    { isFetching, isUninitialized: false },
    () => bbox && !connectedSocket() && fetchAsks(bbox),
    useIsFocused(),
  );
  const canAnswer = useCanAnswer();
  const open = useOpenAsks();
  const all = filter === null ? open : [];
  return {
    all,
    atHand: all.filter(canAnswer),
    further: all.filter((ask) => bbox && bboxContains(bbox, ask) && !canAnswer(ask)),
  };
}
