import type { Branch, Sport } from '../catalog/enums';
import { historyCategoriesOf } from '../catalog/history-categories';
import { regionOf } from '../catalog/regions';
import {
  branchOf,
  positionLabel,
  catalogOf,
  findSpecialty,
  findTerm,
  labelOf,
  type CatalogTerm,
} from '../catalog/sports';
import type { Card } from '../profiles/replies';
import { textsIn, type Locale } from './locale';
import { SPORT_TEXTS } from './sport-texts';

type Code = string | null | undefined;

export interface CatalogLabels {
  term: (term: CatalogTerm) => string;
  sport: (sport: Sport) => string;
  /** In the feminine for the women's branch. */
  position: (sport: Sport, code: Code, branch?: Branch | null) => string | undefined;
  category: (sport: Sport, code: Code) => string | undefined;
  specialty: (stored: Code) => string | undefined;
  region: (code: Code) => string | undefined;
  ages: (min?: number | null, max?: number | null) => string | undefined;
  /** What an account is: a position, a professional role or "Club". */
  occupation: (card: Card) => string;
}

/** Turns catalog codes into the reader's words. */
export function catalogLabels(locale: Locale): CatalogLabels {
  const t = textsIn(SPORT_TEXTS, locale);
  const { language, country } = locale;
  const term: CatalogLabels['term'] = (found) => labelOf(found, language, country);
  const maybe = (found: CatalogTerm | undefined): string | undefined => found && term(found);
  const position: CatalogLabels['position'] = (sport, code, branch) => {
    const found = findTerm(catalogOf(sport).positions, code);
    return found && positionLabel(found, language, country, branch);
  };
  return {
    term,
    position,
    sport: (sport) => term(catalogOf(sport)),
    category: (sport, code) => maybe(findTerm(historyCategoriesOf(sport), code)),
    specialty: (stored) => (stored ? (maybe(findSpecialty(stored)) ?? stored) : undefined),
    region: (code) => (code ? regionOf(code).name : undefined),
    ages: (min, max) => {
      if (min && max) return min === max ? t('years', { count: min }) : t('agesBetween', { min, max });
      if (min) return t('agesFrom', { min });
      return max ? t('agesUpTo', { max }) : undefined;
    },
    occupation: (card) =>
      position(card.sport, card.positionCode, branchOf(card)) ?? t(card.proRole ?? card.accountType),
  };
}
