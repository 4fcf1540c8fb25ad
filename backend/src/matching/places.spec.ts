import { REGIONS } from '@cantera/domain/catalog/regions';
import { CITIES } from '@cantera/domain/geography/outlines';
import { placeAt } from './places';

test.each([
  ['Cancún, nearer to the capital of Yucatán', 21.16, -86.84, { region: 'MX-ROO', city: 'Cancún' }],
  ['Jerez', 36.68, -6.14, { region: 'ES-CA', city: 'Jerez de la Frontera' }],
  ['a village far from any city', 41.08, -3.62, { region: 'ES-M', city: null }],
  ['the sea off Barcelona', 41.34, 2.26, { region: 'ES-B', city: 'Barcelona' }],
])('%s', (_name, lat, lng, place) => {
  expect(placeAt({ lat, lng })).toEqual(place);
});

test('every capital is in its own region', () => {
  expect(REGIONS.filter((capital) => placeAt(capital).region !== capital.code)).toEqual([]);
});

test('every listed city is in its own region', () => {
  expect(CITIES.filter((city) => placeAt(city).region !== city.region)).toEqual([]);
});
