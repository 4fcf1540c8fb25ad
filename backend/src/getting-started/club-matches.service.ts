import type { Sport } from '@cantera/domain/catalog/enums';
import { clubKey } from '@cantera/domain/history/club-key';
import type { ClubMatchList } from '@cantera/domain/sharing/replies';
import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { Database } from '../common/database/database';
import type { Viewer } from '../common/viewer';
import { Cards } from '../profiles/cards';

interface Named {
  id: string;
  name: string;
  sport: Sport;
}

const MOST_MATCHES = 20;

const keyOf = ({ sport, name }: Named): string => `${sport} ${clubKey(name)}`;

@Injectable()
export class ClubMatchesService {
  constructor(
    private readonly db: Database,
    private readonly cards: Cards,
  ) {}

  /** The verified clubs that have the name and sport of one of the owner's unlinked spells, by name. */
  async of(owner: Viewer): Promise<ClubMatchList> {
    const spells = await this.db.all<Named>(sql`
      SELECT id, name, sport FROM history_entries
      WHERE "userId" = ${owner.id} AND kind = 'club' AND "clubId" IS NULL AND confirmation <> 'confirmed'
        AND "deletedAt" IS NULL
      ORDER BY id`);
    const spellIds = new Map<string, string[]>();
    for (const spell of spells) spellIds.set(keyOf(spell), [...(spellIds.get(keyOf(spell)) ?? []), spell.id]);

    const matches = [];
    for (const sport of new Set(spells.map((spell) => spell.sport))) {
      const clubs = await this.db.all<Named>(sql`
        SELECT "userId" AS id, "displayName" AS name, sport FROM profiles
        WHERE "accountType" = 'club' AND verified = TRUE AND sport = ${sport} ORDER BY "displayName", "userId"`);
      matches.push(...clubs.filter((club) => spellIds.has(keyOf(club))));
    }
    const shown = matches.slice(0, MOST_MATCHES);
    const cards = await this.cards.byId(
      owner,
      shown.map(({ id }) => id),
    );
    return {
      items: shown.flatMap((match) => {
        const club = cards.get(match.id);
        return club ? { club, entryIds: spellIds.get(keyOf(match)) ?? [] } : [];
      }),
    };
  }
}
