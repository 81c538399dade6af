import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SavedItem } from '../../../core/contract/saved';
import { agePin } from '../../../core/rules/pinAge';
import { ALERT_CHANGE_MIN } from '../../../core/rules/savedAlerts';
import { space } from '../../component/theme/tokens';
import { Banner } from '../../component/ui/Banner';
import { Segments } from '../../component/ui/Segments';
import { Text } from '../../component/ui/Text';
import { ToggleRow } from '../../component/ui/ToggleRow';
import { useNow } from '../../store/connection/clock';
import { useUser } from '../../store/session/session';
import { ALERT_TIMING } from '../../utils/alertTiming';
import { limitChoices } from '../../utils/alertLimits';
import { formatWait, shownWait } from '../../utils/formatWait';
import { NotificationsOffNotice } from '../shared/alerts/NotificationsOffNotice';

const UNDER = 'Tell me when it is under';
const OFF = 0;

const ALWAYS_TOLD = {
  line: `the wait changes by ${ALERT_CHANGE_MIN} min or the line ends`,
  place: 'a line starts here',
};

type Alerts = Pick<SavedItem, 'muted' | 'alertUnderMin'>;

interface Props {
  item: Alerts & Pick<SavedItem, 'targetType' | 'line'>;
  onChange: (change: Partial<Alerts>) => void;
}

export function AlertFields({ item, onChange }: Props): ReactElement {
  const { targetType, alertUnderMin, muted } = item;
  const now = useNow();
  const line = item.line && agePin(item.line, now);
  const waitMin = line ? shownWait(line) : null;
  const isUnderAlready = waitMin !== null && alertUnderMin !== null && waitMin < alertUnderMin;
  const isOffInProfile = useUser()?.notifySaved === false;
  const worthUpToMin = line?.worthUpToMin ?? null;
  const limits = limitChoices(worthUpToMin, alertUnderMin).map((value) => ({
    value,
    label: `${value}`,
    spoken: `${value} min`,
  }));
  const setLimit = (limit: number): void =>
    onChange(limit === OFF ? { alertUnderMin: null } : { alertUnderMin: limit, muted: false });
  return (
    <View style={styles.fields}>
      {isOffInProfile && <Banner tone="info" message="Alerts for saved lines are off in Profile" />}
      {!muted && !isOffInProfile && <NotificationsOffNotice />}
      {targetType !== 'event' && (
        <>
          {worthUpToMin !== null && (
            <ToggleRow
              label="Tell me when it's worth it"
              detail={`Under ${formatWait(worthUpToMin)}, going by its reviews`}
              value={alertUnderMin === worthUpToMin}
              onChange={(on) => setLimit(on ? worthUpToMin : OFF)}
            />
          )}
          <Text variant="heading">
            {alertUnderMin ? `${UNDER} ${formatWait(alertUnderMin)}` : `${UNDER}… (min)`}
          </Text>
          <Segments
            label={UNDER}
            options={[{ value: OFF, label: 'Off' }, ...limits]}
            value={alertUnderMin ?? OFF}
            onChange={setLimit}
          />
          <Text variant="meta" color="muted">
            {isUnderAlready &&
              `It is ${formatWait(waitMin)} now, so you hear the next time it drops. `}
            {`Unless muted, you always hear when ${ALWAYS_TOLD[targetType]}. ${ALERT_TIMING}`}
          </Text>
        </>
      )}
      <ToggleRow
        label="Mute"
        detail={`Stops all alerts for this ${targetType}`}
        value={muted}
        onChange={(on) => onChange({ muted: on })}
      />
    </View>
  );
}

const styles = StyleSheet.create({ fields: { gap: 6, marginBottom: -space.sm } });
