import { Fragment, type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Polyline } from 'react-native-svg';
import type { ForecastPoint } from '../../../core/contract/forecast';
import { MEDIUM_FROM_MIN, MEDIUM_TO_MIN } from '../../../core/rules/waitBand';
import { HOUR } from '../../../core/time/durations';
import { useTheme } from '../theme/ThemeProvider';
import { space } from '../theme/tokens';
import { Text } from '../ui/Text';
import { ChartLabel, LABEL_SIZE } from './ChartLabel';
import { OUTLOOK_HOURS } from './outlook';
import { OutlookBand } from './OutlookBand';
import {
  summarizeTrend,
  TREND_HOURS,
  type TrendPoint,
  trendPoints,
  type TrendReport,
  type TrendScale,
  unbrokenRuns,
} from './trend';

const HEIGHT = 160;
const PLOT = { top: 18, bottom: HEIGHT - 24, left: 28, rightMargin: 8 };
const GUIDES = [MEDIUM_FROM_MIN, MEDIUM_TO_MIN];

interface Props {
  reports: readonly TrendReport[];
  /** The forecast that follows on from now, if there is one. */
  outlook: readonly ForecastPoint[];
  now: number;
}

/** A dot for each wait reported in the last six hours, over guides where the colours change. */
export function TrendChart({ reports, outlook, now }: Props): ReactElement {
  const [width, setWidth] = useState(300);
  const points = trendPoints(reports, now);
  const looksAhead = outlook.length > 0;
  const hourMarks = looksAhead ? [-TREND_HOURS, -3, 0, OUTLOOK_HOURS] : [-TREND_HOURS, -4, -2, 0];
  const span = (TREND_HOURS + (looksAhead ? OUTLOOK_HOURS : 0)) * HOUR;
  const waits = [...points.map(({ waitMin }) => waitMin), ...outlook.map(({ highMin }) => highMin)];
  const topMin = Math.ceil(Math.max(60, ...waits) / 30) * 30;
  const right = width - PLOT.rightMargin;
  const scale: TrendScale = {
    x: (at) => PLOT.left + ((at - now + TREND_HOURS * HOUR) / span) * (right - PLOT.left),
    y: (minutes) => PLOT.bottom - (minutes / topMin) * (PLOT.bottom - PLOT.top),
    topMin,
  };

  return (
    <View style={styles.chart} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <Text variant="meta" color="muted">
        {summarizeTrend(points, now)}
      </Text>
      {waits.length > 0 && (
        <View aria-hidden>
          <Svg width={width} height={HEIGHT}>
            <Guides scale={scale} right={right} />
            {hourMarks.map((hours, index) => (
              <ChartLabel
                key={hours}
                x={scale.x(now + hours * HOUR)}
                y={HEIGHT - 4}
                textAnchor={index === 0 ? 'start' : hours === hourMarks.at(-1) ? 'end' : 'middle'}
              >
                {nameHour(hours)}
              </ChartLabel>
            ))}
            {looksAhead && <OutlookBand points={outlook} scale={scale} now={now} />}
            <Reports points={points} scale={scale} />
          </Svg>
        </View>
      )}
    </View>
  );
}

function nameHour(hours: number): string {
  if (hours === 0) return 'now';
  return hours < 0 ? `${-hours} h ago` : `in ${hours} h`;
}

function Guides({
  scale: { y, topMin },
  right,
}: {
  scale: TrendScale;
  right: number;
}): ReactElement {
  const { colors } = useTheme();
  // On a tall scale the guides crowd together, and only those with room keep their number.
  const hasRoom = (minutes: number): boolean => y(0) - y(minutes) > LABEL_SIZE;
  return (
    <>
      {[0, ...GUIDES, topMin].map((minutes) => (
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
            <ChartLabel x={PLOT.left - 8} y={y(minutes) + 4} textAnchor="end">
              {minutes}
            </ChartLabel>
          )}
        </Fragment>
      ))}
    </>
  );
}

function Reports({
  points,
  scale: { x, y },
}: {
  points: TrendPoint[];
  scale: TrendScale;
}): ReactElement {
  const { colors } = useTheme();
  return (
    <>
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
          r={index === points.length - 1 ? 5.5 : 3.5}
          fill={colors.accent}
          stroke={colors.surface}
          strokeWidth={1.5}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({ chart: { gap: space.xs } });
