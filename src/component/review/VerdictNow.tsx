import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { LineDetail } from '../../../core/contract/lines';
import { formatVerdictNow } from '../../utils/formatVerdict';
import { makeStyles } from '../theme/makeStyles';
import { radius, space } from '../theme/tokens';
import { Text } from '../ui/Text';

/** How today's wait stands with the reviewers. */
export function VerdictNow({ line }: { line: LineDetail }): ReactElement | null {
  const styles = useStyles();
  const sentence = formatVerdictNow(line);
  if (!sentence) return null;
  return (
    <View style={styles.strip}>
      <Text variant="label" center>
        {sentence}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  strip: {
    paddingHorizontal: space.sm,
    paddingVertical: space.md,
    borderRadius: radius.control,
    backgroundColor: colors.sunken,
  },
}));
