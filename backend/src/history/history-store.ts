import type { DeletedEntry, HistoryEntry } from '@cantera/domain/history/replies';
import { inTimelineOrder } from '@cantera/domain/history/timeline';
import { Injectable } from '@nestjs/common';
import sql, { join } from 'sql-template-tag';
import { ProfileEvents } from '../profiles/profile-events';
import { existsFor } from '../profiles/visibility';
import { toInstant } from '../common/clock';
import { Database } from '../common/database/database';
import { updateRow } from '../common/database/entity-rows';
import { insertMany } from '../common/database/insert-many';
import type { RawRow } from '../common/database/rows';
import { found } from '../common/problem';
import { StoredEntry } from './entities/stored-entry.entity';
import { selectEntries, toEntry, type EntryReadRow } from './entry-reads';
import { careerOf, isLive } from './stored-rows';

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
      ${selectEntries(ownerId, sql`, e."deletedAt"`)} WHERE e."userId" = ${ownerId} AND e."deletedAt" IS NOT NULL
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

  /**
   * Every write goes through here. `work` gets all of the owner's rows, deleted ones too, with no rival writer.
   * `insert` and `update` keep those rows up to date.
   */
  write<Result>(ownerId: string, work: (rows: StoredEntry[]) => Promise<Result>): Promise<Result> {
    return this.db.transaction(async () => {
      await this.db.lockAccounts(ownerId);
      const rows = await this.rowsOf(ownerId);
      const result = await work(rows);
      const career = careerOf(rows.sort((a, b) => a.position - b.position));
      const json = career && JSON.stringify(career);
      await this.db.send(
        sql`UPDATE profiles SET career = ${json} WHERE "userId" = ${ownerId} AND career IS DISTINCT FROM ${json}`,
      );
      await this.profileEvents.announce(ownerId);
      return result;
    });
  }

  async insert(added: StoredEntry[], rows: StoredEntry[]): Promise<void> {
    await insertMany(this.db, StoredEntry, added);
    rows.push(...added);
  }

  /** Raises the version. */
  update(row: StoredEntry, changes: Partial<StoredEntry>): Promise<void> {
    return updateRow(this.db, StoredEntry, row, { ...changes, version: row.version + 1 });
  }

  /** `entry`, during a write, where most need nothing that `rows` does not hold. */
  async entryAmong(viewerId: string, row: StoredEntry, rows: StoredEntry[]): Promise<HistoryEntry> {
    if (row.clubId) return this.entry(viewerId, row.id);
    const spellId = rows.some((spell) => spell.id === row.spellId && isLive(spell)) ? row.spellId : null;
    return toEntry({ ...row, spellId, clubUsername: null, clubName: '', clubVerified: false });
  }

  async rowsOf(ownerId: string): Promise<StoredEntry[]> {
    const rows = await this.db.all<RawRow<StoredEntry>>(sql`
      SELECT e.* FROM history_entries e WHERE e."userId" = ${ownerId} ORDER BY e.position`);
    return rows.map((row) => ({ ...row, current: Boolean(row.current), federated: Boolean(row.federated) }));
  }
}
