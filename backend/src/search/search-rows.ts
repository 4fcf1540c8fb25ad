import type { PlainDate } from '@cantera/domain/common/replies';
import { pointOf } from '@cantera/domain/geography/distance';
import { placeColumnsOf } from '../common/nearby';
import type { Profile } from '../profiles/entities/profile.entity';
import type { SearchEntry } from './entities/search-entry.entity';
import type { SearchWord } from './entities/search-word.entity';
import { facetsOf, packFacets } from './facets';
import { accountWordsOf, keyOf, sketchOf, specialtyWordsOf } from './text-keys';

export interface SearchRows {
  entry: SearchEntry;
  words: SearchWord[];
}

const NOWHERE = { cell: null, x: null, y: null, z: null };

export const dateAsNumber = (date: PlainDate): number => Number(date.replaceAll('-', ''));

/** All that search keeps about an account; nothing for a hidden one. `spellWords` are its `history_words`. */
export function searchRowsOf(profile: Profile, spellWords: string[]): SearchRows | null {
  if (profile.hidden) return null;
  const { userId, birthDate } = profile;
  const nameKeys = [
    ...accountWordsOf(profile).map((word) => keyOf('name', word)),
    ...specialtyWordsOf(profile.specialty).map((word) => keyOf('specialty', word)),
  ];
  const clubKeys = spellWords.map((word) => keyOf('club', word));
  const keys = [...new Set([...nameKeys, ...clubKeys])].sort();
  const facets = facetsOf(profile);
  const { category, region, position, role, confirmed, verified, band, sport, branch } = facets;
  const point = pointOf(profile);
  const digest = {
    userId,
    traits: packFacets(facets).traits,
    born: birthDate ? dateAsNumber(birthDate) : 0,
    nameSketch: sketchOf(nameKeys),
    clubSketch: sketchOf(clubKeys),
  };
  return {
    entry: {
      ...digest,
      ...(point ? placeColumnsOf(point) : NOWHERE),
      ...{ category, region, position, role, confirmed, verified, band, sport, branch },
      birthYear: birthDate && birthDate.slice(0, 4),
      words: keys,
    },
    words: keys.map((word, index) => ({
      ...digest,
      word,
      shared: sharedLength(keys[index - 1] ?? '', word),
    })),
  };
}

function sharedLength(first: string, second: string): number {
  let length = 0;
  while (length < first.length && first[length] === second[length]) length++;
  return length;
}
