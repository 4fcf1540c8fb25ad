import { otherNamesOf } from '../../../catalog/category-names';
import { historyCategoriesOf } from '../../../catalog/history-categories';
import type { Country, Sport } from '../../../catalog/enums';
import { SPORT_CATALOGS, type CatalogTerm, type Category } from '../../../catalog/sports';
import type { PasteOwner } from '../statement';
import { rememberingLast, termKey } from '../text';

const ORDINALS = ['primera', 'segunda', 'tercera'];

/** "Sub-17", "sub17" and "U17" are one name, and so are "2ª Div. B (grupo 3)" and "Segunda División B". */
const catalogKey = rememberingLast((text) => {
  const key = termKey(text);
  if (!/\d|^(?:categoria|como|as) | (?:grupo|gr?) |masculin|femenino|\bdiv\b/.test(key)) return key;
  return key
    .replace(/^(?:categoria|como|as) | (?:grupo|gr?) (?:\d+|[ivx]+|[a-e]{1,2})$| masculin[oa]$/g, '')
    .replace(/^(?:sub|u|under) ?(\d+)$/, 'sub $1')
    .replace(
      /^([123])(?: ?(?:a|ra|era|da)\b ?| |a?(?=rfef|b$))/,
      (_all, digit: string) => `${ORDINALS[+digit - 1]} `,
    )
    .replace(/\bdiv\b/, 'division')
    .replace(/ femenino$/, ' femenina')
    .trim();
});

function indexOf<Term extends CatalogTerm>(
  terms: Term[],
  moreNames: (term: Term) => string[] = () => [],
): Map<string, Term[]> {
  const index = new Map<string, Term[]>();
  const add = (names: string[], term: Term): void => {
    for (const key of new Set(names.map(catalogKey)))
      if (key) index.set(key, [...(index.get(key) ?? []), term]);
  };
  for (const term of terms) add([term.es, term.esMX ?? term.es, term.en], term);
  // "Liga Mexicana de Beisbol (LMB)" is also known by either half.
  for (const term of terms)
    add([...term.es.split(/[()]/), ...term.en.split(/[()]/).slice(0, 1), ...moreNames(term)], term);
  return index;
}

const byCode = <Term extends CatalogTerm>(terms: Term[]): Map<string, Term> =>
  new Map(terms.map((term) => [term.code, term]));

const SPORTS = { named: indexOf(SPORT_CATALOGS), coded: byCode(SPORT_CATALOGS) };
const TERMS = new Map(
  SPORT_CATALOGS.map(({ code: sport, positions }) => [
    sport,
    {
      categories: indexOf(historyCategoriesOf(sport), ({ code }) => otherNamesOf(sport, code)),
      positions: indexOf(positions, ({ feminine }) => Object.values(feminine ?? {})),
      categoryCodes: byCode(historyCategoriesOf(sport)),
      positionCodes: byCode(positions),
    },
  ]),
);

const asCode = (text: string): string => text.trim().toLowerCase();

export const sportNamed = (text: string): Sport | undefined =>
  (SPORTS.coded.get(asCode(text)) ?? SPORTS.named.get(catalogKey(text))?.[0])?.code;

export function positionNamed(text: string, sport: Sport): string | undefined {
  const terms = TERMS.get(sport);
  return (terms?.positionCodes.get(asCode(text)) ?? terms?.positions.get(catalogKey(text))?.[0])?.code;
}

/** The category with this code, which an export gives where a label would be ambiguous. */
export const categoryCoded = (text: string, sport: Sport): string | undefined =>
  TERMS.get(sport)?.categoryCodes.get(asCode(text))?.code;

function categoryIn(key: string, sport: Sport, country: Country): Category | undefined {
  const named = TERMS.get(sport)?.categories.get(key) ?? [];
  return named.find((category) => category.country === country) ?? named[0];
}

/** A name that both countries use is read as the owner's, and a woman's "Segunda RFEF" as the women's league. */
export function categoryNamed(
  text: string,
  { sport, country, branch }: Pick<PasteOwner, 'sport' | 'country' | 'branch'>,
): string | undefined {
  const key = catalogKey(text);
  const womens =
    branch === 'women' && categoryIn(`${key} ${country === 'MX' ? 'femenil' : 'femenina'}`, sport, country);
  const named = womens || categoryIn(key, sport, country);
  if (named) return named.code;
  // "Juvenil A" and "Cadete Preferente" are teams of an age band.
  const band = /^(.+) (?:[a-d]|preferente|autonomic[oa]|provincial|femenina|femenil|varonil)$/.exec(key)?.[1];
  const category = band ? categoryIn(band, sport, country) : undefined;
  return category?.kind === 'age' ? category.code : undefined;
}

const LEAGUES = new Set(
  [...TERMS.keys()].flatMap(historyCategoriesOf).flatMap(({ kind, code }) => (kind === 'league' ? code : [])),
);

export const isLeague = (code: string | null | undefined): boolean => LEAGUES.has(code ?? '');
