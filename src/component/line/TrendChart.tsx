import { Fragment, type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Polyline, Text as SvgText } from 'react-native-svg';
import { MEDIUM_FROM_MIN, MEDIUM_TO_MIN } from '../../../core/rules/waitBand';
import { HOUR } from '../../../core/time/durations';
import { useTheme } from '../theme/ThemeProvider';
import { fonts, space } from '../theme/tokens';
import { Text } from '../ui/Text';
import {
  summarizeTrend,
  TREND_HOURS,
  TREND_MS,
  trendPoints,
  type TrendReport,
  unbrokenRuns,
} from './trend';

const HEIGHT = 150;
const PLOT = { top: 8, bottom: HEIGHT - 24, left: 28, rightMargin: 8 };
const GUIDES = [MEDIUM_FROM_MIN, MEDIUM_TO_MIN];
const HOUR_MARKS = [6, 4, 2, 0];
const LABEL_SIZE = 11;

interface Props {
  reports: readonly TrendReport[];
  now: number;
}

/** A dot for each wait reported in the last six hours, over guides where the colours change. */
export function TrendChart({ reports, now }: Props): ReactElement {
  const { colors } = useTheme();
  const [width, setWidth] = useState(300);
  const points = trendPoints(reports, now);
  const top = Math.ceil(Math.max(60, ...points.map(({ waitMin }) => waitMin)) / 30) * 30;
  const right = width - PLOT.rightMargin;
  const x = (at: number): number => right - ((now - at) / TREND_MS) * (right - PLOT.left);
  const y = (minutes: number): number => PLOT.bottom - (minutes / top) * (PLOT.bottom - PLOT.top);
  const label = { fill: colors.muted, fontFamily: fonts.semibold, fontSize: LABEL_SIZE };
  // On a tall scale the guides crowd together, and only those with room keep their number.
  const hasRoom = (minutes: number): boolean => y(0) - y(minutes) > LABEL_SIZE;

  return (
    <View style={styles.chart} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <Text variant="meta" color="muted">
        {summarizeTrend(points, now)}
      </Text>
      {points.length > 0 && (
        <View aria-hidden>
          <Svg width={width} height={HEIGHT}>
            {[0, ...GUIDES, top].map((minutes) => (
              <Fragment key={minutes}>
                <Line
                  x1={PLOT.left}
                  x2={right}
                  y1={y(minutes)}
                  y2={y(minutes)}
                  stroke={GUIDES.includes(minutes) ? colors.outline : colors.hairline}
                  strokeDasharray={GUIDES.includes(minutes) ? '1 4' : undefined}
                  strokeLinecap="round"
                />
                {(minutes === 0 || hasRoom(minutes)) && (
                  <SvgText x={PLOT.left - 8} y={y(minutes) + 4} textAnchor="end" {...label}>
                    {minutes}
                  </SvgText>
                )}
              </Fragment>
            ))}
            {HOUR_MARKS.map((hours) => (
              <SvgText
                key={hours}
                x={x(now - hours * HOUR)}
                y={HEIGHT - 4}
                textAnchor={hours === 0 ? 'end' : hours === TREND_HOURS ? 'start' : 'middle'}
                {...label}
              >
                {hours === 0 ? 'now' : `${hours} h ago`}
              </SvgText>
            ))}
            {unbrokenRuns(points).map((run, index) => (
              <Polyline
                key={index}
                points={run.map(({ at, waitMin }) => `${x(at)},${y(waitMin)}`).join(' ')}
                fill="none"
                stroke={colors.accent}
                strokeWidth={2}
                strokeLinejoin="round"
              />
            ))}
            {points.map(({ at, waitMin }, index) => (
              <Circle
                key={index}
                testID="trend-dot"
                cx={x(at)}
                cy={y(waitMin)}
                r={index === points.length - 1 ? 5.5 : 4}
                fill={colors.accent}
                stroke={colors.surface}
                strokeWidth={1.5}
              />
            ))}
          </Svg>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ chart: { gap: space.md } });
