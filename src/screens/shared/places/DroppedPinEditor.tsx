import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { LIMITS } from '../../../../core/contract/limits';
import type { Point } from '../../../../core/rules/geo';
import { ZOOM } from '../../../component/map/camera';
import { MapCanvas } from '../../../component/map/MapCanvas';
import { makeStyles } from '../../../component/theme/makeStyles';
import { radius, space } from '../../../component/theme/tokens';
import { Field } from '../../../component/ui/Field';
import { ListRow } from '../../../component/ui/ListRow';
import { usePosition } from '../../../store/device/position';
import { useServerConfig } from '../../../store/connection/serverConfig';
import { formatCounter } from '../../../utils/formatCounter';

interface DroppedPin {
  point: Point;
  name: string;
}

interface Props {
  pin: DroppedPin;
  onChange: (pin: DroppedPin) => void;
  nameError?: string;
  trailing: ReactNode;
}

export function DroppedPinEditor({ pin, onChange, nameError, trailing }: Props): ReactElement {
  const styles = useStyles();
  const position = usePosition();
  const config = useServerConfig();
  const [hasMap, setHasMap] = useState(true);
  return (
    <View style={styles.editor}>
      <ListRow
        last
        icon="pin-outline"
        title="Dropped pin"
        detail={hasMap ? 'Tap the map to move it' : undefined}
        trailing={trailing}
      />
      {hasMap && (
        <View style={styles.map}>
          <MapCanvas
            initialCenter={pin.point}
            initialZoom={ZOOM.street}
            droppedPin={pin.point}
            userPosition={position}
            styleUrl={config?.mapStyleUrl}
            onMapPress={(point) => onChange({ ...pin, point })}
            onUnavailable={() => setHasMap(false)}
          />
        </View>
      )}
      <Field
        label="Name of the place"
        placeholder="Corner Bakery"
        autoCapitalize="words"
        value={pin.name}
        onChangeText={(name) => onChange({ ...pin, name })}
        counter={formatCounter(pin.name, LIMITS.placeName)}
        error={nameError}
      />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  editor: { paddingBottom: space.lg },
  map: {
    height: 180,
    marginBottom: space.md,
    overflow: 'hidden',
    borderRadius: radius.control,
    backgroundColor: colors.sunken,
  },
}));
