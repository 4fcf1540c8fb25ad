import { PRO_ROLES } from '../catalog/enums';
import type { PlainDate } from '../common/replies';
import { ageOn } from '../profiles/age';
import { is, meets, valuesOf, type Condition } from '../search/conditions';
import { SEARCH_AGES } from '../search/filters';
import { candidateFacts, isAged, type Candidate, type CandidateField } from '../search/person-facts';
import type { Fit, FitCriterion, OfferCriteria } from './replies';

/** A criterion is met when all of its conditions are. */
export type FitRules = [FitCriterion, Condition<CandidateField>[]][];

export function fitRulesOf(offer: OfferCriteria, today: PlainDate): FitRules {
  const { sport, targetRole, positionCode, categoryCode, level, branch, ageMin, ageMax } = offer;
  const rules: FitRules = [
    ['sport', [is('sport', sport)]],
    ['role', [is('role', targetRole)]],
  ];
  // Sports share codes such as `goalkeeper`, which do not carry over from one to another.
  if (positionCode) rules.push(['position', [is('sport', sport), is('position', positionCode)]]);
  if (categoryCode) rules.push(['category', [is('sport', sport), is('category', categoryCode)]]);
  if (level) rules.push(['level', [is('level', level)]]);
  // A mixed side takes anyone.
  if (branch && branch !== 'mixed') rules.push(['branch', [is('branch', branch)]]);
  if (ageMin !== null || ageMax !== null) rules.push(['age', [isAged(offer, today)]]);
  return rules;
}

export function fitOf(candidate: Candidate, rules: FitRules): Fit {
  const facts = candidateFacts(candidate);
  return Object.fromEntries(rules.map(([criterion, conditions]) => [criterion, meets(facts, conditions)]));
}

/** Whom an offer is for: the rules of fit without category and level, and an empty field rules no one out. */
export function peopleFor(offer: OfferCriteria, today: PlainDate): Condition<CandidateField>[] {
  return fitRulesOf(offer, today)
    .filter(([criterion]) => criterion !== 'category' && criterion !== 'level')
    .flatMap(([, conditions]) => conditions)
    .map((condition) => {
      if ('min' in condition) return { ...condition, orEmpty: true };
      // Only a professional can have no role.
      if ('oneOf' in condition && !condition.oneOf.includes('player'))
        return is(condition.field, ...condition.oneOf, null);
      return condition;
    });
}

export const isForMe = (person: Candidate, offer: OfferCriteria, today: PlainDate): boolean =>
  meets(candidateFacts(person), peopleFor(offer, today));

export type SuitedField = 'sport' | 'targetRole' | 'positionCode' | 'branch' | 'ageMin' | 'ageMax';

/** `peopleFor` from the other side: what the offers for one person are like. */
export function offersFor(person: Candidate, today: PlainDate): Condition<SuitedField>[] {
  const facts = candidateFacts(person);
  const stated = (field: CandidateField): string[] => valuesOf(facts[field]).map(String);
  const [roles, positions, branches] = [stated('role'), stated('position'), stated('branch')];
  const conditions: Condition<SuitedField>[] = [
    is('sport', person.sport),
    is('targetRole', ...(roles.length > 0 ? roles : PRO_ROLES)),
  ];
  if (positions.length > 0) conditions.push(is('positionCode', ...positions, null));
  if (branches.length > 0) conditions.push(is('branch', ...branches, 'mixed', null));
  if (person.birthDate) {
    const age = ageOn(today, person.birthDate);
    conditions.push(
      { field: 'ageMin', min: SEARCH_AGES.min, max: age, orEmpty: true },
      { field: 'ageMax', min: age, max: SEARCH_AGES.max, orEmpty: true },
    );
  }
  return conditions;
}
