import { fireEvent, render, screen } from '@testing-library/react-native';
import MapCanvas from './MapCanvas';

const mockAnimate = jest.fn();
jest.mock('react-native-maps', () => {
  const { createElement, useImperativeHandle } = jest.requireActual('react');
  function MapView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ animateToRegion: mockAnimate }));
    return createElement('MapView', props);
  }
  return { __esModule: true, default: MapView, Circle: 'Circle', Marker: 'Marker' };
});

const around = (lat: number, onPress = undefined) => (
  <MapCanvas
    use="screen"
    label="Mapa"
    area={{ centre: { lat, lng: -3 }, radiusKm: 25 }}
    pins={[]}
    onPress={onPress}
  />
);

test('an area that changes while the map starts is framed once it is ready, and not again', () => {
  render(around(40));
  screen.rerender(around(42));
  expect(mockAnimate).not.toHaveBeenCalled();
  fireEvent(screen.getByLabelText('Mapa'), 'mapReady');
  screen.rerender(around(42));
  expect(mockAnimate.mock.calls).toEqual([[expect.objectContaining({ latitude: 42, longitude: -3 })]]);
});

test('a tap on the ground or on a named place picks it, and a tap on a pin does not', () => {
  const onPress = jest.fn();
  render(around(40, onPress));
  const tap = (event: string, latitude: number, action = undefined) =>
    fireEvent(screen.getByLabelText('Mapa'), event, {
      nativeEvent: { action, coordinate: { latitude, longitude: -3 } },
    });
  tap('press', 1);
  tap('poiClick', 2);
  tap('press', 3, 'marker-press');
  expect(onPress.mock.calls).toEqual([[{ lat: 1, lng: -3 }], [{ lat: 2, lng: -3 }]]);
});
