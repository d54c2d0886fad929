import { act, fireEvent, render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import type * as React from 'react';
import { Platform } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import type { LatLng } from 'react-native-maps';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { PathMap } from '../../../components/map/PathMap';
import { AppContext } from '../../../components/root/appContext';
import { LocaleProvider } from '../../../components/root/LocaleProvider';
import { REQUEST_TIMEOUT_MS } from '../../../constants/limits';
import type { AppServices } from '../../../services/appServices';
import { getGoogleTileMap } from '../../../services/map/googleTileMap';
import { openTestDatabase } from '../../support/memoryStore';
import { findTown } from '../../support/places';

const mockAnimateCamera = jest.fn();
const mockGetCamera = jest.fn();

jest.mock('expo-router', () => ({ useRouter: () => ({}), useFocusEffect: jest.fn() }));
jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: {} } }));
jest.mock('react-native-worklets', () =>
  jest.requireActual<object>('react-native-worklets/src/mock'),
);
jest.mock('react-native-maps', () => {
  const { Component, createElement } = jest.requireActual<typeof React>('react');
  const createHost = (testID: string) => (props: object) =>
    createElement('View', { ...props, testID });
  class MapView extends Component {
    animateCamera = mockAnimateCamera;
    getCamera = mockGetCamera;
    override render() {
      return createHost('google-map')(this.props);
    }
  }
  return {
    __esModule: true,
    default: MapView,
    Marker: createHost('google-marker'),
    Polygon: createHost('google-polygon'),
    Polyline: createHost('google-polyline'),
  };
});

const BURGOS = findTown('Burgos');

function getLatLng(townName: string): LatLng {
  const { lat, lon } = findTown(townName);
  return { latitude: lat, longitude: lon };
}

async function renderMap(hasKey = true): Promise<void> {
  const hasGoogleMapsKey = { android: !hasKey, ios: !hasKey, [Platform.OS]: hasKey };
  Constants.expoConfig!.extra = { hasGoogleMapsKey };
  const database = openTestDatabase();
  database.selections.put('2026-08-12', BURGOS);
  const services = { tileMap: getGoogleTileMap() } as AppServices;
  await render(
    <AppContext value={{ services, database }}>
      <LocaleProvider>
        <GestureHandlerRootView>
          <SafeAreaInsetsContext value={{ top: 47, bottom: 34, left: 0, right: 0 }}>
            <PathMap eventId="2026-08-12" initialPin={null} size={{ width: 390, height: 844 }} />
          </SafeAreaInsetsContext>
        </GestureHandlerRootView>
      </LocaleProvider>
    </AppContext>,
  );
}

async function renderLoadedMap(): Promise<void> {
  await renderMap();
  await fireEvent(screen.getByTestId('google-map'), 'mapLoaded');
}

async function longPressTown(townName: string): Promise<void> {
  const nativeEvent = { coordinate: getLatLng(townName) };
  await fireEvent(screen.getByTestId('google-map'), 'longPress', { nativeEvent });
}

async function waitForTileTimeout(): Promise<void> {
  await act(() => jest.advanceTimersByTime(REQUEST_TIMEOUT_MS));
}

function listShapes(testID: string): LatLng[][] {
  return screen.getAllByTestId(testID).map(({ props }) => props.coordinates as LatLng[]);
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

test('without a key for this platform the native map is never mounted', async () => {
  await renderMap(false);
  expect(screen.queryByTestId('google-map')).toBeNull();
  expect(screen.getByTestId('bundled-map')).toBeOnTheScreen();
});

test('a missing key is not reported as a failure', async () => {
  await renderMap(false);
  await waitForTileTimeout();
  expect(screen.queryByText('Map unavailable')).toBeNull();
});

test('tiles that arrive in time replace the bundled map', async () => {
  await renderLoadedMap();
  await waitForTileTimeout();
  expect(screen.queryByTestId('bundled-map')).toBeNull();
  expect(screen.queryByText('Map unavailable')).toBeNull();
});

test('after a tile timeout the overlays are drawn on the bundled map', async () => {
  await renderMap();
  await waitForTileTimeout();
  expect(screen.getByText('Map unavailable')).toBeOnTheScreen();
  expect(
    screen.getByTestId('overlay-centralLine', { includeHiddenElements: true }),
  ).toBeOnTheScreen();
});

test('trying again after a timeout mounts the native map again', async () => {
  await renderMap();
  await waitForTileTimeout();
  await fireEvent.press(screen.getByLabelText('Try again'));
  expect(screen.getByTestId('google-map')).toBeOnTheScreen();
});

test.each(['google-polygon', 'google-polyline'])(
  'the polar path is cut at 85° in each %s',
  async (testID) => {
    await renderLoadedMap();
    const latitudes = listShapes(testID)
      .flat()
      .map(({ latitude }) => latitude);
    expect(Math.max(...latitudes)).toBeCloseTo(85);
  },
);

test('no line runs across the antimeridian', async () => {
  await renderLoadedMap();
  const jumps = listShapes('google-polyline').flatMap((line) =>
    line.slice(1).filter((end, index) => Math.abs(end.longitude - line[index]!.longitude) > 90),
  );
  expect(jumps).toEqual([]);
});

test('the selected place has a marker', async () => {
  await renderLoadedMap();
  expect(screen.getAllByTestId('google-marker')[0]).toHaveProp('coordinate', getLatLng('Burgos'));
});

test('a long press shows the readout for that point', async () => {
  await renderLoadedMap();
  await longPressTown('Palma');
  expect(screen.getByTestId('pin-card')).toHaveTextContent(/Near Palma.*Total · 1m\s36s/);
});

test('dragging the native pin updates the readout before it is dropped', async () => {
  await renderLoadedMap();
  await longPressTown('Palma');
  const pin = screen.getAllByTestId('google-marker').find(({ props }) => props.draggable);
  await fireEvent(pin!, 'drag', { nativeEvent: { coordinate: getLatLng('Seville') } });
  expect(screen.getByTestId('verdict')).toHaveTextContent(/^Partial/);
});

test('a zoom button continues from where the user moved the native map', async () => {
  await renderLoadedMap();
  mockGetCamera.mockResolvedValue({ center: { latitude: 0, longitude: 0 }, zoom: 9 });
  await fireEvent(screen.getByTestId('google-map'), 'regionChangeComplete');
  await fireEvent.press(screen.getByLabelText('Zoom in'));
  expect(mockAnimateCamera.mock.calls).toMatchObject([
    [{ center: { latitude: 0, longitude: 0 }, zoom: 10 }],
  ]);
});
