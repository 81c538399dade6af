import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Pin } from '../../../../core/contract/lines';
import { bboxAround, distanceMeters } from '../../../../core/rules/geo';
import { agePin } from '../../../../core/rules/pinAge';
import { useSearchLinesQuery } from '../../../api/lines';
import { useGetMergeTargetsQuery } from '../../../api/moderation';
import { refusalOf } from '../../../api/refusal';
import { LineRow } from '../../../component/line/LineRow';
import { EmptyState } from '../../../component/ui/EmptyState';
import { useLines } from '../../../store/lines/selectLines';
import { Placeholder } from '../loading/Placeholder';
import { useSearch } from '../places/useSearch';

const NEARBY_M = 800;
const SHOWN = 10;

interface Props {
  source: Pin;
  /** What to search for. Without it, the lines nearby are offered. */
  text: string;
  now: number;
  onChoose: (line: Pin) => void;
}

/** Nearest to the source first, with the distance from it. */
export function MergeTargets({ source, text, now, onChoose }: Props): ReactElement {
  const search = useSearch(text, source);
  const nearby = useGetMergeTargetsQuery(bboxAround(source, NEARBY_M));
  const found = useSearchLinesQuery(search, { skip: !search.q });
  const foundLines = useLines(found.data?.ids);
  const { data, error, refetch } = search.q ? found : nearby;

  if (error || !data) {
    return <Placeholder refusal={refusalOf(error)} heights={[64, 64]} onRetry={refetch} />;
  }
  const targets = (search.q ? foundLines : (nearby.data?.lines ?? []))
    .filter(({ id }) => id !== source.id)
    .map((line) => ({ line, meters: distanceMeters(source, line) }))
    .sort((a, b) => a.meters - b.meters)
    .slice(0, SHOWN);
  if (targets.length === 0) {
    return (
      <EmptyState
        icon="search"
        message={search.q ? `No other line matches “${search.q}”` : 'No other line is nearby'}
        detail="Search by a line's title."
      />
    );
  }
  return (
    <View>
      {targets.map(({ line, meters }, index) => (
        <LineRow
          key={line.id}
          line={agePin(line, now)}
          now={now}
          distanceMeters={meters}
          last={index === targets.length - 1}
          onPress={() => onChoose(line)}
        />
      ))}
    </View>
  );
}
