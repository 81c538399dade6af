import { type ReactElement, useDeferredValue, useState } from 'react';
import { View } from 'react-native';
import type { Pin } from '../../../core/contract/lines';
import type { Point } from '../../../core/rules/geo';
import { Button } from '../../component/ui/Button';
import { LIST_WINDOW } from '../../component/ui/listWindow';
import { Segments } from '../../component/ui/Segments';
import { compareByVerdict } from '../../utils/formatVerdict';
import { compareByWait } from '../../utils/sortLines';
import { LiveLineRow } from '../shared/lines/LiveLineRow';
import { useNearestFirst } from '../shared/places/nearestFirst';

const PAGE = 25;

const sorts = [
  { value: 'distance', label: 'Nearest' },
  { value: 'wait', label: 'Shortest wait' },
  { value: 'verdict', label: 'Most worth it' },
] as const;
export type ListSort = (typeof sorts)[number]['value'];

const comparers = { distance: () => 0, wait: compareByWait, verdict: compareByVerdict };

export interface LineListProps {
  lines: Pin[];
  origin: Point;
  now: number;
  sort: ListSort;
  onSortChange: (sort: ListSort) => void;
  onPress: (line: Pin) => void;
}

/** The map's lines, the nearer first among equals. It is also the map's equivalent for a screen reader. */
export function LineList({
  lines,
  origin,
  now,
  sort,
  onSortChange,
  onPress,
}: LineListProps): ReactElement {
  const [limit, setLimit] = useState(PAGE);
  // The rows in sight come first.
  const drawn = useDeferredValue(limit, LIST_WINDOW.initialNumToRender);
  const sorted = [...useNearestFirst(lines, origin)].sort(comparers[sort]);
  return (
    <View testID="line-list">
      {lines.length > 1 && (
        <Segments label="Sort by" options={sorts} value={sort} onChange={onSortChange} />
      )}
      {sorted.slice(0, drawn).map((line) => (
        <LiveLineRow
          readOnly
          key={line.id}
          line={line}
          now={now}
          onPress={onPress}
          last={line === sorted.at(-1)}
        />
      ))}
      {sorted.length > limit && (
        <Button variant="link" label="Show more" onPress={() => setLimit(limit + PAGE)} />
      )}
    </View>
  );
}
