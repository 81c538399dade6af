import type { ReactElement } from 'react';
import { RESULT_LIMIT } from '../../../core/contract/places';
import { isLive } from '../../../core/rules/lineStatus';
import { agePin } from '../../../core/rules/pinAge';
import { categories } from '../../component/line/categories';
import { Banner } from '../../component/ui/Banner';
import { EmptyState } from '../../component/ui/EmptyState';
import { useNow } from '../../store/connection/clock';
import { useAppSelector } from '../../store/hooks';
import { selectLines } from '../../store/lines/selectLines';
import { selectSaves } from '../../store/saved/saved';
import { hasEveryWord } from '../../utils/hasEveryWord';
import { nearestFirst } from '../shared/places/nearestFirst';
import { Matches, type ResultsProps } from './Matches';

/** With no server to ask, searches the lines and saved places that this device has kept. */
export function OfflineResults({
  search,
  near,
  onRetry,
  onLinePress,
}: ResultsProps & { onRetry: () => void }): ReactElement {
  const now = useNow();
  const matches = hasEveryWord(search.q);
  const kept = Object.values(useAppSelector(selectLines).byId)
    .filter(({ status }) => status !== 'hidden')
    .filter(({ title, placeName, category }) =>
      matches(title, placeName, categories[category].label),
    )
    .map((line) => agePin(line, now));
  const lines = nearestFirst(kept, near)
    .sort((a, b) => Number(isLive(b.status)) - Number(isLive(a.status)))
    .slice(0, RESULT_LIMIT);
  const places = useAppSelector(selectSaves)
    .flatMap(({ place }) => place ?? [])
    .filter(({ name, address, kind }) => matches(name, address, kind));
  return (
    <>
      <Banner
        icon="cloud-offline-outline"
        message="No connection"
        detail="Searching only what you loaded earlier."
        action={{ label: 'Retry', onPress: onRetry }}
      />
      {lines.length + places.length === 0 && (
        <EmptyState icon="search" message={`Nothing found offline for “${search.q}”`} />
      )}
      <Matches
        lines={lines}
        places={nearestFirst(places, near).slice(0, RESULT_LIMIT)}
        onLinePress={onLinePress}
      />
    </>
  );
}
