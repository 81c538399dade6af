import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../../component/theme/makeStyles';
import { space } from '../../component/theme/tokens';
import { Icon, type IconName } from '../../component/ui/Icon';
import { Text } from '../../component/ui/Text';
import { Touchable } from '../../component/ui/Touchable';

interface Props {
  icon: IconName;
  sentence: string;
  /** What the sentence rests on, one line each. */
  details: (string | null | undefined)[];
  /** Opens the screen with more detail. */
  onPress?: () => void;
  testID?: string;
}

/** A row of the card of answers, under the wait. */
export function Answer({ icon, sentence, details, onPress, testID }: Props): ReactElement {
  const styles = useStyles();
  const Row = onPress ? Touchable : View;
  return (
    <Row accessible testID={testID} style={styles.row} {...(onPress && { onPress })}>
      <Icon name={icon} size={22} />
      <View style={styles.words}>
        <Text variant="heading">{sentence}</Text>
        {details.filter(Boolean).map((detail) => (
          <Text key={detail} variant="meta" color="muted">
            {detail}
          </Text>
        ))}
      </View>
      {onPress && <Icon name="chevron-forward" size={18} color="muted" />}
    </Row>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
  words: { flex: 1 },
}));
