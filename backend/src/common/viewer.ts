import type { AccountType, Branch, Country, Level, ProRole, Sport } from '@cantera/domain/catalog/enums';
import type { PlainDate } from '@cantera/domain/common/replies';
import type { Plan } from '@cantera/domain/plans/limits';

/** The signed-in account behind a request or a socket event, read afresh each time. */
export interface Viewer {
  id: string;
  sessionId: string;
  username: string;
  accountType: AccountType;
  country: Country;
  region: string | null;
  sport: Sport;
  birthDate: PlainDate | null;
  positionCode: string | null;
  secondPositionCode: string | null;
  proRole: ProRole | null;
  categoryCode: string | null;
  level: Level | null;
  branch: Branch | null;
  verified: boolean;
  /** The plan in force: a lapsed one reads as free. */
  plan: Plan;
  /** The clock's time when the request arrived. */
  now: number;
  /** The date in the account's region. */
  today: PlainDate;
}
