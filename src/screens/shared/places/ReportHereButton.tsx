import { useIsFocused, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import type { Pin } from '../../../../core/contract/lines';
import type { Place } from '../../../../core/contract/places';
import { PlaceLineRow } from '../../../component/place/PlaceLineRow';
import { Button } from '../../../component/ui/Button';
import { Sheet } from '../../../component/ui/Sheet';

interface Props {
  place: Place;
  /** Already aged to `now`. */
  lines: Pin[];
  now: number;
  compact?: boolean;
}

/** Most lines recur, so a place's own are offered before a new one, which would start with no history. */
export function ReportHereButton({ place, lines, now, compact }: Props): ReactElement {
  const navigation = useNavigation();
  const focused = useIsFocused();
  const [isChoosing, setIsChoosing] = useState(false);

  function report(line?: Pin): void {
    setIsChoosing(false);
    if (line) navigation.navigate('ReportWait', { lineId: line.id });
    else navigation.navigate('NewLine', { place });
  }

  return (
    <>
      <Button
        compact={compact}
        label="Report a line here"
        onPress={() => (lines.length > 0 ? setIsChoosing(true) : report())}
      />
      {isChoosing && (
        <Sheet
          visible={focused}
          title="Which line is it?"
          subtitle="A line that starts again keeps its reviews and usual waits"
          footer={
            <Button compact variant="secondary" label="A different line" onPress={() => report()} />
          }
          onClose={() => setIsChoosing(false)}
        >
          <View testID="which-line">
            {lines.map((line) => (
              <PlaceLineRow
                key={line.id}
                line={line}
                now={now}
                last={line === lines.at(-1)}
                onPress={() => report(line)}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}
