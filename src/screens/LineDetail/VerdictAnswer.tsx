import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import type { LineDetail, Pin } from '../../../core/contract/lines';
import { formatFacts } from '../../utils/formatFacts';
import {
  formatAverageStars,
  formatPastWorth,
  formatVerdict,
  formatVerdictNow,
  formatYeses,
  verdictIcon,
} from '../../utils/formatVerdict';
import { Answer } from './Answer';

interface Props {
  pin: Pin;
  /** Undefined until the whole line has been fetched. */
  line: LineDetail | undefined;
}

/** Worth it: what reviewers say, and how today's wait stands with them. */
export const VerdictAnswer = memo(function VerdictAnswer({ pin, line }: Props): ReactElement {
  const navigation = useNavigation();
  const { id: lineId, ratingCount, worthItCount } = pin;
  const sentence = formatVerdict(pin);
  if (sentence === null) {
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
  const yeses = pin.worthUpToMin !== null && formatYeses({ count: ratingCount, worthItCount });
  return (
    <Answer
      testID="verdict-tile"
      icon={verdictIcon(pin)}
      sentence={sentence}
      details={[
        line ? formatVerdictNow(line) : formatPastWorth(pin),
        formatFacts(yeses, stars && `${stars} stars`),
      ]}
      onPress={() => navigation.navigate('Reviews', { lineId })}
    />
  );
});
