import { nameKey } from './career';

/** Words that people put in or leave out of a club's name. */
const INCIDENTAL = new Set(
  `club deportivo deportiva asociacion agrupacion sociedad union de del futbol baloncesto basquetbol balonmano voleibol
  ad ac cb cd cf cv fc sd ud sad`.split(/\s+/),
);

/** "C.D. Alcalá", "Club Deportivo Alcala" and "Alcalá" give the same key. */
export function clubKey(name: string): string {
  const words = name.split(/\s+/).map(nameKey);
  return words.filter((word) => word.length > 1 && !INCIDENTAL.has(word)).join('') || nameKey(name);
}
