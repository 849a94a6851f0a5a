import { Map } from '@maplibre/maplibre-react-native';
import Geolocation from '@react-native-community/geolocation';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Formik } from 'formik';
import { UiProvider } from '../../../components';
import { PinField } from './PinField';

jest.mock('@maplibre/maplibre-react-native', () => ({
  Map: jest.fn(() => null),
  Camera: () => null,
}));
jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(),
}));
jest.mock('../../api', () => ({
  useAppConfig: () => ({ mapStyleUrl: 'https://tiles.example/style.json' }),
}));

const press = (name) => fireEvent.press(screen.getByRole('button', { name }));
const map = () => Map.mock.lastCall[0];
const moveMap = (center, userInteraction) =>
  act(async () => map().onRegionDidChange({ nativeEvent: { center, userInteraction } }));

beforeEach(() =>
  render(
    <UiProvider>
      <Formik initialValues={{ lat: null, lng: null }} onSubmit={jest.fn()}>
        <PinField />
      </Formik>
    </UiProvider>,
  ),
);

test('the pin is set from a fresh position, asked for only while the app is in use', async () => {
  Geolocation.getCurrentPosition.mockImplementation((found) =>
    found({ coords: { latitude: 41.88270001, longitude: -87.6233 } }),
  );
  await press('Use my location');
  expect(screen.getByText('41.8827, -87.6233')).toBeOnTheScreen();
  expect(Geolocation.setRNConfiguration.mock.lastCall[0].authorizationLevel).toBe('whenInUse');
  expect(Geolocation.getCurrentPosition.mock.lastCall[2]).toMatchObject({
    timeout: 15_000,
    maximumAge: 60_000,
  });
});

test('with no permission and no tiles, the pin can still be dragged into place', async () => {
  Geolocation.getCurrentPosition.mockImplementation((_found, failed) => failed({ code: 1 }));
  await press('Use my location');
  expect(screen.getByText(/Location is turned off/)).toBeOnTheScreen();

  await press('Map');
  expect(map().mapStyle).toBe('https://tiles.example/style.json');
  await act(async () => map().onDidFailLoadingMap());
  expect(Object.values(map().mapStyle.sources).map(({ type }) => type)).toEqual(
    Array(3).fill('geojson'),
  );

  await moveMap([0, 30], false);
  await press('Use this spot');
  expect(screen.getByText('Drag the map, or enter the coordinates')).toBeOnTheScreen();
  await moveMap([181, -16.8], true);
  await press('Use this spot');
  expect(screen.getByText('-16.8, -179')).toBeOnTheScreen();
  expect(screen.queryByText(/Location is turned off/)).toBeNull();
});
