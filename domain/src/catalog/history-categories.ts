import type { Country, Sport } from './enums';
import { catalogOf, type Category } from './sports';

const former = (code: string, country: Country, name: string): Category => ({
  code,
  country,
  kind: 'league',
  es: name,
  en: name,
});

/** Leagues with no single successor. No profile, offer or filter can take them. */
const FORMER_LEAGUES: Partial<Record<Sport, Category[]>> = {
  football: [
    former('segunda_division_b', 'ES', 'Segunda División B'),
    former('reto_iberdrola', 'ES', 'Reto Iberdrola'),
    former('mx_segunda_division', 'MX', 'Segunda División de México'),
  ],
  basketball: [former('leb_bronce', 'ES', 'LEB Bronce')],
};

/** The categories that an entry of a history can have: both countries', and leagues of the past. */
export const historyCategoriesOf = (sport: Sport): Category[] => [
  ...catalogOf(sport).categories,
  ...(FORMER_LEAGUES[sport] ?? []),
];
