import sql, { raw, type Sql } from 'sql-template-tag';
import { Problem } from './problem';

export const alreadyDecided = (): Problem =>
  new Problem(409, 'already_decided', {
    es: 'Este caso ya está resuelto.',
    en: 'This case has already been decided.',
  });

/** For showing which moderator decided. `accountColumn` is a column such as `r."decidedBy"`. */
export const usernameOf = (accountColumn: string): Sql =>
  sql`(SELECT staff.username FROM profiles staff WHERE staff."userId" = ${raw(accountColumn)})`;
