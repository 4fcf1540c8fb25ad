import {
  BRANCHES,
  COUNTRIES,
  LEVELS,
  SPORTS,
  type Branch,
  type Country,
  type Level,
  type ProRole,
  type Role,
  type Sport,
} from '@cantera/domain/catalog/enums';
import { REGIONS, regionsOf } from '@cantera/domain/catalog/regions';
import { catalogOf, categoriesOf, SPECIALTIES, type CatalogTerm } from '@cantera/domain/catalog/sports';
import { useSportTexts } from '../i18n/sport';
import type { Option } from '../utils/option';
import { useCatalog } from './useCatalog';

interface CatalogOptions {
  sports: Option<Sport>[];
  countries: Option<Country>[];
  levels: Option<Level>[];
  branches: Option<Branch>[];
  roles: <Listed extends Role>(roles: readonly Listed[]) => Option<Listed>[];
  positions: (sport: Sport, branch?: Branch | null) => Option[];
  specialties: (role: ProRole) => Option[];
  /** Without a country, those of both. */
  categories: (sport: Sport, country?: Country) => Option[];
  regions: (country?: Country) => Option[];
}

/** The catalog as options for `ChoiceField` and `SelectField`. */
export function useCatalogOptions(): CatalogOptions {
  const t = useSportTexts();
  const labels = useCatalog();
  const named = <Code extends Parameters<typeof t>[0]>(codes: readonly Code[]): Option<Code>[] =>
    codes.map((value) => ({ value, label: t(value) }));
  const toOption = (term: CatalogTerm): Option => ({ value: term.code, label: labels.term(term) });
  return {
    sports: SPORTS.map((value) => ({ value, label: labels.sport(value) })),
    countries: named(COUNTRIES),
    levels: named(LEVELS),
    branches: named(BRANCHES),
    roles: named,
    positions: (sport, branch) =>
      catalogOf(sport).positions.map(({ code }) => ({
        value: code,
        label: labels.position(sport, code, branch) ?? code,
      })),
    specialties: (role) => SPECIALTIES[role].map(toOption),
    categories: (sport, country) =>
      country
        ? categoriesOf(sport, country).map(toOption)
        : catalogOf(sport).categories.map((category) => ({
            ...toOption(category),
            hint: t(category.country),
          })),
    regions: (country) =>
      (country ? regionsOf(country) : REGIONS).map((region) => ({
        value: region.code,
        label: region.name,
        hint: country ? undefined : t(region.country),
        aliases: region.aliases,
      })),
  };
}
