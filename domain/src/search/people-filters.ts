import type { PlainDate } from '../common/replies';
import { HEIGHT_CM } from '../profiles/limits';
import { is, type Condition } from './conditions';
import { asking, type FilterDefinition } from './definitions';
import { regionsIn, type SearchFilters } from './filters';
import { isAged, spellMarkOf, type PersonField } from './person-facts';

const hasSpellMark = (filters: SearchFilters): Condition<PersonField>[] => [
  is('history', spellMarkOf(filters) ?? null),
];

/** Every filter of a search of people, in the order shown. The context is today's date. */
export const PEOPLE_FILTERS = {
  sport: asking('sport', 'sport'),
  role: asking('role', 'role'),
  position: asking('position', 'position'),
  specialty: { fields: ['specialty'] },
  age: { fields: ['ageMin', 'ageMax'], asks: (filters, today) => [isAged(filters, today)] },
  country: asking('country', 'country'),
  region: { fields: ['region'], asks: ({ region }) => [is('region', ...regionsIn(region))] },
  radius: { fields: ['radiusKm', 'lat', 'lng'] },
  category: asking('category', 'category'),
  level: asking('level', 'level'),
  branch: asking('branch', 'branch'),
  heightMin: {
    fields: ['heightMin'],
    asks: ({ heightMin = 0 }) => [{ field: 'heightCm', min: heightMin, max: HEIGHT_CM.max }],
  },
  dominantSide: asking('dominantSide', 'dominantSide'),
  available: asking('available', 'available'),
  relocates: asking('relocates', 'relocates'),
  verified: asking('verified', 'verified'),
  federated: { fields: ['federated'], asks: hasSpellMark },
  confirmed: { fields: ['confirmed'], asks: hasSpellMark },
  hasTitle: { fields: ['hasTitle'], asks: () => [is('history', 'title')] },
  playedAt: { fields: ['playedAt'] },
} satisfies Record<string, FilterDefinition<SearchFilters, PersonField, PlainDate>>;

export type PeopleFilterName = keyof typeof PEOPLE_FILTERS;
