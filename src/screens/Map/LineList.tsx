import { type ReactElement, useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Pin } from '../../../core/contract/lines';
import type { Point } from '../../../core/rules/geo';
import { space } from '../../component/theme/tokens';
import { Button } from '../../component/ui/Button';
import { Segments } from '../../component/ui/Segments';
import { compareByVerdict } from '../../utils/formatVerdict';
import { compareByWait } from '../../utils/sortLines';
import { LiveLineRow } from '../shared/lines/LiveLineRow';
import { useNearestFirst } from '../shared/places/nearestFirst';

const PAGE = 25;
/** One more than a closed sheet shows, for a drag to uncover. */
const BRIEF_ROWS = 4;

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
  /** Only the first few rows. */
  brief: boolean;
}

/** The map's lines, the nearer first among equals. It is also the map's equivalent for a screen reader. */
export function LineList({
  lines,
  origin,
  now,
  sort,
  onSortChange,
  onPress,
  brief,
}: LineListProps): ReactElement {
  const [limit, setLimit] = useState(PAGE);
  // The rows in sight come first.
  const drawn = useDeferredValue(brief ? BRIEF_ROWS : limit, BRIEF_ROWS);
  const sorted = [...useNearestFirst(lines, origin)].sort(comparers[sort]);
  return (
    <View testID="line-list">
      {!brief && lines.length > 1 && (
        <View style={styles.sorts}>
          <Segments label="Sort by" options={sorts} value={sort} onChange={onSortChange} />
        </View>
      )}
      {sorted.slice(0, drawn).map((line) => (
        <LiveLineRow
          key={line.id}
          line={line}
          now={now}
          onPress={onPress}
          last={line === sorted.at(-1)}
        />
      ))}
      {!brief && sorted.length > limit && (
        <Button variant="link" label="Show more" onPress={() => setLimit(limit + PAGE)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ sorts: { marginVertical: space.xs } });
