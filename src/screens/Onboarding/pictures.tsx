import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line } from 'react-native-svg';
import { HeroFigure } from '../../component/line/HeroFigure';
import { WaitBullet } from '../../component/line/WaitBullet';
import { useTheme } from '../../component/theme/ThemeProvider';
import { space } from '../../component/theme/tokens';
import { Card } from '../../component/ui/Card';
import { Icon } from '../../component/ui/Icon';
import { Text } from '../../component/ui/Text';
import type { Wait } from '../../utils/formatWait';

const waitOf = (headlineMin: number): Wait => ({
  status: 'active',
  headlineMin,
  doubt: null,
  endedReason: null,
  rough: false,
});

/** Manhattan's avenues run this many degrees east of north. */
const GRID_ANGLE = 29;
const offsets = (gap: number): number[] => Array.from({ length: 21 }, (_, n) => (n - 10) * gap);

/** The backdrop of every picture. */
export function Streets(): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg
        width="100%"
        height="100%"
        viewBox="-180 -180 360 360"
        preserveAspectRatio="xMidYMid slice"
      >
        <G transform={`rotate(${GRID_ANGLE})`} stroke={colors.bg}>
          {offsets(112).map((x) => (
            <Line key={x} x1={x} x2={x} y1={-400} y2={400} strokeWidth={11} />
          ))}
          {offsets(44).map((y) => (
            <Line key={y} x1={-400} x2={400} y1={y} y2={y} strokeWidth={6} />
          ))}
          <Line x1={-230} y1={-400} x2={190} y2={400} strokeWidth={11} />
        </G>
      </Svg>
    </View>
  );
}

export function PinsPicture(): ReactElement {
  return (
    <View style={styles.stack}>
      <View style={styles.pins}>
        <WaitBullet wait={waitOf(5)} size={56} />
        <View style={styles.lower}>
          <WaitBullet wait={waitOf(75)} size={56} />
        </View>
      </View>
      <Card floating style={styles.row}>
        <WaitBullet wait={waitOf(30)} size={56} />
        <View>
          <Text variant="heading">Croissant drop</Text>
          <Text variant="meta" color="muted">
            Food · around the corner
          </Text>
        </View>
      </Card>
    </View>
  );
}

const legend: [wait: Wait, name: string, meaning: string][] = [
  [waitOf(10), 'Short', 'Under 15 min'],
  [waitOf(30), 'Medium', '15 to 45 min'],
  [waitOf(60), 'Long', 'Over 45 min'],
  [{ ...waitOf(0), status: 'stale' }, 'Stale', 'No word for 2 hours'],
];

export function LegendPicture(): ReactElement {
  return (
    <Card floating style={styles.legend}>
      {legend.map(([wait, name, meaning]) => (
        <View key={name} style={styles.row}>
          <WaitBullet wait={wait} />
          <View>
            <Text variant="heading">{name}</Text>
            <Text variant="meta" color="muted">
              {meaning}
            </Text>
          </View>
        </View>
      ))}
    </Card>
  );
}

const PEOPLE = [0, 1, 2, 3, 4, 5, 6];
const YOU = 5;

export function QueuePicture(): ReactElement {
  const { colors } = useTheme();
  return (
    <Card floating style={styles.queue}>
      <Text variant="label" color="muted">
        How long if you join now?
      </Text>
      <HeroFigure value={20} unit=" min" />
      <View style={styles.door}>
        <Icon name="storefront" size={44} />
        <Svg width={176} height={44}>
          {PEOPLE.map((place) => {
            const x = 14 + place * 25;
            const paint = place === YOU ? colors.accent : colors.outline;
            return (
              <G key={place}>
                <Circle cx={x} cy={10} r={5.5} fill={paint} />
                <Line
                  x1={x}
                  x2={x}
                  y1={25}
                  y2={35}
                  stroke={paint}
                  strokeWidth={14}
                  strokeLinecap="round"
                />
              </G>
            );
          })}
        </Svg>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  stack: { gap: space.xl },
  pins: { flexDirection: 'row', justifyContent: 'space-between', paddingHorizontal: space.lg },
  lower: { marginTop: space.huge },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  legend: { gap: space.sm, paddingRight: space.xxl },
  queue: { alignItems: 'center', gap: space.xs, paddingHorizontal: space.xl },
  door: { flexDirection: 'row', alignItems: 'flex-end', marginTop: space.sm },
});
