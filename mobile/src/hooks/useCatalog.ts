import type { Branch, Sport } from '@cantera/domain/catalog/enums';
import { regionOf } from '@cantera/domain/catalog/regions';
import {
  branchOf,
  catalogOf,
  findSpecialty,
  findTerm,
  labelOf,
  positionLabel,
  type CatalogTerm,
} from '@cantera/domain/catalog/sports';
import type { Card } from '@cantera/domain/profiles/replies';
import { useSportTexts } from '../i18n/sport';
import { useLocale } from './useLocale';

type Code = string | null | undefined;

interface CatalogLabels {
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
export function useCatalog(): CatalogLabels {
  const t = useSportTexts();
  const { language, country } = useLocale();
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
    category: (sport, code) => maybe(findTerm(catalogOf(sport).categories, code)),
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
