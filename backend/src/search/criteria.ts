import { findSpecialty, storedSpecialty } from '@cantera/domain/catalog/sports';
import type { PlainDate } from '@cantera/domain/common/replies';
import { wordsOf } from '@cantera/domain/common/words';
import { bornBy } from '@cantera/domain/profiles/age';
import type { Card } from '@cantera/domain/profiles/replies';
import { SEARCH_AGES, type SearchFilters } from '@cantera/domain/search/filters';
import sql, { join, raw, type Sql } from 'sql-template-tag';
import { historyConditions } from '../history/history-filters';
import { facetsOf, hasFacets, packFacets, wantedFacets, type Facets } from './facets';
import { dateAsNumber } from './search-rows';
import {
  accountWordsOf,
  keyOf,
  matchesText,
  readText,
  sketchOf,
  specialtyWordsOf,
  type TextSearch,
} from './text-keys';

const asBigint = (value: number): Sql => sql`CAST(${value} AS bigint)`;
const anyOf = (conditions: Sql[]): Sql =>
  conditions.length ? sql`(${join(conditions, ' OR ')})` : sql`FALSE`;
const allOf = (conditions: Sql[]): Sql => (conditions.length ? join(conditions, ' AND ') : sql`TRUE`);

/** A search's filters in their two forms: a quick sieve over index rows, and the exact tests of a profile. */
export class Criteria {
  readonly facets: Facets;
  readonly texts: TextSearch[];
  /** After the first date, up to and including the second. */
  readonly born?: [PlainDate, PlainDate];
  private readonly name?: TextSearch;
  private readonly club?: TextSearch;
  private readonly specialty?: TextSearch;
  private readonly specialtyCode?: string;

  constructor(
    private readonly filters: SearchFilters,
    today: PlainDate,
  ) {
    const { q, playedAt, specialty, ageMin, ageMax } = filters;
    this.facets = wantedFacets(filters);
    if (ageMin !== undefined || ageMax !== undefined)
      this.born = [bornBy(today, (ageMax ?? SEARCH_AGES.max) + 1), bornBy(today, ageMin ?? SEARCH_AGES.min)];
    if (q) this.name = readText('name', q);
    if (playedAt) this.club = readText('club', playedAt);
    if (specialty) {
      const suggestion = findSpecialty(storedSpecialty(specialty));
      this.specialtyCode = suggestion?.code;
      this.specialty = readText('specialty', suggestion?.es ?? specialty);
    }
    this.texts = [this.name, this.club, this.specialty].filter((text) => text !== undefined);
  }

  /** Passes every match and few others. It reads only the digest of a row aliased `s`. */
  sieve(): Sql {
    const { traits, mask } = packFacets(this.facets);
    const conditions = [sql`(s.traits & ${asBigint(mask)}) = ${asBigint(traits)}`];
    if (this.born) {
      const [after, until] = this.born.map(dateAsNumber);
      conditions.push(sql`s.born > ${after} AND s.born <= ${until}`);
    }
    for (const { field, readings } of this.texts) {
      const column = raw(field === 'club' ? 's."clubSketch"' : 's."nameSketch"');
      const sketches = readings.map((starts) =>
        asBigint(sketchOf(starts.map((start) => keyOf(field, start)))),
      );
      conditions.push(anyOf(sketches.map((sketch) => sql`(${column} & ${sketch}) = ${sketch}`)));
    }
    return allOf(conditions);
  }

  /** The exact history filters, on a profile aliased `p`. */
  history(): Sql {
    const clubNames = this.club?.readings.map((starts) => starts.join(' ')) ?? [undefined];
    return anyOf(clubNames.map((playedAt) => allOf(historyConditions({ ...this.filters, playedAt }, 'p'))));
  }

  /** The exact form of every other filter. */
  accepts(card: Card): boolean {
    return (
      hasFacets(facetsOf(card), this.facets) &&
      this.acceptsAge(card) &&
      this.acceptsSpecialty(card) &&
      this.acceptsName(card)
    );
  }

  /** The name searched for, as it would be if it were a whole username. */
  get username(): string | undefined {
    return this.filters.q?.toLowerCase().replace(/^@/, '');
  }

  /** The plain words of the display name settle most cases, at a fraction of the cost of them all. */
  private acceptsName(card: Card): boolean {
    if (!this.name || card.username === this.username) return true;
    return matchesText(this.name, wordsOf(card.displayName)) || matchesText(this.name, accountWordsOf(card));
  }

  private acceptsAge({ age }: Card): boolean {
    const { ageMin = SEARCH_AGES.min, ageMax = SEARCH_AGES.max } = this.filters;
    return !this.born || (age !== undefined && age >= ageMin && age <= ageMax);
  }

  /** A suggestion finds those who chose it, and those who wrote its words in a text of their own. */
  private acceptsSpecialty({ specialty }: Card): boolean {
    if (!this.specialty) return true;
    if (this.specialtyCode && specialty && findSpecialty(specialty)) return specialty === this.specialtyCode;
    return matchesText(this.specialty, specialtyWordsOf(specialty));
  }
}
