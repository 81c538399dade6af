import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import type { Pin } from '../../../core/contract/lines';
import type { Point } from '../../../core/rules/geo';
import { Button } from '../../component/ui/Button';
import { LiveLineRow } from '../shared/LiveLineRow';
import { useNearestFirst } from './nearestFirst';

const PAGE = 25;

interface Props {
  lines: Pin[];
  origin: Point;
  now: number;
  onPress: (line: Pin) => void;
}

/** The map's lines, nearest first. It is also the map's equivalent for a screen reader. */
export function LineList({ lines, origin, now, onPress }: Props): ReactElement {
  const [limit, setLimit] = useState(PAGE);
  const sorted = useNearestFirst(lines, origin);
  return (
    <View testID="line-list">
      {sorted.slice(0, limit).map((line) => (
        <LiveLineRow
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
