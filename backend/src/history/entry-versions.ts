import { factsOf } from '@cantera/domain/history/changes';
import { VERSIONS_KEPT } from '@cantera/domain/history/limits';
import type { EntryFacts, EntryVersion } from '@cantera/domain/history/replies';
import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { toInstant } from '../common/clock';
import { Database } from '../common/database/database';
import { insertMany } from '../common/database/insert-many';
import { found } from '../common/problem';
import { EarlierVersion } from './entities/earlier-version.entity';
import { StoredEntry } from './entities/stored-entry.entity';
import { HistoryStore } from './history-store';

@Injectable()
export class EntryVersions {
  constructor(
    private readonly db: Database,
    private readonly store: HistoryStore,
  ) {}

  /** Newest first, starting with what the entry says now. */
  async list(ownerId: string, entryId: string): Promise<EntryVersion[]> {
    const row = found(await this.db.orm.findOneBy(StoredEntry, { id: entryId, userId: ownerId }));
    const facts = factsOf(await this.store.entry(ownerId, entryId));
    const earlier = await this.db.orm.find(EarlierVersion, {
      where: { entryId },
      order: { version: 'DESC' },
    });
    return [{ facts, version: row.factsVersion, savedAt: row.savedAt }, ...earlier].map((saved) => ({
      ...saved.facts,
      version: saved.version,
      savedAt: toInstant(saved.savedAt),
    }));
  }

  /** Keeps what a row says, just before it is edited. */
  async keep({ id: entryId, factsVersion: version, savedAt }: StoredEntry, facts: EntryFacts): Promise<void> {
    await insertMany(this.db, EarlierVersion, [{ entryId, version, facts, savedAt }]);
    if (version <= VERSIONS_KEPT) return;
    await this.db.send(sql`
      DELETE FROM history_versions WHERE "entryId" = ${entryId} AND version NOT IN (
        SELECT version FROM history_versions WHERE "entryId" = ${entryId} ORDER BY version DESC LIMIT ${VERSIONS_KEPT})`);
  }
}
