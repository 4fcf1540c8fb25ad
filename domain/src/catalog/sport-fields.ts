import type { Wording } from '../common/wording';
import type { Country, Sport } from './enums';
import { catalogOf, categoriesOf, findTerm } from './sports';

interface SportFields {
  sport: Sport;
  country: Country;
  positionCode?: string | null;
  secondPositionCode?: string | null;
  categoryCode?: string | null;
}

/** A profile or an offer takes only the positions of its sport, and the categories of its sport and country. */
export function sportFieldFaults(fields: SportFields): Record<string, Wording> {
  const { sport, country, categoryCode } = fields;
  const faults: Record<string, Wording> = {};
  for (const field of ['positionCode', 'secondPositionCode'] as const) {
    if (fields[field] && !findTerm(catalogOf(sport).positions, fields[field])) {
      faults[field] = {
        es: 'Esa posición no es de este deporte.',
        en: 'That position is not one of this sport.',
      };
    }
  }
  if (categoryCode && !findTerm(categoriesOf(sport, country), categoryCode)) {
    faults.categoryCode = {
      es: 'Esa categoría no es de este deporte y país.',
      en: 'That category is not one of this sport and country.',
    };
  }
  return faults;
}
