import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ChipRow } from '../../component/ui/ChipRow';
import { Text } from '../../component/ui/Text';
import { CROWD_SIZES } from '../../utils/formatAsk';

interface Props {
  /** What the asker saw. */
  seen: number;
  value: number | null | undefined;
  onChange: (peopleCount: number) => void;
}

/** The asker's guess becomes part of the answerer's report, so they get to correct it. */
export function CrowdField({ seen, ...choice }: Props): ReactElement {
  const sizes = new Set([seen, ...CROWD_SIZES.map(({ peopleCount }) => peopleCount)]);
  const options = [...sizes].sort((a, b) => a - b).map((value) => ({ value, label: `${value}` }));
  const label = 'About how many people?';
  return (
    <View>
      <Text variant="label">{label}</Text>
      <ChipRow wrap label={label} options={options} {...choice} />
    </View>
  );
}
