import { Injectable } from '@nestjs/common';
import sql, { raw, type Sql } from 'sql-template-tag';
import { Database } from '../common/database/database';
import { keptFromDeletion } from '../common/database/dialect';
import { isOneOf } from '../common/database/lists';
import { FOLLOWERS, LIKES, MOVED_AT_ONCE, OWN_FOLLOWS, type Tie } from './ties';

const BATCH = raw(`LIMIT ${MOVED_AT_ONCE}`);
const TIES = [OWN_FOLLOWS, FOLLOWERS, LIKES];

/**
 * Keeps a hidden account's follows and likes in tables of their own until it is shown again, and its comments out of
 * their counts. Counts and feeds then need not look at the profile behind each one.
 * Each call moves one batch of one kind, and gives false once there was nothing to move.
 */
@Injectable()
export class ShelvedTies {
  constructor(private readonly db: Database) {}

  async shelveSome(accountId: string): Promise<boolean> {
    for (const tie of TIES)
      if (await this.move(tie, accountId, tie.table, `shelved_${tie.table}`, sql`TRUE`)) return true;
    return this.markComments(accountId, 1);
  }

  async restoreSome(accountId: string): Promise<boolean> {
    for (const tie of TIES)
      if (await this.move(tie, accountId, `shelved_${tie.table}`, tie.table, raw(tie.returnsIf))) return true;
    return this.markComments(accountId, 0);
  }

  private async move(tie: Tie, accountId: string, from: string, to: string, onlyIf: Sql): Promise<boolean> {
    const batch = await this.db.all<{ id: string }>(sql`
      SELECT tie.${raw(tie.other)} AS id FROM ${raw(from)} tie CROSS JOIN ${raw(tie.others)}
        AND tie.${raw(tie.own)} = ${accountId} AND ${onlyIf} ${BATCH} ${keptFromDeletion(this.db, 'o')}`);
    if (batch.length === 0) return false;
    const ids = batch.map(({ id }) => id);
    const rows = sql`FROM ${raw(from)} WHERE ${raw(tie.own)} = ${accountId} AND ${isOneOf(this.db, tie.other, ids)}`;
    const columns = raw(tie.columns);
    await this.db.run(
      sql`INSERT INTO ${raw(to)} (${columns}) SELECT ${columns} ${rows} ON CONFLICT DO NOTHING`,
    );
    await this.db.run(sql`DELETE ${rows}`);
    return true;
  }

  private async markComments(accountId: string, shelved: 0 | 1): Promise<boolean> {
    const batch = await this.db.all<{ id: string }>(sql`
      SELECT c.id FROM comments c CROSS JOIN posts o
      WHERE c."authorId" = ${accountId} AND c.shelved = ${1 - shelved} AND o.id = c."postId"
      ${BATCH} ${keptFromDeletion(this.db, 'o')}`);
    if (batch.length === 0) return false;
    const ids = batch.map(({ id }) => id);
    await this.db.run(sql`UPDATE comments SET shelved = ${shelved} WHERE ${isOneOf(this.db, 'id', ids)}`);
    return true;
  }
}
