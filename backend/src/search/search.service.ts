import { USERNAME_PATTERN } from '@cantera/domain/accounts/username';
import type { Page } from '@cantera/domain/common/replies';
import { pointOf } from '@cantera/domain/geography/distance';
import type { Card } from '@cantera/domain/profiles/replies';
import { withoutBlanks } from '@cantera/domain/search/editing';
import type { SearchQuery } from '@cantera/domain/search/inputs';
import { searchFaults } from '@cantera/domain/search/rules';
import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { visibleTo } from '../profiles/visibility';
import { fillPage, type LoadItems } from '../common/candidates';
import { CursorSeal } from '../common/cursor-seal';
import { Database } from '../common/database/database';
import { isOneOf, opaque } from '../common/database/lists';
import { Nearby } from '../common/nearby';
import { refuseFaults } from '../common/problem';
import type { Viewer } from '../common/viewer';
import { CARD_COLUMNS, toCard, type CardRow } from '../profiles/card-rows';
import { watchNoteFor, watchOf, type WatchNote } from '../profiles/watch-notes';
import { Criteria } from './criteria';
import { WalkChooser } from './walk-chooser';
import { walksOf, type Step } from './walks';

/** Later pages keep to the first one's walk, whichever has become the shortest since. */
interface Place {
  walkIndex: number;
  after: Step;
}

/** The search tables only propose accounts. Each result is then checked against its profile, as it is now. */
@Injectable()
export class SearchService {
  constructor(
    private readonly db: Database,
    private readonly nearby: Nearby,
    private readonly cursors: CursorSeal,
    private readonly chooser: WalkChooser,
  ) {}

  async search(viewer: Viewer, { cursor, ...fields }: SearchQuery): Promise<Page<Card>> {
    const filters = withoutBlanks(fields);
    refuseFaults(searchFaults(filters));
    const criteria = new Criteria(filters, viewer.today);
    const load: LoadItems<Card> = (ids) => this.matchingCards(viewer, criteria, ids);
    const centre = pointOf(filters);
    if (centre && filters.radiusKm) {
      return this.nearby.page({
        table: 'search_entries',
        alias: 's',
        idColumn: 'userId',
        onGrid: true,
        centre,
        radiusKm: filters.radiusKm,
        cursor,
        where: criteria.sieve(),
        load,
      });
    }
    return this.walkPage(criteria, cursor, load);
  }

  /** An exact username leads the first page, and is left out wherever else the walk meets it. */
  private async walkPage(
    criteria: Criteria,
    cursor: string | null | undefined,
    load: LoadItems<Card>,
  ): Promise<Page<Card>> {
    const walks = walksOf(criteria);
    const scope = walks.map(({ name }) => name).join();
    const place = cursor ? this.cursors.open<Place>(scope, cursor) : undefined;
    const walk = (place && walks[place.walkIndex]) ?? (await this.chooser.shortest(walks));
    const sieve = criteria.sieve();
    const firstId = await this.idOfUsername(criteria.username);
    let after = place?.after ?? walk.start;
    const ahead: Step[] = firstId && !cursor ? [{ ...walk.start, id: firstId }] : [];
    const next = async (count: number): Promise<Step[]> => {
      const steps = await this.db.all<Step>(
        sql`${walk.from(after, sieve)} LIMIT CAST(${count + 1} AS integer)`,
      );
      after = steps.at(-1) ?? after;
      return [...ahead.splice(0), ...steps.filter(({ id }) => id !== firstId)];
    };
    const { items, nextCursor } = await fillPage(next, load, (last) =>
      this.cursors.seal(scope, { walkIndex: walks.indexOf(walk), after: last } satisfies Place),
    );
    return { items: items.map(({ item }) => item), nextCursor };
  }

  private async idOfUsername(username: string | undefined): Promise<string | undefined> {
    if (!username || !USERNAME_PATTERN.test(username)) return undefined;
    const row = await this.db.one<{ userId: string }>(
      sql`SELECT "userId" FROM profiles WHERE username = ${username}`,
    );
    return row?.userId;
  }

  private async matchingCards(viewer: Viewer, criteria: Criteria, ids: string[]): Promise<Map<string, Card>> {
    const rows = await this.db.all<CardRow & WatchNote>(sql`
      SELECT ${CARD_COLUMNS}, ${watchNoteFor(viewer)} FROM profiles p
      WHERE ${isOneOf(this.db, 'p."userId"', ids)} AND ${visibleTo(viewer, 'p')} AND p.region IS NOT NULL
        AND (p."accountType" <> 'player' OR p."birthDate" IS NOT NULL) AND ${opaque(criteria.history())}`);
    const cards = rows
      .map((row) => ({ ...toCard(row, viewer.today), ...watchOf(row) }))
      .filter((card) => criteria.accepts(card));
    return new Map(cards.map((card) => [card.id, card]));
  }
}
