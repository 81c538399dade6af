import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Forecast } from '../../../core/contract/forecast';
import type { Line } from '../../../core/contract/lines';
import { outlookPoints } from '../../component/line/outlook';
import { TREND_HOURS } from '../../component/line/trend';
import { TrendChart } from '../../component/line/TrendChart';
import { UsualWaits } from '../../component/line/UsualWaits';
import { space } from '../../component/theme/tokens';
import { Card } from '../../component/ui/Card';
import { SectionHeading } from '../../component/ui/SectionHeading';
import { Text } from '../../component/ui/Text';
import type { WeekHour } from '../../types/weekHour';
import { formatRange } from '../../utils/formatUsual';

interface Props {
  line: Line;
  forecast: Forecast | undefined;
  now: number;
  usualAt: WeekHour | undefined;
}

/** The waits reported today, those to come, and those of a usual week. */
export function TrendSection({ line, forecast, now, usualAt }: Props): ReactElement {
  const outlook = outlookPoints(forecast);
  const [, , inAnHour] = outlook;
  return (
    <>
      <Card style={styles.trend}>
        <SectionHeading title={`Last ${TREND_HOURS} hours`} />
        <TrendChart reports={line.reports} outlook={outlook} now={now} />
        {inAnHour && (
          <Text variant="meta" color="muted">
            Forecast for an hour from now: {formatRange(inAnHour)}
          </Text>
        )}
      </Card>
      {!!forecast?.usual.length && (
        <Card testID="usual-waits" style={styles.usual}>
          <SectionHeading title="Usual waits" />
          <UsualWaits week={forecast.usual} opensAt={usualAt} now={now} />
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({ trend: { gap: space.xs }, usual: { gap: space.md } });
