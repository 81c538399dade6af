import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { LineDetail, Pin } from '../../../core/contract/lines';
import {
  formatAverageStars,
  formatVerdictNow,
  formatVotes,
  sayOrSays,
} from '../../utils/formatVerdict';
import { Answer } from './Answer';

interface Props {
  pin: Pin;
  /** Undefined until the whole line has been fetched. */
  line: LineDetail | undefined;
}

/** Worth it: what reviewers say, and what those who waited as long as it is now say. */
export function VerdictAnswer({ pin, line }: Props): ReactElement {
  const navigation = useNavigation();
  const { id: lineId, ratingCount, worthItCount } = pin;
  if (ratingCount === 0) {
    return (
      <Answer
        testID="verdict-tile"
        icon="star-outline"
        sentence="No reviews yet"
        details={['Waited here? Say if it was worth it']}
        onPress={() => navigation.navigate('Review', { lineId })}
      />
    );
  }
  const stars = line && formatAverageStars(line.verdict);
  const isPanned = 2 * worthItCount < ratingCount;
  return (
    <Answer
      testID="verdict-tile"
      icon={isPanned ? 'thumbs-down-outline' : 'thumbs-up-outline'}
      sentence={`${formatVotes(pin)} ${sayOrSays(ratingCount)} it's worth it`}
      details={[stars && `${stars} stars`, line && formatVerdictNow(line)]}
      onPress={() => navigation.navigate('Reviews', { lineId })}
    />
  );
}
