import { findSpecialty, storedSpecialty } from '@cantera/domain/catalog/sports';
import type { PlainDate } from '@cantera/domain/common/replies';
import type { Area } from '@cantera/domain/geography/distance';
import type { Condition } from '@cantera/domain/search/conditions';
import { conditionsOf } from '@cantera/domain/search/definitions';
import type { SearchFilters } from '@cantera/domain/search/filters';
import { matchesSearch, readName, readSearch, wholeName } from '@cantera/domain/search/names';
import { PEOPLE_FILTERS } from '@cantera/domain/search/people-filters';
import { spellMarkOf, type PersonField } from '@cantera/domain/search/person-facts';
import sql, { join, raw } from 'sql-template-tag';
import type { Match } from '../common/database/term-index/term-index';
import { all, any, type TermQuery } from '../common/database/term-index/term-query';
import { cellsAround, isWithin } from '../common/nearby';
import type { CareerFact } from './careers';
import { isRangeField, numberOf, within } from './ranges';
import * as term from './terms';
import { inTiles } from './tiles';

const NO_CHECKS = sql`TRUE`;

export const having = (terms: TermQuery): Match => ({ terms, checks: NO_CHECKS });

export function both(...matches: Match[]): Match {
  const checks = matches.map((match) => match.checks).filter((check) => check !== NO_CHECKS);
  return {
    terms: all(...matches.map(({ terms }) => terms)),
    checks: checks.length > 0 ? join(checks, ' AND ') : NO_CHECKS,
  };
}

export const except = (match: Match, without: TermQuery): Match => ({
  ...match,
  terms: { keep: match.terms, without },
});

/** `meets`, in the index. */
export function meeting(condition: Condition<PersonField>): Match {
  if ('not' in condition) throw new RangeError('The index takes no negated condition');
  const { field } = condition;
  if ('oneOf' in condition)
    return having(any(...condition.oneOf.map((value) => term.valueTerm(field, value))));
  if (!isRangeField(field)) throw new RangeError(`${field} has no spans`);
  const { terms, checks } = within(field, numberOf(condition.min), numberOf(condition.max));
  if (!condition.orEmpty) return { terms, checks };
  return {
    terms: any(terms, term.valueTerm(field, null)),
    checks: sql`(${checks} OR e.${raw(`"${field}"`)} IS NULL)`,
  };
}

export const inArea = (area: Area): Match => ({
  terms: inTiles(cellsAround(area.centre, 0, area.radiusKm, 'on the grid')),
  checks: isWithin('e', area),
});

/** Those whose whole name or username is `q`. */
export function calledExactly(q: string): TermQuery {
  const name = wholeName(q);
  return any(
    term.usernameTerm(q.toLowerCase().replace(/^@/, '')),
    ...(name ? [term.wholeNameTerm(name)] : []),
  );
}

export const namedLike = (q: string): TermQuery => term.wordQuery('n', readSearch(q));
export const called = (q: string): Match => having(any(calledExactly(q), namedLike(q)));

/** A suggestion finds those who chose it, and those who wrote its words in a text of their own. */
function withSpecialty(specialty: string): TermQuery {
  const suggestion = findSpecialty(storedSpecialty(specialty));
  const words = term.wordQuery('s', readSearch(suggestion?.es ?? specialty));
  return suggestion
    ? any(term.valueTerm('specialty', suggestion.code), all(term.OWN_SPECIALTY, words))
    : words;
}

function playingAt(playedAt: string, filters: SearchFilters): TermQuery {
  const [readings, mark] = [readSearch(playedAt), spellMarkOf(filters)];
  return any(
    ...term.CLUB_KINDS.map((kind) =>
      all(term.wordQuery(kind, readings), ...(mark ? [term.valueTerm(kind, mark)] : [])),
    ),
  );
}

/** The exact test for `playedAt`: the name and the marks must be those of one spell. */
export function spellTestOf(filters: SearchFilters): ((fact: CareerFact) => boolean) | undefined {
  if (!filters.playedAt) return undefined;
  const [readings, mark] = [readSearch(filters.playedAt), spellMarkOf(filters)];
  return ({ club, marks }) =>
    club !== null && (!mark || marks.includes(mark)) && matchesSearch(readName(club), readings);
}

/** Every filter but `q` and the distance, which each order applies in its own way. */
export function filteredBy(filters: SearchFilters, today: PlainDate): Match {
  const { specialty, playedAt } = filters;
  return both(
    ...conditionsOf(PEOPLE_FILTERS, filters, today).map(meeting),
    ...(specialty ? [having(withSpecialty(specialty))] : []),
    ...(playedAt ? [having(playingAt(playedAt, filters))] : []),
  );
}
