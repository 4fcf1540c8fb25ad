import { PRO_ROLES, type Sport } from '@cantera/domain/catalog/enums';
import type { EntryFacts, SeasonRange } from '@cantera/domain/history/replies';
import { hasBegun, rangeLabel } from '@cantera/domain/history/seasons';
import { useCareerTexts } from '../i18n/career';
import { useSportTexts } from '../i18n/sport';
import { deviceDate } from '../utils/plain-date';
import { dotted } from '../utils/text';
import { useCatalog } from './useCatalog';

interface EntryWording {
  seasons: (range: SeasonRange) => string;
  role: (sport: Sport, code: string | null) => string | undefined;
  /** Type or result, category and role; the sport too if it is not the profile's. */
  details: (entry: EntryFacts, profileSport?: Sport) => string;
}

export function useEntryWording(): EntryWording {
  const t = useCareerTexts();
  const sportTexts = useSportTexts();
  const labels = useCatalog();
  const role: EntryWording['role'] = (sport, code) => {
    const proRole = PRO_ROLES.find((candidate) => candidate === code);
    return proRole ? sportTexts(proRole) : labels.position(sport, code);
  };
  return {
    role,
    seasons: (range) =>
      range.current && !hasBegun(range, deviceDate())
        ? t('startsIn', { season: range.season })
        : rangeLabel(range, t('present')),
    details: (entry, profileSport = entry.sport) =>
      dotted(
        entry.result && t(entry.result),
        entry.spellType && entry.spellType !== 'team' && t(entry.spellType),
        entry.sport !== profileSport && labels.sport(entry.sport),
        labels.category(entry.sport, entry.categoryCode),
        role(entry.sport, entry.role),
      ),
  };
}
