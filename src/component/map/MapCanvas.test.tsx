import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform } from 'react-native';
import MapView, { Marker } from 'react-native-maps';
import { bboxContains, MIDTOWN } from '../../../core/rules/geo';
import type { MapCanvasProps, MapHandle, MapLine } from '../../types/map';
import { buildSettings } from '../../utils/platform/buildSettings';
import { lightBands } from '../theme/colors';
import { BulletShape } from '../ui/BulletShape';
import { MapCanvas } from './MapCanvas';

const NOW = Date.parse('2027-01-06T15:00:00Z');
const REPORTED = '2027-01-06T14:56:00Z';
const ZOOM = 16;
/** 55 points at that zoom, so that neighbours in the grid stay apart. */
const STEP = { lon: 0.00059, lat: 0.00045 };

const line = (index: number, changes: Partial<MapLine> = {}): MapLine => ({
  id: `line-${index}`,
  title: 'Croissant drop',
  lat: MIDTOWN.lat + (Math.floor(index / 20) - 12) * STEP.lat,
  lon: MIDTOWN.lon + ((index % 20) - 10) * STEP.lon,
  status: 'active',
  estimateMin: 10,
  rough: false,
  lastReportAt: REPORTED,
  estimateAt: REPORTED,
  ...changes,
});
const map = (props: Partial<MapCanvasProps>) => (
  <MapCanvas initialCenter={MIDTOWN} initialZoom={ZOOM} now={NOW} {...props} />
);
const fillOf = (id: string) =>
  within(screen.getByTestId(`pin-${id}`)).UNSAFE_getByType(BulletShape).props.fill;
const pressMap = () =>
  act(() =>
    screen
      .UNSAFE_getByType(MapView)
      .props.onPress({ nativeEvent: { coordinate: { latitude: 40.75, longitude: -73.98 } } }),
  );

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(buildSettings, 'googleMapsApiKey').mockReturnValue('a-key');
});
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

it('shows green, amber, amber and red for waits of 10, 15, 45 and 50 minutes', () => {
  const lines = [10, 15, 45, 50].map((estimateMin, index) => line(index, { estimateMin }));
  render(map({ lines }));
  const { short, medium, long } = lightBands;
  expect(lines.map(({ id }) => fillOf(id))).toEqual([
    short.fill,
    medium.fill,
    medium.fill,
    long.fill,
  ]);
  expect(
    screen.getByRole('button', {
      name: 'Croissant drop, long wait, 50 minutes, updated 4 minutes ago',
    }),
  ).toBeTruthy();
});

it('renders and repaints one marker when one line among 500 changes', () => {
  const lines = Array.from({ length: 500 }, (_, index) => line(index));
  render(map({ lines, onPinPress: () => {} }));
  act(() => jest.advanceTimersByTime(1000));
  expect(screen.UNSAFE_getAllByType(Marker)).toHaveLength(500);

  const rendered = jest.spyOn(Marker.prototype, 'render');
  const repainted = jest.spyOn(Marker.prototype, 'redraw');
  const updated = lines.map((old, index) =>
    index === 7 ? { ...old, estimateMin: 50 } : { ...old },
  );
  screen.rerender(map({ lines: updated, onPinPress: () => {} }));
  act(() => jest.advanceTimersByTime(1000));

  expect(rendered.mock.contexts.map(({ props }) => props.identifier)).toEqual(['line-7']);
  expect(repainted.mock.contexts.map(({ props }) => props.identifier)).toEqual(['line-7']);
  expect(fillOf('line-7')).toBe(lightBands.long.fill);
});

it('reports a pressed pin, and not the same tap again as a press on the map', () => {
  const [onPinPress, onMapPress] = [jest.fn(), jest.fn()];
  render(
    map({ forecasts: [{ id: 'drop', title: 'Sneaker drop', ...MIDTOWN }], onPinPress, onMapPress }),
  );
  fireEvent.press(screen.getByRole('button', { name: /Sneaker drop, line expected/ }));
  pressMap();
  expect(onPinPress).toHaveBeenCalledWith({ kind: 'forecast', id: 'drop' });
  expect(onMapPress).not.toHaveBeenCalled();

  act(() => jest.advanceTimersByTime(1000));
  pressMap();
  expect(onMapPress).toHaveBeenCalledWith({ lat: 40.75, lon: -73.98 });
});

it('zooms into a cluster until it comes apart', () => {
  render(map({ lines: [line(0), line(1)], initialZoom: 13 }));
  fireEvent.press(screen.getByRole('button', { name: '2 lines, zoom in' }));
  expect(screen.getAllByTestId(/^pin-/)).toHaveLength(2);
});

it('lists lines that share a spot, and lifts out the selected one', () => {
  const onStackPress = jest.fn();
  const lines = [0, 1, 2].map((index) => line(index, MIDTOWN));
  render(map({ lines, onStackPress, selectedId: 'line-0' }));
  fireEvent.press(screen.getByRole('button', { name: '2 lines, show list' }));
  expect(onStackPress.mock.calls[0][0].map(({ id }) => id).sort()).toEqual(['line-1', 'line-2']);
  expect(screen.getByTestId('pin-line-0')).toBeSelected();
});

it('keeps the zoom of a move that is under way when another follows', () => {
  const [ref, onViewportChange, lines] = [createRef<MapHandle>(), jest.fn(), [line(0)]];
  render(map({ ref, lines, onViewportChange, initialZoom: 12 }));
  // One batch, as when a search result is both zoomed to and selected.
  act(() => {
    ref.current!.moveTo(lines[0]!, 16);
    ref.current!.moveTo(lines[0]!);
  });
  const viewport = onViewportChange.mock.lastCall[0];
  expect(viewport.zoom).toBeCloseTo(16);
  expect(bboxContains(viewport.bbox, lines[0]!)).toBe(true);
});

it('says so, instead of crashing, when an Android build has no Maps key', () => {
  jest.mocked(buildSettings.googleMapsApiKey).mockReturnValue(undefined);
  const onUnavailable = jest.fn();
  render(map({ onUnavailable }));
  const needsKey = Platform.OS === 'android';
  expect(onUnavailable.mock.calls).toEqual(needsKey ? [['no-maps-key']] : []);
  expect(screen.UNSAFE_queryAllByType(MapView)).toHaveLength(needsKey ? 0 : 1);
});
