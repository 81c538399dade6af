import { useNavigation } from '@react-navigation/native';
import { ERRORS } from '../../../core/contract/errors';
import { isInsideCity } from '../../../core/rules/cityLimit';
import { MIDTOWN } from '../../../core/rules/geo';
import { categories } from '../../component/line/categories';
import { ZOOM } from '../../component/map/camera';
import type { Action } from '../../component/ui/Button';
import type { MapFilter } from '../../store/device/mapFilter';
import { useAppSelector } from '../../store/hooks';
import { selectSaves } from '../../store/saved/saved';
import { formatCount } from '../../utils/formatCount';
import type { Camera } from './useCamera';
import type { MapLines } from './useMapLines';

const BE_THE_FIRST = 'Be the first to report a line';

export interface MapNotice {
  message: string;
  detail?: string;
  action: Action;
  /** True for the invitation on an empty map. The others explain a filter or a fault. */
  isHint?: boolean;
}

/** Why the map shows no lines, or not all of them, and what to do about it. */
export function useMapNotice(
  lines: MapLines,
  filter: MapFilter,
  camera: Camera,
  onShowAll: () => void,
): MapNotice | null {
  const navigation = useNavigation();
  const hasSaves = useAppSelector((state) => selectSaves(state).length > 0);

  // The offline banner already covers a failure to connect.
  if (lines.refusal && lines.refusal.code !== 'NO_CONNECTION') {
    const action = { label: 'Try again', onPress: lines.refetch };
    return { message: "Couldn't load lines", detail: lines.refusal.message, action };
  }
  if (lines.truncated && camera.hasMap) {
    const action = { label: 'Zoom in', onPress: () => camera.mapRef.current?.zoomBy(1) };
    return { message: 'Zoom in for more lines', action };
  }
  if (!lines.loaded || lines.inView.length > 0) return null;

  const showAll = { label: 'Show all', onPress: onShowAll };
  if (filter === 'saved') {
    if (!hasSaves) return { message: 'Save lines to see them here', action: showAll };
    if (lines.all.length === 0) return { message: 'No saved line is live now', action: showAll };
    return {
      message: 'No saved lines here',
      detail: `${formatCount(lines.all.length, 'saved line')} elsewhere in the city`,
      action: {
        label: 'Open Saved',
        onPress: () => navigation.navigate('Tabs', { screen: 'Saved' }),
      },
    };
  }
  const message = filter ? `No ${categories[filter].label.toLowerCase()} lines here` : BE_THE_FIRST;
  if (!isInsideCity(camera.origin)) {
    const onPress = (): void => camera.moveTo(MIDTOWN, ZOOM.neighborhood);
    return {
      message: ERRORS.OUTSIDE_CITY[1],
      detail: message,
      action: { label: 'Go to New York', onPress },
    };
  }
  if (filter) return { message, action: showAll };
  return {
    message,
    isHint: true,
    action: { label: 'Add a line', onPress: () => navigation.navigate('NewLine') },
  };
}

/** What heads the sheet and the side panel. */
export function nearbyTitle({ inView, refusal }: MapLines, notice: MapNotice | null): string {
  if (inView.length > 0) return `${formatCount(inView.length, 'line')} here`;
  return notice?.message ?? (refusal ? 'No lines loaded for this area' : 'Looking for lines…');
}
