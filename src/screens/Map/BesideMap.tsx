import { type ReactElement, type ReactNode, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { Pin } from '../../../core/contract/lines';
import { ZOOM } from '../../component/map/camera';
import { MapCanvas } from '../../component/map/MapCanvas';
import { makeStyles } from '../../component/theme/makeStyles';
import { size } from '../../component/theme/tokens';
import { useNow } from '../../store/connection/clock';
import { useServerConfig } from '../../store/connection/serverConfig';
import { usePosition } from '../../store/device/position';
import { useLines } from '../../store/lines/selectLines';
import type { MapTarget, MapViewport } from '../../types/map';
import { StackSheet } from './StackSheet';
import { roundBox } from './useCamera';
import { useMapLines } from './useMapLines';

interface Props {
  lineId: string;
  onChoose: (lineId: string) => void;
  children: ReactNode;
}

/** On a wide screen, makes a line's page a panel beside a map of the lines around it. */
export function BesideMap({ lineId, onChoose, children }: Props): ReactElement {
  const styles = useStyles();
  const [line] = useLines([lineId]);
  const [hasMap, setHasMap] = useState(true);
  const isSplit = useWindowDimensions().width >= size.wideScreen && hasMap;
  return (
    <View style={styles.row}>
      <View style={isSplit ? styles.panel : styles.fill}>{children}</View>
      {isSplit && line && (
        <MapAround line={line} onChoose={onChoose} onUnavailable={() => setHasMap(false)} />
      )}
    </View>
  );
}

interface MapProps extends Pick<Props, 'onChoose'> {
  line: Pin;
  onUnavailable: () => void;
}

function MapAround({ line, onChoose, onUnavailable }: MapProps): ReactElement {
  const now = useNow();
  const [bbox, setBbox] = useState<MapViewport['bbox'] | null>(null);
  const [stack, setStack] = useState<MapTarget[] | null>(null);
  const { all } = useMapLines(bbox, null, now);
  const choose = ({ id }: { id: string }): void => {
    setStack(null);
    onChoose(id);
  };
  return (
    <>
      <MapCanvas
        initialCenter={{ lat: line.lat, lon: line.lon }}
        initialZoom={ZOOM.street - 1}
        lines={all}
        now={now}
        selectedId={line.id}
        droppedPin={all.some(({ id }) => id === line.id) ? null : line}
        userPosition={usePosition()}
        styleUrl={useServerConfig()?.mapStyleUrl}
        onViewportChange={(viewport) => setBbox(roundBox(viewport.bbox))}
        onPinPress={choose}
        onStackPress={setStack}
        onUnavailable={onUnavailable}
      />
      {stack && (
        <StackSheet
          stack={stack}
          lines={all}
          forecasts={[]}
          now={now}
          onPress={choose}
          onClose={() => setStack(null)}
        />
      )}
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
  panel: { width: size.sidePanel, borderRightWidth: 1, borderRightColor: colors.hairline },
}));
