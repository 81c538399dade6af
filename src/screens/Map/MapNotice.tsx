import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ERRORS } from '../../../core/contract/errors';
import type { Category } from '../../../core/contract/lines';
import type { Place } from '../../../core/contract/places';
import { isInsideCity } from '../../../core/rules/cityLimit';
import { MIDTOWN } from '../../../core/rules/geo';
import { categories } from '../../component/line/categories';
import { size, space } from '../../component/theme/tokens';
import { type Action, Button } from '../../component/ui/Button';
import { Card } from '../../component/ui/Card';
import { Text } from '../../component/ui/Text';
import { NearestRestrooms } from './NearestRestrooms';
import { type Camera, ZOOM } from './useCamera';
import type { MapLines } from './useMapLines';

const BE_THE_FIRST = 'Be the first to report a line';

interface Props {
  lines: MapLines;
  category: Category | null;
  camera: Camera;
  onShowAll: () => void;
  onPlacePress: (place: Place) => void;
}

/** Says why the map shows no lines, or not all of them, and what to do about it. */
export function MapNotice({
  lines,
  category,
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

  const message = category
    ? `No ${categories[category].label.toLowerCase()} lines here`
    : BE_THE_FIRST;
  if (!isInsideCity(camera.origin)) {
    const go = {
      label: 'Go to New York',
      onPress: () => camera.moveTo(MIDTOWN, ZOOM.neighborhood),
    };
    return <Notice message={message} detail={ERRORS.OUTSIDE_CITY[1]} action={go} />;
  }
  if (!category) {
    const add = { label: 'Add one', onPress: () => navigation.navigate('NewLine') };
    return <Notice message={message} detail="No one has reported a wait here." action={add} />;
  }
  return (
    <Notice message={message} action={{ label: 'Show all', onPress: onShowAll }}>
      {category === 'restroom' && <NearestRestrooms near={camera.origin} onPress={onPlacePress} />}
    </Notice>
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
