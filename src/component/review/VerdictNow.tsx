import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { LineDetail } from '../../../core/contract/lines';
import { formatVerdictNow } from '../../utils/formatVerdict';
import { makeStyles } from '../theme/makeStyles';
import { radius, space } from '../theme/tokens';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

/** What the people who waited at least as long as the wait is now made of it. */
export function VerdictNow({ line }: { line: LineDetail }): ReactElement | null {
  const styles = useStyles();
  const sentence = formatVerdictNow(line);
  if (!sentence) return null;
  return (
    <View style={styles.strip}>
      <Icon name="people" size={18} />
      <Text variant="label" style={styles.sentence}>
        {sentence}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.control,
    backgroundColor: colors.sunken,
  },
  sentence: { flex: 1 },
}));
