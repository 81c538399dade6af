import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../theme/tokens';
import { Banner } from '../ui/Banner';
import { type Action, Button } from '../ui/Button';
import { Text } from '../ui/Text';

interface Props {
  question: string;
  answers: (Action & { isMain?: boolean })[];
  /** A link beside the question. */
  aside: Action;
  /** A main answer is being sent. */
  busy?: boolean;
  error?: string;
}

/** A question over the buttons that answer it in one tap. */
export function QuickAnswers({ question, answers, aside, busy, error }: Props): ReactElement {
  return (
    <View>
      {!!error && <Banner tone="danger" message={error} />}
      <View style={[styles.row, !error && styles.first]}>
        <Text variant="heading" style={styles.question}>
          {question}
        </Text>
        <Button variant="link" {...aside} />
      </View>
      <View role="group" aria-label={question} style={styles.row}>
        {answers.map(({ isMain, ...action }) => (
          <Button
            key={action.label}
            compact
            variant={isMain ? 'primary' : 'secondary'}
            busy={isMain && busy}
            style={styles.answer}
            {...action}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  first: { marginTop: -space.sm },
  question: { flexGrow: 1, flexShrink: 1 },
  answer: { flexGrow: 1, flexShrink: 1, minWidth: '28%', paddingHorizontal: space.sm },
});
