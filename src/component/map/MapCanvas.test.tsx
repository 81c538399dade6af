import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { createRef } from 'react';
import { Dimensions, Platform } from 'react-native';
import MapView, { Marker } from 'react-native-maps';
import { bboxContains, MIDTOWN } from '../../../core/rules/geo';
import type { MapCanvasProps, MapHandle, MapLine } from '../../types/map';
import { buildSettings } from '../../utils/platform/buildSettings';
import { device } from '../../utils/testing/nativeModules/device';
import { lightBands, lightColors } from '../theme/colors';
import { BulletShape } from '../ui/BulletShape';
import { MapCanvas } from './MapCanvas';

const NOW = Date.parse('2027-01-06T15:00:00Z');
const REPORTED = '2027-01-06T14:56:00Z';
const ZOOM = 16;
/** 75 by 61 points at that zoom, so that neighbours in the grid stay apart. */
const STEP = { lon: 0.000805, lat: 0.000497 };

const line = (index: number, changes: Partial<MapLine> = {}): MapLine => ({
  id: `line-${index}`,
  title: 'Croissant drop',
  lat: MIDTOWN.lat + (Math.floor(index / 20) - 12) * STEP.lat,
  lon: MIDTOWN.lon + ((index % 20) - 9.5) * STEP.lon,
  status: 'active',
  placeName: 'Corner Bakery',
  category: 'food',
  headlineMin: 10,
  doubt: null,
  otherMin: null,
  endedReason: null,
  reportCount: 1,
  rough: false,
  lastReportAt: REPORTED,
  estimateAt: REPORTED,
  ...changes,
});
const map = (props: Partial<MapCanvasProps>) => (
  <MapCanvas initialCenter={MIDTOWN} initialZoom={ZOOM} now={NOW} {...props} />
);
const hidden = { includeHiddenElements: true };
const finishMoves = () => act(() => jest.advanceTimersByTime(1000));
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
  const lines = [10, 15, 45, 50].map((headlineMin, index) => line(248 + index, { headlineMin }));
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
      name: 'Croissant drop, long wait, 50 minutes, updated 4 minutes ago, Corner Bakery',
    }),
  ).toBeTruthy();
});

it("builds Android's map only in sight, and keeps a ready one when it is hidden", () => {
  const lines = [line(249)];
  render(map({ lines, isHidden: true }));
  expect(screen.UNSAFE_queryAllByType(MapView)).toHaveLength(Platform.OS === 'android' ? 0 : 1);

  screen.rerender(map({ lines }));
  const built = screen.UNSAFE_getByType(MapView).instance;
  screen.rerender(map({ lines, isHidden: true }));
  expect(screen.UNSAFE_getByType(MapView).instance).toBe(built);
  expect(screen.getByTestId('pin-line-249')).toBeTruthy();
});

it('marks a doubt on the pin, and gives a lone "sold out" no colour', () => {
  const lines = [
    line(249, { doubt: 'disagree', otherMin: 350 }),
    line(290, { doubt: 'maybe_ended', endedReason: 'sold_out', headlineMin: null }),
  ];
  render(map({ lines }));
  expect(screen.getByTestId('mark-doubt', hidden)).toBeTruthy();
  expect(screen.getByTestId('label-line-249', hidden)).toHaveTextContent(/Could be 5 h 50 min/);
  expect(screen.getByTestId('pin-line-290')).toHaveTextContent('Sold out?');
  expect(fillOf('line-290')).toBe(lightColors.sign);
});

it('names a pin with a label that opens it, and that a screen reader skips', () => {
  const onPinPress = jest.fn();
  render(map({ lines: [line(249)], onPinPress }));
  expect(screen.queryByText('Corner Bakery')).toBeNull();
  const { props } = screen.UNSAFE_getAllByType(Marker).at(-1)!;
  expect(screen.getByTestId('label-line-249', hidden)).toHaveTextContent(/Corner Bakery/);
  props.onPress();
  expect(onPinPress).toHaveBeenCalledWith({ kind: 'line', id: 'line-249' });
});

it.each([248, 251])('gives the only room for a label to the fresher line, %d', (fresher) => {
  const lines = [247, 248, 251, 252].map((index) =>
    line(index, index === fresher ? { lastReportAt: '2027-01-06T14:59:00Z' } : {}),
  );
  render(map({ lines }));
  const inner = screen.getAllByTestId(/^label-line-(248|251)/, hidden);
  expect(inner.map(({ props }) => props.testID)).toEqual([`label-line-${fresher}`]);
});

