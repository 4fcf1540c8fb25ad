import type { DeletedEntry, HistoryEntry } from '@cantera/domain/history/replies';
import { inTimelineOrder } from '@cantera/domain/history/timeline';
import { Injectable } from '@nestjs/common';
import sql, { join } from 'sql-template-tag';
import { ProfileEvents } from '../profiles/profile-events';
import { existsFor } from '../profiles/visibility';
import { toInstant } from '../common/clock';
import { Database } from '../common/database/database';
import { insertMany } from '../common/database/insert-many';
import type { RawRow } from '../common/database/rows';
import { found } from '../common/problem';
import { Profile } from '../profiles/entities/profile.entity';
import { StoredEntry } from './entities/stored-entry.entity';
import { selectEntries, toEntry, type EntryReadRow } from './entry-reads';
import { careerOf } from './stored-rows';

/** Reads and writes entries, and keeps the career summary in step. */
@Injectable()
export class HistoryStore {
  constructor(
    private readonly db: Database,
    private readonly profileEvents: ProfileEvents,
  ) {}

  /** The caller has checked that the viewer may see this history. */
  async timeline(viewerId: string, ownerId: string): Promise<HistoryEntry[]> {
    const rows = await this.db.all<EntryReadRow>(sql`
      ${selectEntries(viewerId)} WHERE e."userId" = ${ownerId} AND e."deletedAt" IS NULL ORDER BY e.position`);
    return inTimelineOrder(rows.map(toEntry));
  }

  async deleted(ownerId: string): Promise<DeletedEntry[]> {
    const rows = await this.db.all<EntryReadRow & { deletedAt: number }>(sql`
      ${selectEntries(ownerId)} WHERE e."userId" = ${ownerId} AND e."deletedAt" IS NOT NULL
      ORDER BY e."deletedAt" DESC, e.position DESC`);
    return rows.map((row) => ({ ...toEntry(row), deletedAt: toInstant(row.deletedAt) }));
  }

  async entry(viewerId: string, id: string): Promise<HistoryEntry> {
    return toEntry(
      found(await this.db.one<EntryReadRow>(sql`${selectEntries(viewerId)} WHERE e.id = ${id}`)),
    );
  }

  /** Those of the given accounts that an entry of the viewer's can link to. */
  async linkableClubs(viewerId: string, ids: (string | null)[]): Promise<Set<string>> {
    const wanted = [...new Set(ids)].filter((id) => id && id !== viewerId);
    if (wanted.length === 0) return new Set();
    const clubs = await this.db.all<{ userId: string }>(sql`
      SELECT p."userId" FROM profiles p
      WHERE p."userId" IN (${join(wanted)}) AND p."accountType" = 'club' AND ${existsFor(viewerId, 'p')}`);
    return new Set(clubs.map(({ userId }) => userId));
  }

  /** Every write goes through here. `work` gets all of the owner's rows, deleted ones too, with no rival writer. */
  write<Result>(ownerId: string, work: (rows: StoredEntry[]) => Promise<Result>): Promise<Result> {
    return this.db.transaction(async () => {
      await this.db.lockAccounts(ownerId);
      const result = await work(await this.rowsOf(ownerId));
      await this.db.orm.update(Profile, ownerId, { career: careerOf(await this.rowsOf(ownerId)) });
      await this.profileEvents.announce(ownerId);
      return result;
    });
  }

  async insert(rows: StoredEntry[]): Promise<void> {
    await insertMany(this.db, StoredEntry, rows);
  }

  /** Raises the version. */
  async update(row: StoredEntry, changes: Partial<StoredEntry>): Promise<void> {
    await this.db.orm.update(StoredEntry, row.id, { ...changes, version: row.version + 1 });
  }

  async rowsOf(ownerId: string): Promise<StoredEntry[]> {
    const rows = await this.db.all<RawRow<StoredEntry>>(sql`
      SELECT e.* FROM history_entries e WHERE e."userId" = ${ownerId} ORDER BY e.position`);
    return rows.map((row) => ({ ...row, current: Boolean(row.current), federated: Boolean(row.federated) }));
  }
}
