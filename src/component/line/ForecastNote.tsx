import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../theme/makeStyles';
import { radius, space } from '../theme/tokens';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

/** A sentence of forecast. Like every forecast in the app it is dashed, and carries a clock. */
export function ForecastNote({ text, detail }: { text: string; detail: string }): ReactElement {
  const styles = useStyles();
  return (
    <View accessible testID="forecast-note" style={styles.note}>
      <Icon name="time-outline" size={20} />
      <View style={styles.words}>
        <Text variant="label">{text}</Text>
        <Text variant="meta" color="muted">
          {detail}
        </Text>
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
  },
  words: { flex: 1 },
}));
