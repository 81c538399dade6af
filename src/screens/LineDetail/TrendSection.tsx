import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Forecast } from '../../../core/contract/forecast';
import type { Line } from '../../../core/contract/lines';
import { ForecastNote } from '../../component/line/ForecastNote';
import { outlookPoints } from '../../component/line/outlook';
import { TREND_HOURS } from '../../component/line/trend';
import { TrendChart } from '../../component/line/TrendChart';
import { UsualWaits } from '../../component/line/UsualWaits';
import { space } from '../../component/theme/tokens';
import { Card } from '../../component/ui/Card';
import { SectionHeading } from '../../component/ui/SectionHeading';
import { useForecast } from '../../store/useForecast';
import { formatFacts } from '../../utils/formatFacts';
import { formatRange } from '../../utils/formatUsual';
import { zoneNote } from '../../utils/wallTime';

/** The waits reported today, those to come, and those of a usual week. */
export function TrendSection({ line, now }: { line: Line; now: number }): ReactElement {
  const forecast = useForecast(line);
  return (
    <>
      <Card style={styles.trend}>
        <SectionHeading title={`Last ${TREND_HOURS} hours`} />
        <TrendChart reports={line.reports} outlook={outlookPoints(forecast)} now={now} />
        {forecast && <Outlook forecast={forecast} now={now} />}
      </Card>
      {!!forecast?.usual.length && (
        <Card testID="usual-waits" style={styles.usual}>
          <SectionHeading title="Usual waits" />
          <UsualWaits week={forecast.usual} now={now} />
        </Card>
      )}
    </>
  );
}

/** Advice when waiting would clearly change things, and otherwise the band in words. */
function Outlook({ forecast, now }: { forecast: Forecast; now: number }): ReactElement | null {
  const { advice } = forecast;
  if (advice && Date.parse(advice.at) > now) {
    return <ForecastNote text={advice.text} detail={formatFacts('Forecast', zoneNote(now))} />;
  }
  const [, , inAnHour] = outlookPoints(forecast);
  if (!inAnHour) return null;
  return <ForecastNote text={`Likely ${formatRange(inAnHour)} in an hour`} detail="Forecast" />;
}

const styles = StyleSheet.create({ trend: { gap: space.xs }, usual: { gap: space.md } });
