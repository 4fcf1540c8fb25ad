import { CLOSEST_ZOOM, clusterPins } from './clusters';

const pin = (id: string, lat: number, lng: number) => ({ id, label: id, lat, lng });
const PINS = [
  pin('a', 40.42, -3.7),
  pin('b', 40.42, -3.7),
  pin('getafe', 40.31, -3.73),
  pin('vigo', 42.24, -8.72),
];
const idsAt = (zoom: number) =>
  clusterPins(PINS, zoom)
    .map(({ pins }) =>
      pins
        .map(({ id }) => id)
        .sort()
        .join(),
    )
    .sort();

test('pins that would cover each other are one, until the zoom that it names', () => {
  expect(idsAt(6.5)).toEqual(['a,b,getafe', 'vigo']);
  const { splitsAt } = clusterPins(PINS, 6.5).find(({ pins }) => pins.length === 3);
  expect([idsAt(splitsAt - 1), idsAt(splitsAt)]).toEqual([
    ['a,b,getafe', 'vigo'],
    ['a,b', 'getafe', 'vigo'],
  ]);
});

test('pins on one spot never come apart, however close the map goes', () => {
  expect(idsAt(CLOSEST_ZOOM + 6)).toEqual(['a,b', 'getafe', 'vigo']);
  expect(clusterPins(PINS, CLOSEST_ZOOM).filter(({ splitsAt }) => splitsAt)).toEqual([]);
});
