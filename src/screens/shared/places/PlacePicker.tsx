import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../../component/theme/tokens';
import { Button } from '../../../component/ui/Button';
import { Card } from '../../../component/ui/Card';
import { FieldError } from '../../../component/ui/FieldError';
import { Text } from '../../../component/ui/Text';
import { useFollowPosition } from '../../../store/device/position';
import { DroppedPinEditor } from './DroppedPinEditor';
import type { PlaceChoice } from './placeChoice';
import { PlaceFinder } from './PlaceFinder';
import { PlaceRow } from './PlaceRow';

interface Props {
  value: PlaceChoice | null;
  onChange: (choice: PlaceChoice | null) => void;
  /** The form's field errors, of which this shows those about the place. */
  errors?: Record<string, string>;
}

/** The "Where is it?" field of a form. */
export function PlacePicker({ value, onChange, errors = {} }: Props): ReactElement {
  useFollowPosition(useIsFocused());
  const error = errors.place ?? errors.placeId;
  if (!value) return <PlaceFinder onChoose={onChange} error={error} />;

  const change = (
    <Button
      variant="link"
      label="Change"
      aria-label="Change place"
      onPress={() => onChange(null)}
    />
  );
  return (
    <View style={styles.field}>
      <Text variant="label">Where is it?</Text>
      <Card rows>
        {'place' in value ? (
          <PlaceRow last place={value.place} trailing={change} />
        ) : (
          <DroppedPinEditor
            pin={value}
            onChange={onChange}
            nameError={errors['place.name']}
            trailing={change}
          />
        )}
      </Card>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: space.sm - 2 } });
