import { matchesSearch, readName, readSearch, wholeName } from './names';
import { slipsOf, soundOf } from './spelling';

const finds = (search: string, name: string) => matchesSearch(readName(name), readSearch(search));

test.each([
  ['vankirk', 'Emma Van Kirk'],
  ['emma van kirk', 'Emma Vankirk'],
  ['delacruz', 'Ana de la Cruz'],
  ['de la cruz', 'Ana Delacruz'],
  ['cf pachuca', 'C. F. Pachuca'],
  ['cfpachuca', 'C.F. Pachuca'],
  ['C. F. Pachuca', 'CF Pachuca'],
  ['pachuca c.f.', 'CF Pachuca'],
  ['maria jose', 'Mª José'],
  ['maria jose', 'M.ª José'],
  ['maria jose', 'Ma. José'],
  ['Mª José', 'María José'],
  ['M.ª José', 'María José'],
  ['fco. javier', 'Francisco Javier'],
  ['franc', 'Fco. Javier'],
  ['j m garcia', 'José María García'],
  ['oneil', "Íñigo O'Neill"],
])('%s finds %s', (search, name) => expect(finds(search, name)).toBe(true));

test.each([
  ['daniela', 'Daniel Alonso'],
  ['daniel a', 'Daniela Ruiz'],
  ['kirk van der', 'Emma Van Kirk'],
  ['ankirk', 'Emma Van Kirk'],
  ['gimenez', 'Jiménez'],
  ['constructor', 'Ana'],
  ['…', 'Ana'],
])('%s does not find %s', (search, name) => expect(finds(search, name)).toBe(false));

test('a whole name is the same however it is spaced, accented or shortened, but not reordered', () => {
  expect(wholeName('Mª José Van Kirk')).toBe(wholeName('maria jose vankirk'));
  expect(wholeName('C. F. Pachuca')).toBe(wholeName('cf pachuca'));
  expect(wholeName('Ana Ruiz')).not.toBe(wholeName('Ruiz Ana'));
});

test.each([
  ['gimenez', 'jimenez'],
  ['ximenes', 'jimenez'],
  ['basques', 'vazquez'],
  ['ernandes', 'hernandez'],
  ['yorente', 'llorente'],
  ['rodrigez', 'rodriguez'],
])('%s sounds like %s', (typed, name) => expect(soundOf(typed)).toBe(soundOf(name)));

test.each(['matinez', 'martienz', 'marrtinex', 'martinzez'])('%s is one slip from martinez', (typed) =>
  expect(slipsOf(soundOf(typed))).toContain(soundOf('martinez')),
);
