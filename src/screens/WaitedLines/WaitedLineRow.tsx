import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { Visit } from '../../api/reviews';
import { categories } from '../../component/line/categories';
import { ListRow } from '../../component/ui/ListRow';
import { Text } from '../../component/ui/Text';
import { useLines } from '../../store/lines/selectLines';
import { formatFacts } from '../../utils/formatFacts';
import { formatReviewDate } from '../../utils/formatVerdict';
import { useReviewPrompt } from '../shared/reviews/useReviewPrompt';

interface Props {
  visit: Visit;
  now: number;
  last: boolean;
}

/** Opens the form while there is a review to write, and the line once there is not. */
export function WaitedLineRow({ visit, now, last }: Props): ReactElement | null {
  const { lineId, waitedAt, reviewed } = visit;
  const navigation = useNavigation();
  const prompt = useReviewPrompt(lineId);
  const [line] = useLines([lineId]);
  if (!line) return null;
  return (
    <ListRow
      testID="waited-line"
      icon={categories[line.category].icon}
      title={line.title}
      detail={formatFacts(line.placeName, formatReviewDate(waitedAt, now))}
      last={last}
      onPress={() => navigation.navigate(reviewed ? 'LineDetail' : 'Review', { lineId: line.id })}
    >
      {!reviewed && (
        <Text variant="label" color="accent">
          {prompt}
        </Text>
      )}
    </ListRow>
  );
}
