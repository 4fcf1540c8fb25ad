import { ADULT_AGE, bornBy } from '@cantera/domain/profiles/age';
import sql, { empty, raw, type Sql } from 'sql-template-tag';
import type { TieCount } from './entities/tie-count.entity';
import { mayHaveInCircle, seesEveryMinor, type Onlooker } from './shield';
import { discountedFor, visibleTo } from './visibility';

// A count leaves out whoever the viewer cannot see. A few ties are tested one by one. A crowd starts from its stored
// count, and only the accounts that have to do with the viewer are tested.

export const FEW = 50;

type Owner = Sql | string;

/** Every tie, whoever looks. */
export const storedCount = (kind: TieCount['kind'], ownerId: Owner): Sql => sql`
  COALESCE((SELECT n.total FROM tie_counts n WHERE n."ownerId" = ${ownerId} AND n.kind = ${raw(`'${kind}'`)} AND n.born = ''), 0)`;

/** `count`, or null for a crowd. A viewer's own followers are tested for a crowd, so it must outnumber them. */
export function unlessCrowd(viewer: Onlooker, kind: TieCount['kind'], ownerId: Owner, count: Sql): Sql {
  const circle =
    kind === 'comments' || seesEveryMinor(viewer) ? empty : sql`+ ${storedCount('follows', viewer.id)}`;
  return sql`CASE WHEN ${storedCount(kind, ownerId)} <= ${raw(String(FEW))} ${circle} THEN ${count} END`;
}

const TIE_OF = {
  follows: (ownerId: string) => sql`follows t WHERE t."followerId" = near.id AND t."followeeId" = ${ownerId}`,
  likes: (ownerId: string) => sql`likes t WHERE t."userId" = near.id AND t."postId" = ${ownerId}`,
};

/** The followers or likes that the viewer can see. */
export function crowdCount(viewer: Onlooker, kind: keyof typeof TIE_OF, ownerId: string): Sql {
  const seesAll = seesEveryMinor(viewer);
  const lastAdultBirth = bornBy(viewer.today, ADULT_AGE);
  const minors = sql`(SELECT COALESCE(SUM(n.total), 0) FROM tie_counts n
    WHERE n."ownerId" = ${ownerId} AND n.kind = ${raw(`'${kind}'`)} AND n.born > ${lastAdultBirth})`;
  const isCounted = seesAll ? sql`TRUE` : sql`(t.born IS NULL OR t.born <= ${lastAdultBirth})`;
  const isSeen = sql`SELECT CAST(${visibleTo(viewer, 'q')} AS integer) FROM profiles q WHERE q."userId" = near.id`;
  const correction = sql`SELECT (${isSeen}) - CAST(${isCounted} AS integer) FROM ${TIE_OF[kind](ownerId)}`;
  const ofMinors = sql`UNION ${mayHaveInCircle(viewer)} UNION SELECT "accountId" FROM redated_accounts`;
  return sql`CAST(${storedCount(kind, ownerId)} ${seesAll ? empty : sql`- ${minors}`} + (
    SELECT COALESCE(SUM((${correction})), 0) FROM (${discountedFor(viewer.id)} ${seesAll ? empty : ofMinors}) near
  ) AS integer)`;
}
