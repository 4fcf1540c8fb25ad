import type { Page } from '@cantera/domain/common/replies';
import { areaOf } from '@cantera/domain/geography/distance';
import type { Card } from '@cantera/domain/profiles/replies';
import { shownDistanceKm } from '@cantera/domain/profiles/shown-place';
import { MOST_COUNTED, sortOf, type SearchFilters } from '@cantera/domain/search/filters';
import { PEOPLE_FILTERS, type PeopleFilterName } from '@cantera/domain/search/people-filters';
import type { SearchPage, Widening } from '@cantera/domain/search/replies';
import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { fillPage, type Candidate, type LoadItems, type NextCandidates } from '../common/candidates';
import { CursorSeal } from '../common/cursor-seal';
import type { Match } from '../common/database/term-index/term-index';
import { Nearby } from '../common/nearby';
import { widest } from '../common/widening';
import { CARD_COLUMNS, toCard, type CardRow } from '../profiles/card-rows';
import type { Profile } from '../profiles/entities/profile.entity';
import { watchNoteFor, watchOf, type WatchNote } from '../profiles/watch-notes';
import { seesEveryMinor, type Onlooker } from '../profiles/shield';
import { both, called, calledExactly, except, filteredBy, having, inArea, namedLike } from './matches';
import { Orders, type TieredPlace } from './orders';
import { reachingPast, within } from './ranges';
import { Sight } from './sight';
import { Suggestions } from './suggestions';

type ResultRow = CardRow & WatchNote & Pick<Profile, 'lat' | 'lng'>;
type Cursor = string | null | undefined;

function withinReach(match: Match, filters: SearchFilters): Match {
  const area = areaOf(filters);
  return area ? both(match, inArea(area)) : match;
}

const withName = (match: Match, { q }: SearchFilters): Match => (q ? both(match, called(q)) : match);

function tiersOf(match: Match, { q }: SearchFilters): Match[] {
  if (!q) return [match];
  const exact = calledExactly(q);
  return [{ ...both(match, having(exact)), few: true }, except(both(match, having(namedLike(q))), exact)];
}

/** Filters are taken as valid: see `searchFaults`. */
@Injectable()
export class PeopleSearch {
  constructor(
    private readonly sight: Sight,
    private readonly orders: Orders,
    private readonly nearby: Nearby,
    private readonly cursors: CursorSeal,
    private readonly suggestions: Suggestions,
  ) {}

  async page(viewer: Onlooker, filters: SearchFilters, cursor?: Cursor): Promise<SearchPage> {
    const match = (await this.sight.of(viewer))(filteredBy(filters, viewer.today));
    const page: SearchPage = await this.ordered(viewer, filters, match, cursor);
    if (filters.q && !cursor && page.items.length === 0)
      page.suggestion = await this.suggestions.spellingFor(viewer, filters, withinReach(match, filters));
    if (viewer.accountType === 'club' && !seesEveryMinor(viewer)) page.minorsHidden = true;
    return page;
  }

  /** The matches that joined or became available after `since`, up to `MOST_COUNTED`. */
  countNew(viewer: Onlooker, filters: SearchFilters, since: number): Promise<number> {
    return this.count(viewer, filters, within('listedAt', since + 1, reachingPast('listedAt', viewer.now)));
  }

  widening(viewer: Onlooker, filters: SearchFilters): Promise<Widening<PeopleFilterName>> {
    return widest(PEOPLE_FILTERS, filters, (wider) => this.count(viewer, wider));
  }

  private async count(viewer: Onlooker, filters: SearchFilters, ...more: Match[]): Promise<number> {
    const inSight = await this.sight.of(viewer);
    const match = withName(withinReach(both(filteredBy(filters, viewer.today), ...more), filters), filters);
    const wanted = { columns: sql`p."userId"`, limit: MOST_COUNTED };
    return (await this.sight.some(viewer, filters, inSight(match), wanted)).length;
  }

  private async ordered(
    viewer: Onlooker,
    filters: SearchFilters,
    match: Match,
    cursor: Cursor,
  ): Promise<Page<Card>> {
    const [area, sort] = [areaOf(filters), sortOf(filters)];
    const columns = sql`${CARD_COLUMNS}, ${watchNoteFor(viewer)}, p.lat, p.lng`;
    const load: LoadItems<Card> = async (ids) => {
      const cards = new Map<string, Card>();
      for (const row of await this.sight.load<ResultRow>(viewer, filters, ids, columns)) {
        const card = Object.assign(toCard(row, viewer.today), watchOf(row));
        if (area && sort !== 'nearest') card.distanceKm = shownDistanceKm(area.centre, row, viewer.today);
        cards.set(card.id, card);
      }
      return cards;
    };
    if (area && sort === 'nearest') {
      const rings = this.orders.ringsOf(withName(match, filters), area.centre);
      return this.nearby.page({ list: 'people', area, cursor, ...rings, load });
    }
    const reached = withinReach(match, filters);
    return sort === 'newest'
      ? this.paged(sort, cursor, load, (start) => this.orders.newest(withName(reached, filters), start))
      : this.paged<TieredPlace>(sort, cursor, load, (start) =>
          this.orders.best(tiersOf(reached, filters), start),
        );
  }

  /** The cursor is sealed, since a rank tells when someone was last active. */
  private async paged<Place extends Candidate>(
    sort: string,
    cursor: Cursor,
    load: LoadItems<Card>,
    from: (start?: Place) => NextCandidates<Place>,
  ): Promise<Page<Card>> {
    const scope = `people, ${sort}`;
    const next = from(cursor ? this.cursors.open<Place>(scope, cursor) : undefined);
    const { items, nextCursor } = await fillPage(next, load, (last) => this.cursors.seal(scope, last));
    return { items: items.map(({ item }) => item), nextCursor };
  }
}
