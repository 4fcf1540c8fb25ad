import type { AccountType, Country, Sport } from '../catalog/enums';
import { regionOf } from '../catalog/regions';
import { sportFieldFaults } from '../catalog/sport-fields';
import type { PlainDate } from '../common/replies';
import type { Wording } from '../common/wording';
import type { FieldFaults } from '../input/check';
import { ADULT_AGE, ageOn } from './age';
import type { ProfileChanges } from './inputs';

const MAX_AGE = 100;
const PEOPLE: AccountType[] = ['player', 'professional'];

const ONLY_FOR: Partial<Record<keyof ProfileChanges, AccountType[]>> = {
  positionCode: ['player'],
  secondPositionCode: ['player'],
  relocates: PEOPLE,
  proRole: ['professional'],
  specialty: ['professional'],
  birthDate: PEOPLE,
  heightCm: PEOPLE,
  dominantSide: PEOPLE,
};

interface Account {
  accountType: AccountType;
  sport: Sport;
  country: Country;
  region: string | null;
  birthDate: PlainDate | null;
}

/** The rules that depend on more than one field, or on the account. */
export function profileChangeFaults(
  account: Account,
  changes: ProfileChanges,
  today: PlainDate,
  minPlayerAge: Record<Country, number>,
): FieldFaults {
  const { sport = account.sport, country = account.country, region = account.region } = changes;
  const faults = sportFieldFaults({ ...changes, sport, country });

  if (region && regionOf(region).country !== country) {
    faults.region = {
      es: 'Elige una provincia o un estado de tu país.',
      en: 'Choose a province or state of your country.',
    };
  }
  if (typeof changes.lat !== typeof changes.lng) {
    faults.lat = { es: 'La latitud y la longitud van juntas.', en: 'Latitude and longitude go together.' };
  }
  // Each country has its own minimum age.
  const birthDate = changes.birthDate ?? (country === account.country ? null : account.birthDate);
  if (birthDate) {
    const minAge = account.accountType === 'player' ? minPlayerAge[country] : ADULT_AGE;
    const fault = ageFault(ageOn(today, birthDate), minAge);
    if (fault) faults[changes.birthDate ? 'birthDate' : 'country'] = fault;
  }
  for (const [field, accountTypes] of Object.entries(ONLY_FOR)) {
    if (changes[field as keyof ProfileChanges] && !accountTypes.includes(account.accountType)) {
      faults[field] = {
        es: 'Tu tipo de cuenta no tiene este dato.',
        en: 'Your account type does not have this field.',
      };
    }
  }
  return faults;
}

function ageFault(age: number, minAge: number): Wording | undefined {
  if (age < minAge)
    return { es: `Debes tener al menos ${minAge} años.`, en: `You must be at least ${minAge} years old.` };
  if (age > MAX_AGE) return { es: 'Revisa el año de nacimiento.', en: 'Check the year of birth.' };
  return undefined;
}
