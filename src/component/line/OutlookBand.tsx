import type { ReactElement } from 'react';
import { Line, Polygon } from 'react-native-svg';
import type { ForecastPoint } from '../../../core/contract/forecast';
import { useTheme } from '../theme/ThemeProvider';
import { ChartLabel } from './ChartLabel';
import type { TrendScale } from './trend';

interface Props {
  points: readonly ForecastPoint[];
  scale: TrendScale;
  now: number;
}

/** A grey, dashed range with no dots and no middle line, so that nobody takes it for reports. */
export function OutlookBand({ points, scale: { x, y, topMin }, now }: Props): ReactElement {
  const { colors } = useTheme();
  const corner = (at: string, minutes: number): string =>
    `${x(Math.max(now, Date.parse(at)))},${y(minutes)}`;
  const highs = points.map(({ at, highMin }) => corner(at, highMin));
  const lows = points.map(({ at, lowMin }) => corner(at, lowMin));
  return (
    <>
      <Line x1={x(now)} x2={x(now)} y1={0} y2={y(0)} stroke={colors.hairline} />
      <ChartLabel x={x(now) + 6} y={y(topMin) - 6}>
        Forecast
      </ChartLabel>
      <Polygon
        testID="forecast-band"
        points={[...highs, ...lows.reverse()].join(' ')}
        fill={colors.outline}
        fillOpacity={0.22}
        stroke={colors.muted}
        strokeWidth={1.25}
        strokeDasharray="4 3"
        strokeLinejoin="round"
      />
    </>
  );
}
