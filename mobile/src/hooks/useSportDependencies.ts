import { PRO_ROLES, type Country, type Role, type Sport } from '@cantera/domain/catalog/enums';
import { sportFieldFaults } from '@cantera/domain/catalog/sport-fields';
import { findTerm, SPECIALTIES } from '@cantera/domain/catalog/sports';
import { useSportTexts } from '../i18n/sport';
import type { Dependency } from './useDependentFields';

interface SportFields {
  positionCode?: string | null;
  categoryCode?: string | null;
  specialty?: string | null;
}

interface Setting {
  sport: Sport;
  country: Country;
  role: Role | null | undefined;
}

const isSuggested = (role: Setting['role'], specialty: SportFields['specialty']): boolean =>
  PRO_ROLES.some((known) => known === role && findTerm(SPECIALTIES[known], specialty));

/** How position, category and specialty depend on the sport, country and role of a profile or an offer. */
export function useSportDependencies<Values extends SportFields>(
  settingOf: (values: Values) => Setting,
): Record<keyof SportFields, Dependency<Values>> {
  const t = useSportTexts();
  return {
    positionCode: {
      label: t('position'),
      fits: ({ positionCode }, now) =>
        settingOf(now).role === 'player' &&
        !sportFieldFaults({ ...settingOf(now), positionCode }).positionCode,
    },
    categoryCode: {
      label: t('category'),
      fits: ({ categoryCode }, now) => !sportFieldFaults({ ...settingOf(now), categoryCode }).categoryCode,
    },
    specialty: {
      label: t('specialty'),
      fits: (before, now) => {
        const [{ role: was }, { role }] = [settingOf(before), settingOf(now)];
        return !was || was === role || isSuggested(role, before.specialty);
      },
    },
  };
}
