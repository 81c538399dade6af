import { shallowEqual } from 'react-redux';
import type { Ask } from '../../../core/contract/asks';
import { isAskOpen } from '../../../core/rules/asks';
import { selectServerNow, useNow } from '../connection/clock';
import { useAppSelector } from '../hooks';
import { selectLineId } from '../lines/selectLines';
import type { RootState } from '../store';

/** They expire by the clock, so also while the device is offline. */
function selectOpenAsks(state: RootState, now = selectServerNow(state)): Ask[] {
  return Object.values(state.asks.byId).filter((ask) => isAskOpen(ask, now));
}

/** "How long is it now?" about this line, or the one that it was merged into. */
function selectAskOnLine(state: RootState, lineId: string, now?: number): Ask | undefined {
  const id = selectLineId(state, lineId);
  return selectOpenAsks(state, now).find((ask) => ask.lineId === id);
}

const selectIsOwnAsk = (state: RootState, askId: string): boolean =>
  state.asks.ownIds.includes(askId);

/** Whether the user has asked something that, as far as this device knows, awaits its answer. */
export const selectHasWaitingAsk = (state: RootState, at: number): boolean =>
  selectOpenAsks(state, at).some(({ id }) => selectIsOwnAsk(state, id));

export function useOpenAsks(): Ask[] {
  const now = useNow();
  return useAppSelector((state) => selectOpenAsks(state, now), shallowEqual);
}

export function useAskOnLine(lineId: string): Ask | undefined {
  const now = useNow();
  return useAppSelector((state) => selectAskOnLine(state, lineId, now));
}

export const useIsOwnAsk = (ask: Ask | undefined): boolean =>
  useAppSelector((state) => ask !== undefined && selectIsOwnAsk(state, ask.id));
