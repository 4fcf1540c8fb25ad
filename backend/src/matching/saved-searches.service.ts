import { checkInput } from '@cantera/domain/input/check';
import type { SavedSearchInput } from '@cantera/domain/matching/inputs';
import { MOST_SAVED_SEARCHES } from '@cantera/domain/matching/limits';
import type { SavedSearch } from '@cantera/domain/matching/replies';
import type { Filters } from '@cantera/domain/search/editing';
import { statedFilters, type OfferFilters } from '@cantera/domain/search/filters';
import { OfferFiltersInput, SearchFiltersInput } from '@cantera/domain/search/inputs';
import { searchFaults } from '@cantera/domain/search/rules';
import { Injectable } from '@nestjs/common';
import sql, { type Sql } from 'sql-template-tag';
import { toInstant } from '../common/clock';
import { Database } from '../common/database/database';
import type { RawRow } from '../common/database/rows';
import { newId } from '../common/ids';
import { found, notFound, Problem, refuseFaults } from '../common/problem';
import type { Viewer } from '../common/viewer';
import { OfferSearch } from '../offers/offer-search';
import { PeopleSearch } from '../search/people-search';
import { ANY_SPORT, StoredSearch } from './entities/saved-search.entity';

const tooManySearches = (): Problem =>
  new Problem(400, 'too_many_searches', {
    es: `Has llegado al límite de ${MOST_SAVED_SEARCHES} búsquedas guardadas. Elimina alguna.`,
    en: `You have reached the limit of ${MOST_SAVED_SEARCHES} saved searches. Delete one.`,
  });

/** By the rules of the route whose parameters it holds. */
function checkedQuery({ target, query }: SavedSearchInput): Filters {
  const inputClass = target === 'people' ? SearchFiltersInput : OfferFiltersInput;
  const { input, faults } = checkInput<object>(inputClass, query, 'refuse');
  const filters = statedFilters<Filters>(input);
  const all = Object.entries({ ...searchFaults(filters), ...faults });
  refuseFaults(Object.fromEntries(all.map(([name, fault]) => [`query.${name}`, fault])));
  return filters;
}

const toReply = ({ id, target, name, query, createdAt }: StoredSearch, newCount: number): SavedSearch => ({
  id,
  target,
  name,
  query,
  newCount,
  createdAt: toInstant(createdAt),
});

export const toStoredSearch = (row: RawRow<StoredSearch>): StoredSearch => ({
  ...row,
  query: JSON.parse(row.query) as Filters,
});

@Injectable()
export class SavedSearchesService {
  constructor(
    private readonly db: Database,
    private readonly people: PeopleSearch,
    private readonly offers: OfferSearch,
  ) {}

  /** Newest first. */
  async list(viewer: Viewer): Promise<SavedSearch[]> {
    return Promise.all((await this.own(viewer, sql`TRUE`)).map((search) => this.counted(viewer, search)));
  }

  async read(viewer: Viewer, id: string): Promise<SavedSearch> {
    return this.counted(viewer, found((await this.own(viewer, sql`id = ${id}`))[0]));
  }

  async create({ id: userId, now }: Viewer, input: SavedSearchInput): Promise<SavedSearch> {
    const query = checkedQuery(input);
    const search: StoredSearch = {
      id: newId(),
      userId,
      target: input.target,
      name: input.name ?? null,
      query,
      sport: query.sport ?? ANY_SPORT,
      createdAt: now,
      seenAt: now,
      toldAt: now,
      dueAt: now,
    };
    await this.db.transaction(async () => {
      await this.db.lockAccounts(userId);
      if ((await this.db.orm.countBy(StoredSearch, { userId })) >= MOST_SAVED_SEARCHES)
        throw tooManySearches();
      await this.db.orm.insert(StoredSearch, search);
    });
    return toReply(search, 0);
  }

  async markSeen(viewer: Viewer, id: string): Promise<SavedSearch> {
    const row = await this.db.one<RawRow<StoredSearch>>(sql`
      UPDATE saved_searches SET "seenAt" = ${viewer.now} WHERE id = ${id} AND "userId" = ${viewer.id} RETURNING *`);
    return toReply(toStoredSearch(found(row)), 0);
  }

  async delete(viewer: Viewer, id: string): Promise<void> {
    const deleted = await this.db.run(
      sql`DELETE FROM saved_searches WHERE id = ${id} AND "userId" = ${viewer.id}`,
    );
    if (!deleted) throw notFound();
  }

  private async own(viewer: Viewer, which: Sql): Promise<StoredSearch[]> {
    const rows = await this.db.all<RawRow<StoredSearch>>(sql`
      SELECT * FROM saved_searches WHERE "userId" = ${viewer.id} AND ${which} ORDER BY id DESC`);
    return rows.map(toStoredSearch);
  }

  private async counted(viewer: Viewer, search: StoredSearch): Promise<SavedSearch> {
    const { target, query, seenAt } = search;
    const count =
      target === 'people'
        ? this.people.countNew(viewer, query, seenAt)
        : this.offers.countNew(viewer, query as OfferFilters, seenAt);
    return toReply(search, await count);
  }
}
