import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../theme/tokens';
import { useHasLargeText } from '../theme/useHasLargeText';
import { Banner } from '../ui/Banner';
import { type Action, Button } from '../ui/Button';
import { DoubleTapGuard } from '../ui/DoubleTapGuard';
import { Text } from '../ui/Text';

export interface Question {
  text: string;
  /** With large text only the main answers show, so `action` must offer what the others do. */
  answers: (Action & { isMain?: boolean })[];
}

interface Props {
  question: Question | null;
  /** Drawn as a link beside the question or, when there is no question, as the main button. */
  action: Action;
  isSecondary?: boolean;
  /** A main answer is being sent. */
  busy?: boolean;
  error?: string;
}

/** A question over the buttons that answer it in one tap. */
export function QuickAnswers({ question, action, isSecondary, busy, error }: Props): ReactElement {
  const [answerCount, setAnswerCount] = useState(0);
  const alone = isSecondary ? 'secondary' : 'primary';
  const all = question?.answers ?? [];
  const main = all.filter(({ isMain }) => isMain);
  const answers = useHasLargeText() && main.length > 0 ? main : all;
  return (
    <View>
      {!!error && question && <Banner tone="danger" message={error} />}
      <View style={[styles.row, question && !error && styles.first]}>
        {question && (
          <Text variant="heading" style={styles.fill}>
            {question.text}
          </Text>
        )}
        {/* It stays mounted, so a question that arrives mid-press does not cancel the press. */}
        <Button variant={question ? 'link' : alone} style={!question && styles.fill} {...action} />
      </View>
      {question && (
        <View role="group" aria-label={question.text} style={[styles.row, styles.answers]}>
          {answers.map(({ isMain, label, onPress }) => (
            <Button
              key={label}
              compact
              variant={isMain ? 'primary' : 'secondary'}
              busy={isMain && busy}
              style={styles.answer}
              label={label}
              onPress={() => {
                if (isMain) setAnswerCount(answerCount + 1);
                onPress();
              }}
            />
          ))}
        </View>
      )}
      <DoubleTapGuard layoutKey={answerCount} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  first: { marginTop: -space.sm },
  fill: { flexGrow: 1, flexShrink: 1 },
  answers: { rowGap: space.sm },
  answer: { flexGrow: 1, flexShrink: 1, minWidth: '28%', paddingHorizontal: space.sm },
});
