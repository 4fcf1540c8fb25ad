import type { Page } from '@cantera/domain/common/replies';
import type { ClubMember } from '@cantera/domain/history/replies';
import { seasonsAhead } from '@cantera/domain/history/seasons';
import { inTimelineOrder } from '@cantera/domain/history/timeline';
import { Injectable } from '@nestjs/common';
import sql, { join, raw, type Sql } from 'sql-template-tag';
import { visibleTo } from '../profiles/visibility';
import { Database } from '../common/database/database';
import type { RawRow } from '../common/database/rows';
import { notFound } from '../common/problem';
import type { Viewer } from '../common/viewer';
import { Cards } from '../profiles/cards';
import type { StoredEntry } from './entities/stored-entry.entity';
import { twoTierPage } from './two-tier-page';

type Spell = ClubMember['spells'][number] & { userId: string };

/** Someone who joins next season is not a member yet. */
function confirmedSpell(alias: string, clubId: string, today: string): Sql {
  const e = raw(alias);
  return sql`${e}."clubId" = ${clubId} AND ${e}.confirmation = 'confirmed' AND ${e}.kind = 'club' AND ${e}."deletedAt" IS NULL
    AND ${e}.season NOT IN (${join(seasonsAhead(today))})`;
}

@Injectable()
export class ClubMembers {
  constructor(
    private readonly db: Database,
    private readonly cards: Cards,
  ) {}

  /** Each person once: as a current member if any confirmed spell is current, and otherwise as a former one. */
  async list(viewer: Viewer, clubId: string, cursor?: string | null): Promise<Page<ClubMember>> {
    if ((await this.cards.one(viewer, clubId)).accountType !== 'club') throw notFound();
    const { items, nextCursor } = await twoTierPage(cursor, 'e."userId"', (current, ending) =>
      this.db.all<{ id: string }>(sql`
        SELECT DISTINCT e."userId" AS id FROM history_entries e JOIN profiles p ON p."userId" = e."userId"
        WHERE ${confirmedSpell('e', clubId, viewer.today)} AND e.current = ${current} AND ${visibleTo(viewer, 'p')}
          AND (${current} OR NOT EXISTS (SELECT 1 FROM history_entries other
            WHERE ${confirmedSpell('other', clubId, viewer.today)} AND other.current = TRUE AND other."userId" = e."userId"))
        ${ending}`),
    );
    const ids = items.map(({ id }) => id);
    const cards = await this.cards.byId(viewer, ids);
    // Spells are history, which a free club reads only by spending an open.
    const isLimited = viewer.accountType === 'club' && viewer.plan === 'free' && viewer.id !== clubId;
    const spells = isLimited || ids.length === 0 ? [] : await this.spellsOf(clubId, ids, viewer.today);
    return {
      nextCursor,
      items: items.flatMap(({ id, rank }) => {
        const card = cards.get(id);
        const own = spells.flatMap(({ userId, ...spell }) => (userId === id ? spell : []));
        return card ? { ...card, current: rank === 1, spells: own } : [];
      }),
    };
  }

  private async spellsOf(clubId: string, memberIds: string[], today: string): Promise<Spell[]> {
    const rows = await this.db.all<Pick<RawRow<StoredEntry>, keyof Spell>>(sql`
      SELECT e.id, e."userId", e.season, e."endSeason", e.current, e.role, e."spellType"
      FROM history_entries e WHERE ${confirmedSpell('e', clubId, today)} AND e."userId" IN (${join(memberIds)})`);
    return inTimelineOrder(rows.map((row) => ({ ...row, current: Boolean(row.current) })));
  }
}
