import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { SavedItem } from '../../../core/contract/saved';
import { ALERT_CHANGE_MIN } from '../../../core/rules/savedAlerts';
import { Banner } from '../../component/ui/Banner';
import { type ChipOption, ChipRow } from '../../component/ui/ChipRow';
import { Text } from '../../component/ui/Text';
import { ToggleRow } from '../../component/ui/ToggleRow';
import { useUser } from '../../store/session';

const UNDER_LABEL = 'Tell me when it is under';
const PRESETS_MIN = [5, 10, 15, 20, 30, 45, 60];

/** Another client may have set a limit that is no preset. */
function limitOptions(current: number | null): ChipOption<number | null>[] {
  const limits = [...new Set([...PRESETS_MIN, ...(current ? [current] : [])])].sort(
    (a, b) => a - b,
  );
  return [
    { value: null, label: 'Off' },
    ...limits.map((value) => ({ value, label: `${value} min` })),
  ];
}

type Alerts = Pick<SavedItem, 'muted' | 'alertUnderMin'>;

interface Props {
  item: Alerts & Pick<SavedItem, 'targetType'>;
  onChange: (change: Partial<Alerts>) => void;
}

export function AlertFields({ item, onChange }: Props): ReactElement {
  const isLine = item.targetType === 'line';
  const usualAlerts = isLine
    ? `You also hear when it changes by ${ALERT_CHANGE_MIN} min or ends`
    : 'You hear when it starts';
  return (
    <View>
      {useUser()?.notifySaved === false && (
        <Banner tone="info" message="Alerts for saved lines are off in Profile" />
      )}
      {isLine && (
        <>
          <Text variant="heading">{UNDER_LABEL}</Text>
          <ChipRow
            wrap
            label={UNDER_LABEL}
            options={limitOptions(item.alertUnderMin)}
            value={item.alertUnderMin}
            onChange={(limit) => onChange({ alertUnderMin: limit, ...(limit && { muted: false }) })}
          />
        </>
      )}
      <ToggleRow
        label="Mute"
        detail={item.muted ? `No alerts for this ${item.targetType}` : usualAlerts}
        value={item.muted}
        onChange={(muted) => onChange({ muted })}
      />
    </View>
  );
}
