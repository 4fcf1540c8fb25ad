import type { Language } from '../common/wording';
import { wordsOf } from '../common/words';
import data from './data/sports.json';
import type { Branch, Country, ProRole, Sport } from './enums';

export interface CatalogTerm {
  code: string;
  es: string;
  esMX?: string;
  en: string;
}

export interface Position extends CatalogTerm {
  /** The Spanish names that differ for a woman. */
  feminine?: { es?: string; esMX?: string };
}

export interface Category extends CatalogTerm {
  country: Country;
  kind: 'age' | 'league';
  /** A league's usual age band. */
  band?: string;
  /** Set for a league that only women, or only men, can play in. */
  branch?: Branch;
}

export interface Metric extends CatalogTerm {
  unit: string;
  min: number;
  max: number;
  decimals: number;
}

export interface SportCatalog extends CatalogTerm {
  code: Sport;
  positions: Position[];
  categories: Category[];
  metrics: Metric[];
}

export const SPORT_CATALOGS = data.sports as SportCatalog[];
export const SPECIALTIES: Record<ProRole, CatalogTerm[]> = data.specialties;

const bySport = Object.fromEntries(SPORT_CATALOGS.map((sport) => [sport.code, sport])) as Record<
  Sport,
  SportCatalog
>;
const allCategories = SPORT_CATALOGS.flatMap(({ categories }) => categories);
/** Sports that share a league's code agree on its band and branch. */
export const LEAGUES = new Map(
  allCategories.filter(({ kind }) => kind === 'league').map((league) => [league.code, league]),
);
const allSpecialties = Object.values(SPECIALTIES).flat();

export const catalogOf = (sport: Sport): SportCatalog => bySport[sport];

export const findTerm = <Term extends CatalogTerm>(
  terms: Term[],
  code: string | null | undefined,
): Term | undefined => terms.find((term) => term.code === code);

export function labelOf(term: CatalogTerm, language: Language, country?: Country): string {
  return language === 'es' && country === 'MX' ? (term.esMX ?? term.es) : term[language];
}

/** Portera on a women's profile or offer. */
export function positionLabel(
  position: Position,
  language: Language,
  country?: Country,
  branch?: Branch | null,
): string {
  return labelOf(branch === 'women' ? { ...position, ...position.feminine } : position, language, country);
}

/** The age band that a league counts as, in filters and in fit. */
export const bandOf = (categoryCode: string | null): string | null =>
  LEAGUES.get(categoryCode ?? '')?.band ?? null;

/** The branch that a profile states, or else the one that its league implies. */
export const branchOf = (profile: { branch: Branch | null; categoryCode: string | null }): Branch | null =>
  profile.branch ?? LEAGUES.get(profile.categoryCode ?? '')?.branch ?? null;

export function categoriesOf(sport: Sport, country: Country): Category[] {
  return catalogOf(sport).categories.filter((category) => category.country === country);
}

export const findSpecialty = (code: string): CatalogTerm | undefined => findTerm(allSpecialties, code);

/** A suggested specialty becomes its code, however it was typed; any other text stays as it is. */
export function storedSpecialty(typed: string): string {
  const key = (text: string): string => wordsOf(text).join(' ');
  const wanted = key(typed);
  return (
    allSpecialties.find(({ code, es, en }) => [code, es, en].some((name) => key(name) === wanted))?.code ??
    typed
  );
}
