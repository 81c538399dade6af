import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import type { Pin } from '../../../core/contract/lines';
import type { ShownSavable } from '../../../core/contract/targets';
import { lineIdOf, type WithoutLine } from '../../api/lineIds';
import { useAppSelector } from '../hooks';
import type { RootState } from '../store';
import type { StoredLines } from './lineTable';

// Pins are as last heard: pass them through `agePin` before showing them.

export const selectLines = (state: RootState): StoredLines => state.lines.cache;

/** The id itself, or that of the line which it was merged into. */
export const selectLineId = (state: RootState, id: string): string =>
  selectLines(state).redirects[id] ?? id;

const pinOf = ({ byId, redirects }: StoredLines, id: string): Pin | undefined =>
  byId[redirects[id] ?? id] ?? byId[id];

/** Lists leave out a hidden line, even for its owner. */
function listedPinOf(lines: StoredLines, id: string): Pin | undefined {
  const pin = pinOf(lines, id);
  return pin?.status === 'hidden' ? undefined : pin;
}

export const selectPin = (state: RootState, id: string): Pin | undefined =>
  pinOf(selectLines(state), id);

/** When the user may report again, or 0 if no cooldown is known. */
export function selectNextReportAt({ lines }: RootState, id: string): number {
  const detail = lines.details[id];
  const allowedAt = detail ? detail.nextReportAt : lines.cooldowns[id];
  return allowedAt ? Date.parse(allowedAt) : 0;
}

export const selectMapPins = createSelector(
  (state: RootState) => selectLines(state).byId,
  (state: RootState) => selectLines(state).offMap,
  (byId, offMap): Pin[] => Object.values(byId).filter(({ id }) => !offMap[id]),
);

export const selectMapLoadedAt = (state: RootState): string | null => selectLines(state).loadedAt;

/** The lines that are still available, each once, in the order of `ids`. */
export function useLines(ids: readonly string[] = []): Pin[] {
  return useAppSelector(
    (state) => [...new Set(ids.flatMap((id) => listedPinOf(selectLines(state), id) ?? []))],
    shallowEqual,
  );
}

const joined = weakMapMemoize((item: object, line: Pin): object => ({ ...item, line }));

/** A save or a stop with its line. It is the same object until either changes. */
export function withLine<Item extends WithoutLine<ShownSavable>>(
  lines: StoredLines,
  item: Item,
): Item & Pick<ShownSavable, 'line'> {
  const id = lineIdOf(item);
  const line = id && listedPinOf(lines, id);
  return line ? (joined(item, line) as Item) : item;
}
