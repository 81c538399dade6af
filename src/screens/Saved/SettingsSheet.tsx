import { useIsFocused, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { type Save, type SavedItem, saveSchema } from '../../../core/contract/saved';
import { isLive } from '../../../core/rules/lineStatus';
import { noteLimit } from '../../../core/rules/saveNote';
import { usePutSavedMutation } from '../../api/saved';
import { makeStyles } from '../../component/theme/makeStyles';
import { space } from '../../component/theme/tokens';
import { ActionButton } from '../../component/ui/ActionButton';
import { Button } from '../../component/ui/Button';
import { Field } from '../../component/ui/Field';
import { FieldError } from '../../component/ui/FieldError';
import { askForAlertsOnce } from '../../store/alerts/alerts';
import { useAppDispatch } from '../../store/hooks';
import { formatCounter } from '../../utils/formatCounter';
import { shareLine } from '../shared/lines/shareLine';
import { useOpenPlace } from '../shared/places/useOpenPlace';
import { useWrite } from '../shared/writing/useWrite';
import { AlertFields } from './AlertFields';
import { WriteSheet } from '../shared/writing/WriteSheet';

/** Only what was changed is sent, so a change made on another device meanwhile stays. */
type Changes = Pick<Save, 'note' | 'muted' | 'alertUnderMin'>;

interface Props {
  item: SavedItem;
  title: string;
  onItinerary: () => void;
  onClose: () => void;
}

export function SettingsSheet({ item, title, onItinerary, onClose }: Props): ReactElement {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const openPlace = useOpenPlace();
  const [putSaved] = usePutSavedMutation();
  const [changes, setChanges] = useState<Changes>({});
  const { targetType, targetId, line, place, event } = item;
  const draft = { ...item, ...changes };
  const note = draft.note ?? '';
  const dirty = Object.keys(changes).length > 0;

  // Every button except Close saves the changes before it acts.
  const { run, busy, refusal, clearRefusal } = useWrite(async (next: () => unknown) => {
    if (dirty)
      await putSaved(saveSchema.parse({ targetType, targetId, saved: true, ...changes })).unwrap();
    if (changes.alertUnderMin) void dispatch(askForAlertsOnce());
    await next();
  });
  function change(more: Changes): void {
    setChanges({ ...changes, ...more });
    clearRefusal();
  }
  function showOnMap(pin: NonNullable<typeof line>): void {
    onClose();
    navigation.navigate('Tabs', { screen: 'Map', params: { show: { line: pin } } });
  }
  function showPage(saved: NonNullable<typeof place>): void {
    onClose();
    openPlace(saved);
  }

  const footer = (
    <>
      {!refusal?.fields?.note && <FieldError message={refusal?.message} />}
      <Button label={dirty ? 'Save changes' : 'Done'} busy={busy} onPress={() => run(onClose)} />
    </>
  );
  return (
    <WriteSheet
      visible={useIsFocused()}
      title={title}
      subtitle={place?.address ?? line?.placeName ?? event?.place.name}
      dirty={dirty}
      footer={footer}
      onClose={onClose}
    >
      <View style={styles.actions}>
        {place ? (
          <ActionButton
            icon="location-outline"
            label="Open place"
            onPress={() => run(() => showPage(place))}
          />
        ) : (
          <ActionButton
            icon="list-outline"
            label="Add to itinerary"
            onPress={() => run(onItinerary)}
          />
        )}
        {line && isLive(line.status) && (
          <ActionButton
            icon="map-outline"
            label="Show on map"
            onPress={() => run(() => showOnMap(line))}
          />
        )}
        {line && (
          <ActionButton
            icon="share-outline"
            label="Share"
            onPress={() => run(() => shareLine(line).then(onClose))}
          />
        )}
      </View>
      <AlertFields item={draft} onChange={change} />
      <Field
        multiline
        label="Private note"
        placeholder="Only you can see it"
        value={note}
        counter={formatCounter(note, noteLimit(item.note))}
        error={refusal?.fields?.note}
        onChangeText={(text) => change({ note: text })}
      />
    </WriteSheet>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingBottom: space.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
  },
}));
