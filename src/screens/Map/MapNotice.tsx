import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ERRORS } from '../../../core/contract/errors';
import type { Place } from '../../../core/contract/places';
import { isInsideCity } from '../../../core/rules/cityLimit';
import { MIDTOWN } from '../../../core/rules/geo';
import { categories } from '../../component/line/categories';
import { size, space } from '../../component/theme/tokens';
import { type Action, Button } from '../../component/ui/Button';
import { Card } from '../../component/ui/Card';
import { Text } from '../../component/ui/Text';
import { useAppSelector } from '../../store/hooks';
import { selectSaves } from '../../store/saved/saved';
import { formatCount } from '../../utils/formatCount';
import type { MapFilter } from '../../store/device/mapFilter';
import { NearestRestrooms } from './NearestRestrooms';
import { type Camera, ZOOM } from './useCamera';
import type { MapLines } from './useMapLines';

const BE_THE_FIRST = 'Be the first to report a line';

interface Props {
  lines: MapLines;
  filter: MapFilter;
  camera: Camera;
  onShowAll: () => void;
  onPlacePress: (place: Place) => void;
}

/** Says why the map shows no lines, or not all of them, and what to do about it. */
export function MapNotice({
  lines,
  filter,
  camera,
  onShowAll,
  onPlacePress,
}: Props): ReactElement | null {
  const navigation = useNavigation();

  // The offline banner already covers a failure to connect.
  if (lines.refusal && lines.refusal.code !== 'NO_CONNECTION') {
    const retry = { label: 'Try again', onPress: lines.refetch };
    return <Notice message="Couldn't load lines" detail={lines.refusal.message} action={retry} />;
  }
  if (lines.truncated && camera.hasMap) {
    const zoomIn = { label: 'Zoom in', onPress: () => camera.mapRef.current?.zoomBy(1) };
    return <Notice message="Zoom in for more lines" action={zoomIn} />;
  }
  if (!lines.loaded || lines.inView.length > 0) return null;

  const showAll = { label: 'Show all', onPress: onShowAll };
  if (filter === 'saved')
    return <NoSavedLines liveElsewhere={lines.all.length} showAll={showAll} />;
  const message = filter ? `No ${categories[filter].label.toLowerCase()} lines here` : BE_THE_FIRST;
  if (!isInsideCity(camera.origin)) {
    const go = {
      label: 'Go to New York',
      onPress: () => camera.moveTo(MIDTOWN, ZOOM.neighborhood),
    };
    return <Notice message={ERRORS.OUTSIDE_CITY[1]} detail={message} action={go} />;
  }
  if (!filter) {
    const add = { label: 'Add one', onPress: () => navigation.navigate('NewLine') };
    return <Notice message={message} detail="No one has reported a wait here." action={add} />;
  }
  return (
    <Notice message={message} action={showAll}>
      {filter === 'restroom' && <NearestRestrooms near={camera.origin} onPress={onPlacePress} />}
    </Notice>
  );
}

function NoSavedLines({
  liveElsewhere,
  showAll,
}: {
  liveElsewhere: number;
  showAll: Action;
}): ReactElement {
  const navigation = useNavigation();
  const hasSaves = useAppSelector(selectSaves).length > 0;
  if (!hasSaves) return <Notice message="Save lines to see them here" action={showAll} />;
  if (liveElsewhere === 0) return <Notice message="No saved line is live now" action={showAll} />;
  return (
    <Notice
      message="No saved lines here"
      detail={`${formatCount(liveElsewhere, 'saved line')} elsewhere in the city`}
      action={{
        label: 'Open Saved',
        onPress: () => navigation.navigate('Tabs', { screen: 'Saved' }),
      }}
    />
  );
}

interface NoticeProps {
  message: string;
  detail?: string;
  action: Action;
  children?: ReactNode;
}

function Notice({ message, detail, action, children }: NoticeProps): ReactElement {
  return (
    <Card floating rows>
      <View role="status" style={styles.row}>
        <View style={styles.words}>
          <Text variant="heading">{message}</Text>
          {!!detail && (
            <Text variant="meta" color="muted">
              {detail}
            </Text>
          )}
        </View>
        <Button variant="link" {...action} />
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: size.mainButton, flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1, paddingVertical: space.md },
});
