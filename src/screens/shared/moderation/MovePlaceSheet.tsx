import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { distanceMeters, type Point } from '../../../../core/rules/geo';
import { ZOOM } from '../../../component/map/camera';
import { MapCanvas } from '../../../component/map/MapCanvas';
import { makeStyles } from '../../../component/theme/makeStyles';
import { radius } from '../../../component/theme/tokens';
import { Button } from '../../../component/ui/Button';
import { FieldError } from '../../../component/ui/FieldError';
import { useNow } from '../../../store/connection/clock';
import { useServerConfig } from '../../../store/connection/serverConfig';
import { usePosition } from '../../../store/device/position';
import { formatDistance } from '../../../utils/formatDistance';
import { Placeholder } from '../loading/Placeholder';
import { usePlace } from '../places/usePlace';
import { useWrite } from '../writing/useWrite';
import { WriteSheet } from '../writing/WriteSheet';

interface Props {
  placeId: string;
  move: (to: Point) => Promise<void>;
  onClose: () => void;
}

export function MovePlaceSheet({ placeId, move, onClose }: Props): ReactElement {
  const styles = useStyles();
  const position = usePosition();
  const config = useServerConfig();
  const { place, ...loading } = usePlace(placeId, undefined, useNow());
  const [to, setTo] = useState<Point | null>(null);
  const [hasMap, setHasMap] = useState(true);
  const { run, busy, refusal } = useWrite(move);

  const footer = (
    <>
      <FieldError message={hasMap ? refusal?.message : "The map can't be drawn on this device"} />
      <Button
        label={place && to ? `Move it ${formatDistance(distanceMeters(place, to))}` : 'Move it'}
        disabled={!to}
        busy={busy}
        onPress={() => to && run(to)}
      />
    </>
  );
  return (
    <WriteSheet
      visible={useIsFocused()}
      title={place ? `Where is ${place.name}?` : 'Where is it?'}
      subtitle="Tap its door on the map. Its lines move with it"
      footer={footer}
      onClose={onClose}
    >
      {place ? (
        <View style={styles.map}>
          <MapCanvas
            initialCenter={{ lat: place.lat, lon: place.lon }}
            initialZoom={ZOOM.street}
            droppedPin={to ?? place}
            userPosition={position}
            styleUrl={config?.mapStyleUrl}
            onMapPress={setTo}
            onUnavailable={() => setHasMap(false)}
          />
        </View>
      ) : (
        <Placeholder
          noun="place"
          refusal={loading.refusal}
          heights={[280]}
          onRetry={loading.refetch}
        />
      )}
    </WriteSheet>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  map: {
    height: 280,
    overflow: 'hidden',
    borderRadius: radius.control,
    backgroundColor: colors.sunken,
  },
}));
