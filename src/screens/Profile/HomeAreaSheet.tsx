import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Refusal } from '../../../core/contract/errors';
import { isInsideCity } from '../../../core/rules/cityLimit';
import type { Point } from '../../../core/rules/geo';
import { useUpdateMeMutation } from '../../api/me';
import { ListRow } from '../../component/ui/ListRow';
import { useAppDispatch } from '../../store/hooks';
import { locateUser, useFollowPosition } from '../../store/device/position';
import { showToast } from '../../store/device/toasts';
import { PlaceRow } from '../shared/places/PlaceRow';
import { SearchField } from '../shared/places/SearchField';
import { usePlaceSearch } from '../shared/places/usePlaceSearch';
import { coarse } from '../shared/places/useSearch';
import { useWrite } from '../shared/writing/useWrite';
import { WriteSheet } from '../shared/writing/WriteSheet';

const MATCHES_SHOWN = 3;
const NO_POSITION = "We can't tell where you are. Search for a place instead";

interface Props {
  isSet: boolean;
  onClose: () => void;
}

export function HomeAreaSheet({ isSet, onClose }: Props): ReactElement {
  useFollowPosition(useIsFocused());
  const dispatch = useAppDispatch();
  const [text, setText] = useState('');
  const { places, nothingFound, problem } = usePlaceSearch(text);
  const [updateMe] = useUpdateMeMutation();

  async function roughlyHere(): Promise<Point> {
    const here = await dispatch(locateUser());
    if (!here.ok) throw new Refusal('VALIDATION', { message: NO_POSITION });
    return { lat: coarse(here.fix.lat), lon: coarse(here.fix.lon) };
  }

  const { run, busy, refusal, clearRefusal } = useWrite(async (choice: Point | 'here' | null) => {
    const homeArea = choice === 'here' ? await roughlyHere() : choice;
    if (homeArea && !isInsideCity(homeArea)) throw new Refusal('OUTSIDE_CITY');
    await updateMe({ homeArea }).unwrap();
    showToast(homeArea ? 'Home area saved' : 'Home area removed');
    onClose();
  });

  return (
    <WriteSheet
      visible={useIsFocused()}
      title="Home area"
      subtitle="Only you see it"
      onClose={onClose}
    >
      <SearchField
        label="Neighborhood or place"
        placeholder="Astoria, Union Square…"
        value={text}
        hint={busy ? 'Saving…' : nothingFound ? 'No place by that name' : undefined}
        error={refusal?.message ?? problem}
        onChangeText={(typed) => {
          clearRefusal();
          setText(typed);
        }}
      />
      <View style={styles.choices}>
        {places.slice(0, MATCHES_SHOWN).map((place) => (
          <PlaceRow key={place.id} place={place} onPress={({ lat, lon }) => run({ lat, lon })} />
        ))}
        <ListRow
          last={!isSet}
          icon="locate-outline"
          title="Use where I am now"
          detail="Rounded to about a block"
          trailing={null}
          onPress={() => run('here')}
        />
        {isSet && (
          <ListRow
            last
            danger
            icon="trash-outline"
            title="Remove home area"
            trailing={null}
            onPress={() => run(null)}
          />
        )}
      </View>
    </WriteSheet>
  );
}

// Room for the matches, so that the field stays put while they come and go.
const styles = StyleSheet.create({ choices: { minHeight: 280 } });