it('renders and repaints one marker when one line among 500 changes', () => {
  const lines = Array.from({ length: 500 }, (_, index) =>
    line(index, {
      lat: MIDTOWN.lat + (Math.floor(index / 16) - 15.5) * STEP.lat,
      lon: MIDTOWN.lon + ((index % 16) - 7.5) * STEP.lon,
    }),
  );
  render(map({ lines, onPinPress: () => {} }));
  act(() => jest.advanceTimersByTime(1000));
  expect(screen.getAllByTestId(/^pin-/)).toHaveLength(500);

  const rendered = jest.spyOn(Marker.prototype, 'render');
  const repainted = jest.spyOn(Marker.prototype, 'redraw');
  const updated = lines.map((old, index) =>
    index === 7 ? { ...old, headlineMin: 50 } : { ...old },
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
  render(map({ lines: [line(0), line(1, { headlineMin: 45 })], initialZoom: 13 }));
  fireEvent.press(screen.getByRole('button', { name: '2 lines, 10 to 45 minutes, zoom in' }));
  finishMoves();
  expect(screen.getAllByTestId(/^pin-/)).toHaveLength(2);
});

it('lists lines that share a spot, and lifts out the selected one', () => {
  const onStackPress = jest.fn();
  const lines = [0, 1, 2].map((index) => line(index, MIDTOWN));
  render(map({ lines, onStackPress, selectedId: 'line-0' }));
  fireEvent.press(screen.getByRole('button', { name: '2 lines, 10 minutes, show list' }));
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
  finishMoves();
  const viewport = onViewportChange.mock.lastCall[0];
  expect(viewport.zoom).toBeCloseTo(16);
  expect(bboxContains(viewport.bbox, lines[0]!)).toBe(true);
});

describe('a move to a place', () => {
  const SOHO = { lat: 40.7252, lon: -74.003 };
  const HARLEM = { lat: 40.8116, lon: -73.9465 };
  const [ref, onViewportChange] = [createRef<MapHandle>(), jest.fn()];
  const moveToSoho = () => act(() => ref.current!.moveTo(SOHO, 15));
  const restingPlace = () => (finishMoves(), onViewportChange.mock.lastCall[0]);
  const atSoho = { center: SOHO, zoom: expect.closeTo(15) };

  function renderUnderSearch() {
    const Stack = createNativeStackNavigator();
    const navigation = createNavigationContainerRef<{ Search: undefined }>();
    render(
      <NavigationContainer ref={navigation}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Map">{() => map({ ref, onViewportChange })}</Stack.Screen>
          <Stack.Screen name="Search">{() => null}</Stack.Screen>
        </Stack.Navigator>
      </NavigationContainer>,
    );
    return {
      open: () => act(() => navigation.navigate('Search')),
      close: () => act(() => navigation.goBack()),
    };
  }

  it('arrives when it is made as Search closes', () => {
    const search = renderUnderSearch();
    search.open();
    search.close();
    moveToSoho();
    expect(restingPlace()).toMatchObject(atSoho);
  });

  it('is not made again once the user has panned away', () => {
    const search = renderUnderSearch();
    moveToSoho();
    finishMoves();
    act(() => device.panMap(HARLEM));
    search.open();
    search.close();
    expect(restingPlace().center).toEqual(HARLEM);
  });

  it('arrives when a card opens on the way', () => {
    render(map({ ref, onViewportChange }));
    moveToSoho();
    screen.rerender(map({ ref, onViewportChange, insets: { top: 0, bottom: 200 } }));
    expect(restingPlace()).toMatchObject(atSoho);
  });

  it('arrives when the header and the card are taller than the map', () => {
    render(map({ ref, onViewportChange, insets: { top: 700, bottom: 700 } }));
    moveToSoho();
    expect(restingPlace()).toMatchObject(atSoho);
    const { top, bottom } = screen.UNSAFE_getByType(MapView).props.mapPadding;
    expect(top + bottom).toBeLessThan(Dimensions.get('window').height);
  });
});

it('says so, instead of crashing, when an Android build has no Maps key', () => {
  jest.mocked(buildSettings.googleMapsApiKey).mockReturnValue(undefined);
  const onUnavailable = jest.fn();
  render(map({ onUnavailable }));
  const needsKey = Platform.OS === 'android';
  expect(onUnavailable.mock.calls).toEqual(needsKey ? [['no-maps-key']] : []);
  expect(screen.UNSAFE_queryAllByType(MapView)).toHaveLength(needsKey ? 0 : 1);
});
