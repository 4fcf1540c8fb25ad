import { Injectable } from '@nestjs/common';
import { Cron, CronExpression } from '@nestjs/schedule';
import sql, { raw } from 'sql-template-tag';
import { NIL } from 'uuid';
import { Database } from '../common/database/database';
import { forUpdate, keptFromDeletion } from '../common/database/dialect';
import { inBatches } from '../common/database/in-batches';
import { isOneOf } from '../common/database/lists';
import { RedatedAccount } from '../profiles/entities/redated-account.entity';
import { LIKES, MOVED_AT_ONCE, OWN_FOLLOWS } from './ties';

/** As the triggers have it: whoever was born before 2007 was an adult before these counts existed, and no date sorts last. */
const BORN = sql`CASE WHEN COALESCE("birthDate", '9') >= '2007' THEN COALESCE("birthDate", '9') END`;

/** Moves a player's follows and likes to the counts of their new birth date. Until then, each count corrects for them. */
@Injectable()
export class RedatedTies {
  constructor(private readonly db: Database) {}

  @Cron(CronExpression.EVERY_MINUTE, { waitForCompletion: true })
  async moveAll(): Promise<void> {
    for (const { accountId } of await this.db.orm.find(RedatedAccount))
      await inBatches(this.db, () => this.moveSome(accountId));
  }

  private async moveSome(accountId: string): Promise<boolean> {
    const place = await this.db.one<RedatedAccount>(
      sql`SELECT * FROM redated_accounts WHERE "accountId" = ${accountId} ${forUpdate(this.db)}`,
    );
    if (!place) return false;
    const { kind, afterId } = place;
    const { own, other, others } = kind === 'follows' ? OWN_FOLLOWS : LIKES;
    const batch = await this.db.all<{ id: string }>(sql`
      SELECT tie.${raw(other)} AS id FROM ${raw(kind)} tie CROSS JOIN ${raw(others)}
        AND tie.${raw(own)} = ${accountId} AND tie.${raw(other)} > ${afterId}
      ORDER BY tie.${raw(other)} LIMIT ${raw(String(MOVED_AT_ONCE))} ${keptFromDeletion(this.db, 'o')}`);
    const ids = batch.map(({ id }) => id);
    const rows = sql`${raw(own)} = ${accountId} AND ${isOneOf(this.db, other, ids)}`;
    // As every writer of ties does: first the ties, and then their owners' totals in order.
    await this.db.all(sql`SELECT 1 FROM ${raw(kind)} WHERE ${rows} ${forUpdate(this.db)}`);
    await this.db.all(sql`
      SELECT 1 FROM tie_counts WHERE ${isOneOf(this.db, '"ownerId"', ids)} AND kind = ${kind} AND born = ''
      ORDER BY "ownerId" ${forUpdate(this.db)}`);
    await this.db.run(
      sql`UPDATE ${raw(kind)} SET born = (SELECT ${BORN} FROM profiles p WHERE p."userId" = ${accountId}) WHERE ${rows}`,
    );

    const last = ids.at(-1);
    if (last) await this.db.orm.update(RedatedAccount, accountId, { afterId: last });
    else if (kind === 'follows')
      await this.db.orm.update(RedatedAccount, accountId, { kind: 'likes', afterId: NIL });
    else await this.db.orm.delete(RedatedAccount, accountId);
    return true;
  }
}
