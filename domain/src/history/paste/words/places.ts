import type { Country } from '../../../catalog/enums';
import { REGIONS } from '../../../catalog/regions';
import { termKey } from '../text';
import abroad from './data/nations.json';

type Nation = Country | 'abroad';

/** The list leaves out Andorra, Granada and Mónaco, which are better known as clubs. */
const NAMES: [Nation, string[]][] = [
  ['abroad', abroad],
  ['ES', ['España', 'Spain', 'ESP']],
  ['MX', ['México', 'MEX']],
];

const NATIONS = new Map(
  NAMES.flatMap(([nation, names]) => names.map((name) => [termKey(name), nation] as const)),
);

/** Folded, La Cañada would be Canada. */
export const nationNamed = (text: string): Nation | undefined =>
  /^cañada$/i.test(text) ? undefined : NATIONS.get(termKey(text));

const AGE_GROUP =
  /(?: (?:(?:y |and )?(?:sub|u|under) ?\d\d|absoluta|olimpica|olympic|amateurs?|juvenil|youth|junior|schoolboys|universiade|futsal|[abc]|xi|femenin[oa]|femenil|women))+$/;

const WIDE_AREA =
  /^(?:mundo|mundial|world|europa|europe(?:an|[oa])?|america|nacional|national|regional|estatal|state|olimpic[oa]|olympic)$/;

/** "Europa Sub-19", "nacional", "España": how far a title reaches, and no competition's name. */
export function isReach(text: string): boolean {
  const area = termKey(text).replace(AGE_GROUP, '');
  // With a capital, these are a championship's name.
  return (WIDE_AREA.test(area) && !/^(?:Mundial|Europeo)/.test(text)) || isPlace(area);
}

/** "España", "México Sub-20". */
export function isNationalSide(text: string): boolean {
  if (/^cañada\b/i.test(text)) return false;
  return NATIONS.has(termKey(text).replace(AGE_GROUP, ''));
}

const REGION_NAMES = new Set(REGIONS.map(({ name }) => termKey(name)));

export const isPlace = (text: string): boolean =>
  nationNamed(text) !== undefined || REGION_NAMES.has(termKey(text));

/** "Sevilla, Andalucía, España": where a job was, which a CV gives on a line of its own. */
export const isAddress = (pieces: string[]): boolean => pieces.length > 1 && isPlace(pieces.at(-1) ?? '');
