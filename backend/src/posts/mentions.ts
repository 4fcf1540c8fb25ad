import type { Writing } from '@cantera/domain/posts/replies';
import { usernamesIn } from '@cantera/domain/posts/text-parts';
import { Injectable } from '@nestjs/common';
import sql, { join } from 'sql-template-tag';
import { shieldedFromRow } from '../profiles/shield';
import { notBlocked, visibleTo } from '../profiles/visibility';
import { Database } from '../common/database/database';
import type { Viewer } from '../common/viewer';
import { Notifier } from '../notifications/notifier';

export type ShownMentions = Pick<Writing, 'mentions' | 'mentionedUsernames'>;

/** For each post or comment, its edits included. Later mentions are links only. */
const MOST_NOTIFIED = 10;

const idsIn = (row: { mentions: string }): string[] => JSON.parse(row.mentions) as string[];

@Injectable()
export class Mentions {
  constructor(
    private readonly db: Database,
    private readonly notifier: Notifier,
  ) {}

  /** The accounts that a text names, among those that its writer can see and that can see the post. */
  async resolve(writer: Viewer, text: string, postAuthorId = writer.id): Promise<string[]> {
    const usernames = usernamesIn(text);
    if (usernames.length === 0) return [];
    const rows = await this.db.all<{ userId: string; username: string }>(sql`
      SELECT p."userId", p.username FROM profiles p JOIN profiles poster ON poster."userId" = ${postAuthorId}
      WHERE p.username IN (${join(usernames)}) AND NOT ${shieldedFromRow('p', 'poster', writer)}
        AND ${visibleTo(writer, 'p')} AND ${notBlocked(postAuthorId, 'p."userId"')}`);
    const ids = new Map(rows.map((row) => [row.username, row.userId]));
    return usernames.flatMap((username) => ids.get(username) ?? []);
  }

  /** `toldAlready` has had a notice of the same writing. */
  async notify(writer: Viewer, accountIds: string[], postId: string, toldAlready?: string): Promise<void> {
    for (const id of accountIds.slice(0, MOST_NOTIFIED))
      if (id !== toldAlready) await this.notifier.send(writer, id, { type: 'mention', targetId: postId });
  }

  /** Skips whoever was told before, so that taking a name out and putting it back does not notify again. */
  async notifyAfterEdit(writer: Viewer, addedIds: string[], postId: string): Promise<void> {
    if (addedIds.length === 0) return;
    const told = await this.db.all<{ userId: string }>(sql`
      SELECT "userId" FROM notifications WHERE "actorId" = ${writer.id} AND "targetId" = ${postId} AND type = 'mention'`);
    await this.notify(
      writer,
      addedIds
        .filter((id) => !told.some(({ userId }) => userId === id))
        .slice(0, Math.max(0, MOST_NOTIFIED - told.length)),
      postId,
    );
  }

  /** Looks up a whole page at once. A mention of someone whom the reader cannot see becomes plain text. */
  async shownTo(
    reader: Viewer,
    rows: { mentions: string }[],
  ): Promise<(row: { mentions: string }) => ShownMentions> {
    const ids = [...new Set(rows.flatMap(idsIn))];
    const visible =
      ids.length === 0
        ? []
        : await this.db.all<{ userId: string; username: string }>(sql`
          SELECT p."userId", p.username FROM profiles p WHERE p."userId" IN (${join(ids)}) AND ${visibleTo(reader, 'p')}`);
    const usernames = new Map(visible.map((row) => [row.userId, row.username]));
    return (row) => ({
      mentions: idsIn(row).filter((id) => usernames.has(id)),
      mentionedUsernames: idsIn(row).flatMap((id) => usernames.get(id) ?? []),
    });
  }
}
