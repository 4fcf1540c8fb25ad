import { Injectable } from '@nestjs/common';
import sql, { raw, type Sql } from 'sql-template-tag';
import { Database } from '../common/database/database';

const FOLLOW_COLUMNS = raw('"followerId", "followeeId", "createdAt"');
const LIKE_COLUMNS = raw('"postId", "userId"');

const followsOf = (accountId: string): Sql =>
  sql`("followerId" = ${accountId} OR "followeeId" = ${accountId})`;
const likesOf = (accountId: string): Sql => sql`"userId" = ${accountId}`;
const isShown = (column: string): Sql =>
  raw(`EXISTS (SELECT 1 FROM profiles p WHERE p."userId" = tie."${column}" AND p.hidden = FALSE)`);

/**
 * Keeps a hidden account's follows and likes in tables of their own until it is shown again.
 * Counts and feeds then need not look at the profile behind each one.
 */
@Injectable()
export class ShelvedTies {
  constructor(private readonly db: Database) {}

  async shelve(accountId: string): Promise<void> {
    await this.move('follows', 'shelved_follows', FOLLOW_COLUMNS, followsOf(accountId));
    await this.move('likes', 'shelved_likes', LIKE_COLUMNS, likesOf(accountId));
  }

  /** A follow between two hidden accounts waits for the second of them. */
  async restore(accountId: string): Promise<void> {
    const follows = sql`${followsOf(accountId)} AND ${isShown('followerId')} AND ${isShown('followeeId')}`;
    await this.move('shelved_follows', 'follows', FOLLOW_COLUMNS, follows);
    await this.move(
      'shelved_likes',
      'likes',
      LIKE_COLUMNS,
      sql`${likesOf(accountId)} AND ${isShown('userId')}`,
    );
  }

  private async move(from: string, to: string, columns: Sql, where: Sql): Promise<void> {
    const rows = sql`FROM ${raw(from)} AS tie WHERE ${where}`;
    await this.db.run(
      sql`INSERT INTO ${raw(to)} (${columns}) SELECT ${columns} ${rows} ON CONFLICT DO NOTHING`,
    );
    await this.db.run(sql`DELETE ${rows}`);
  }
}
