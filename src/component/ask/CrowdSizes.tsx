import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { CROWD_SIZES, formatCrowd } from '../../utils/formatAsk';
import { makeStyles } from '../theme/makeStyles';
import { radius, space } from '../theme/tokens';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface Props {
  /** The size that is being sent. */
  sending: number | null;
  onPress: (peopleCount: number) => void;
}

/** Four large buttons, each of which sends at once. */
export function CrowdSizes({ sending, onPress }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.grid}>
      {CROWD_SIZES.map(({ peopleCount, looks }) => (
        <Touchable
          key={peopleCount}
          aria-label={`${formatCrowd(peopleCount)}, ${looks.toLowerCase()}`}
          aria-busy={sending === peopleCount}
          onPress={sending === null ? () => onPress(peopleCount) : undefined}
          style={styles.tile}
        >
          <View style={styles.figure}>
            <Text variant="subtitle" color="accent">
              About {peopleCount}
            </Text>
            {sending === peopleCount && <ActivityIndicator aria-hidden />}
          </View>
          <Text variant="meta">{looks}</Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    padding: space.lg,
    borderRadius: radius.control,
    backgroundColor: colors.accentSoft,
  },
  figure: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
}));
