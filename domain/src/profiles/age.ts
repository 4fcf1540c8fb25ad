import type { AccountType } from '../catalog/enums';
import type { PlainDate } from '../common/replies';

export const ADULT_AGE = 18;

/** Someone born on 29 February has their birthday on 1 March in other years. */
export function ageOn(today: PlainDate, birthDate: PlainDate): number {
  const years = Number(today.slice(0, 4)) - Number(birthDate.slice(0, 4));
  return birthDate <= bornBy(today, years) ? years : years - 1;
}

/** The latest birth date of someone who is `age` or older today. It is for comparing, and may be a 29 February that never was. */
export function bornBy(today: PlainDate, age: number): PlainDate {
  return `${Number(today.slice(0, 4)) - age}${today.slice(4)}`;
}

/** A player is shielded while under 18, and until they give a birth date. */
export function isShieldedPlayer(
  today: PlainDate,
  { accountType, birthDate }: { accountType: AccountType; birthDate: PlainDate | null },
): boolean {
  return accountType === 'player' && (birthDate === null || isMinor(today, birthDate));
}

export function isMinor(today: PlainDate, birthDate: PlainDate | null): boolean {
  return birthDate !== null && ageOn(today, birthDate) < ADULT_AGE;
}
