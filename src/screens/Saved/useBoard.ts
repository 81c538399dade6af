import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo, useState } from 'react';
import { type ApiRefusal, toRefusal } from '../../api/refusal';
import { useGetSavedUsualQuery } from '../../api/saved';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { usePosition } from '../../store/device/position';
import { savedSortChosen } from '../../store/device/preferences';
import { selectBoardById, selectSavesById, selectSavesLoadedAt } from '../../store/saved/saved';
import { useLatestCallback } from '../../utils/useLatestCallback';
import { useDistanceTo } from '../shared/places/useDistanceTo';
import {
  ageSave,
  arrange,
  arrangeByUsual,
  type Filter,
  hasUsualWaits,
  narrow,
  type Section,
  type Sort,
  summarize,
  usefulFilters,
  type UsualByLine,
} from './board';
import { type Plan, planTime } from './plan';
import { type Refresh, useRefresh } from './useRefresh';
import { useSteadySections } from './useSteadySections';

/** How the user has chosen to look at their saves. */
interface BoardView {
  sort: Sort;
  filter: Filter;
  /** Null while the search box is closed. */
  search: string | null;
  /** Null for the live board. */
  plan: Plan | null;
}

export interface Board extends Refresh {
  view: BoardView;
  changeView: (change: Partial<BoardView>) => void;
  filters: Filter[];
  summary: string | undefined;
  hasSaves: boolean;
  hasLines: boolean;
  sections: Section[];
  isOutOfOrder: boolean;
  usual: UsualByLine | undefined;
  /** The list has been loaded, even if it is empty. */
  isLoaded: boolean;
  refusal: ApiRefusal | null;
}

export function useBoard(now: number): Board {
  const dispatch = useAppDispatch();
  const sort = useAppSelector(({ preferences }) => preferences.savedSort);
  const refreshing = useRefresh();
  const [chosen, setChosen] = useState<Omit<BoardView, 'sort'>>({
    filter: 'all',
    search: null,
    plan: null,
  });
  const rows = useAppSelector(selectBoardById);
  const saves = useMemo(() => Object.values(rows), [rows]);
  const stillSaved = useAppSelector(selectSavesById);
  const hasLoaded = useAppSelector(selectSavesLoadedAt) !== null;
  const distanceTo = useDistanceTo();
  const isLocated = usePosition() !== null;

  const { search } = chosen;
  const hasLines = saves.some(hasUsualWaits);
  const plan = hasLines ? chosen.plan : null;
  const filters = useMemo(
    () => usefulFilters(plan === null ? saves : saves.filter(hasUsualWaits)),
    [saves, plan],
  );
  // A category's chip goes when its last save does, so the filter falls back to all.
  const filter = filters.includes(chosen.filter) ? chosen.filter : 'all';

  const ranking = useGetSavedUsualQuery(plan === null ? skipToken : planTime(plan));
  const usual = useMemo(
    () =>
      ranking.currentData &&
      new Map(ranking.currentData.items.map((item) => [item.lineId, item.usual])),
    [ranking.currentData],
  );

  const aged = useMemo(() => saves.map((item) => ageSave(item, now)), [saves, now]);
  const wanted = useMemo(() => {
    const shown = narrow(aged, filter, search ?? '');
    return usual ? arrangeByUsual(shown, usual) : arrange(shown, sort, distanceTo);
  }, [aged, filter, search, usual, sort, distanceTo]);
  const occasion = JSON.stringify([
    chosen,
    sort,
    !!usual,
    sort === 'distance' && isLocated,
    refreshing.round,
  ]);

  const view = useMemo(() => ({ ...chosen, sort, filter, plan }), [chosen, sort, filter, plan]);
  const changeView = useLatestCallback(({ sort: newSort, ...change }: Partial<BoardView>) => {
    if (newSort) dispatch(savedSortChosen(newSort));
    setChosen({ ...chosen, ...change });
  });

  return {
    ...refreshing,
    ...useSteadySections(wanted, occasion),
    view,
    changeView,
    filters,
    summary: summarize(aged.filter(({ targetId }) => targetId in stillSaved)),
    hasSaves: saves.length > 0,
    hasLines,
    usual,
    isLoaded: plan === null ? hasLoaded || saves.length > 0 : usual !== undefined,
    ...(plan !== null &&
      ranking.error && {
        refusal: toRefusal(ranking.error),
        refresh: async () => void (await ranking.refetch()),
      }),
  };
}
