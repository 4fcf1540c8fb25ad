import { Injectable } from '@nestjs/common';
import { isDeepStrictEqual } from 'node:util';
import sql from 'sql-template-tag';
import { AccountLifecycle } from '../common/account-lifecycle';
import { Database } from '../common/database/database';
import { forUpdate } from '../common/database/dialect';
import { insertMany } from '../common/database/insert-many';
import { isOneOf } from '../common/database/lists';
import { Profile } from '../profiles/entities/profile.entity';
import { ProfileEvents } from '../profiles/profile-events';
import { SearchEntry } from './entities/search-entry.entity';
import { SearchWord } from './entities/search-word.entity';
import { searchRowsOf } from './search-rows';

@Injectable()
export class SearchIndex {
  constructor(
    private readonly db: Database,
    lifecycle: AccountLifecycle,
    profileEvents: ProfileEvents,
  ) {
    profileEvents.on((accountId) => this.refresh(accountId));
    lifecycle.on(['suspended', 'deleted', 'erasing'], async (accountId) =>
      this.remove(await this.lockedEntry(accountId)),
    );
  }

  /** Brings what search keeps about an account in step with its profile and history, in the caller's transaction. */
  refresh(accountId: string): Promise<void> {
    return this.db.transaction(async () => {
      const old = await this.lockedEntry(accountId);
      const profile = await this.db.orm.findOneBy(Profile, { userId: accountId });
      const spellWords = await this.db.all<{ word: string }>(
        sql`SELECT DISTINCT word FROM history_words WHERE "userId" = ${accountId}`,
      );
      const rows =
        profile &&
        searchRowsOf(
          profile,
          spellWords.map(({ word }) => word),
        );
      if (rows && isDeepStrictEqual({ ...old }, rows.entry)) return;
      await this.remove(old);
      if (!rows) return;
      await insertMany(this.db, SearchEntry, [rows.entry]);
      await insertMany(this.db, SearchWord, rows.words);
    });
  }

  /** Writers take turns on the profile's row, which most hold already, so that this adds no order of locks. */
  private async lockedEntry(userId: string): Promise<SearchEntry | null> {
    await this.db.all(sql`SELECT 1 FROM profiles WHERE "userId" = ${userId} ${forUpdate(this.db)}`);
    return this.db.orm.findOneBy(SearchEntry, { userId });
  }

  private async remove(entry: SearchEntry | null): Promise<void> {
    if (!entry) return;
    const { userId, words } = entry;
    await this.db.run(
      sql`DELETE FROM search_words WHERE ${isOneOf(this.db, 'word', words)} AND "userId" = ${userId}`,
    );
    await this.db.run(sql`DELETE FROM search_entries WHERE "userId" = ${userId}`);
  }
}
