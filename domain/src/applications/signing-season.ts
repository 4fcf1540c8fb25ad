import type { Country, Sport } from '../catalog/enums';
import type { PlainDate } from '../common/replies';
import { seasonFormsOf, seasonOn } from '../history/seasons';

/** The present season or, from May, the one that July will be in: squads are built before a season starts. */
export function usualSigningSeason(today: PlainDate, sport: Sport, country: Country): string {
  const day = ['05', '06'].includes(today.slice(5, 7)) ? `${today.slice(0, 4)}-07-01` : today;
  return seasonOn(day, seasonFormsOf(sport, country)[0]);
}
