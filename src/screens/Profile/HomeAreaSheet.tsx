import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Refusal } from '../../../core/contract/errors';
import { isInsideCity } from '../../../core/rules/cityLimit';
import type { Point } from '../../../core/rules/geo';
import { useUpdateMeMutation } from '../../api/me';
import { useSearchPlacesQuery } from '../../api/places';
import { toRefusal } from '../../api/refusal';
import { ListRow } from '../../component/ui/ListRow';
import { Sheet } from '../../component/ui/Sheet';
import { useAppDispatch } from '../../store/hooks';
import { locateUser, usePosition } from '../../store/position';
import { showToast } from '../../store/toasts';
import { PlaceRow } from '../shared/PlaceRow';
import { SearchField } from '../shared/SearchField';
import { coarse, useSearch } from '../shared/useSearch';
import { useWrite } from '../shared/useWrite';

const MATCHES_SHOWN = 3;
const NO_POSITION = "We can't tell where you are. Search for a place instead";

interface Props {
  isSet: boolean;
  onClose: () => void;
}

export function HomeAreaSheet({ isSet, onClose }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const [text, setText] = useState('');
  const search = useSearch(text, usePosition());
  const found = useSearchPlacesQuery(search, { skip: !search.q });
  const places = search.q && !found.error ? (found.data?.places.slice(0, MATCHES_SHOWN) ?? []) : [];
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

  const nothingFound = search.q !== '' && found.currentData?.places.length === 0;
  return (
    <Sheet visible={useIsFocused()} title="Home area" subtitle="Only you see it" onClose={onClose}>
      <SearchField
        label="Neighborhood or place"
        placeholder="Astoria, Union Square…"
        value={text}
        hint={busy ? 'Saving…' : nothingFound ? 'No place by that name' : undefined}
        error={(refusal ?? (found.error && toRefusal(found.error)))?.message}
        onChangeText={(typed) => {
          clearRefusal();
          setText(typed);
        }}
      />
      <View style={styles.choices}>
        {places.map((place) => (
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
    </Sheet>
  );
}

// Room for the matches, so that the field stays put while they come and go.
const styles = StyleSheet.create({ choices: { minHeight: 280 } });
