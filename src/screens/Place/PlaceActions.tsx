import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Pin } from '../../../core/contract/lines';
import type { Place } from '../../../core/contract/places';
import { isLive } from '../../../core/rules/lineStatus';
import { space } from '../../component/theme/tokens';
import { ActionButton } from '../../component/ui/ActionButton';
import { FlagSheet } from '../shared/moderation/FlagSheet';
import { SaveButton } from '../shared/saving/SaveButton';

export function PlaceActions({ place, lines }: { place: Place; lines: Pin[] }): ReactElement {
  const [isFlagging, setIsFlagging] = useState(false);
  const target = { targetType: 'place', targetId: place.id } as const;
  const line = lines.find(({ status }) => isLive(status));
  return (
    <View style={styles.row}>
      <SaveButton variant="action" target={{ ...target, place, line }} />
      {place.kind !== 'corner' && (
        <ActionButton icon="flag-outline" label="Flag" onPress={() => setIsFlagging(true)} />
      )}
      {isFlagging && (
        <FlagSheet target={target} excerpt={place.name} onClose={() => setIsFlagging(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', marginVertical: -space.xs },
});
