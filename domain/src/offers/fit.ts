import { categoriesWithin } from '../catalog/sports';
import type { PlainDate } from '../common/replies';
import { bornBy } from '../profiles/age';
import type { Fit, FitCriterion, OfferCriteria } from './replies';

type CodeField = 'accountType' | 'sport' | 'proRole' | 'positionCode' | 'categoryCode' | 'level' | 'branch';

export type Candidate = Record<CodeField | 'birthDate', string | null>;

/** A test of one profile field. Tests are data so that the database can sort applicants by the same rules. */
export type FitTest =
  { field: CodeField; oneOf: string[] } | { field: 'birthDate'; after: PlainDate; upTo: PlainDate };

/** A criterion is met when all of its tests pass. */
export type FitRules = [FitCriterion, FitTest[]][];

const OLDEST = 150;

export function fitRulesOf(offer: OfferCriteria, today: PlainDate): FitRules {
  const { sport, targetRole, positionCode, categoryCode, level, branch, ageMin, ageMax } = offer;
  const is = (field: CodeField, ...oneOf: string[]): FitTest => ({ field, oneOf });
  const rules: FitRules = [
    ['sport', [is('sport', sport)]],
    ['role', [is(targetRole === 'player' ? 'accountType' : 'proRole', targetRole)]],
  ];
  // Sports share codes such as `goalkeeper`, which do not carry over from one to another.
  if (positionCode) rules.push(['position', [is('sport', sport), is('positionCode', positionCode)]]);
  if (categoryCode)
    rules.push([
      'category',
      [is('sport', sport), is('categoryCode', ...categoriesWithin(categoryCode, sport))],
    ]);
  if (level) rules.push(['level', [is('level', level)]]);
  // A mixed side takes anyone.
  if (branch && branch !== 'mixed') rules.push(['branch', [is('branch', branch)]]);
  if (ageMin !== null || ageMax !== null) {
    const [after, upTo] = [bornBy(today, (ageMax ?? OLDEST) + 1), bornBy(today, ageMin ?? 0)];
    rules.push(['age', [{ field: 'birthDate', after, upTo }]]);
  }
  return rules;
}

function passes(candidate: Candidate, test: FitTest): boolean {
  const value = candidate[test.field];
  if (value === null) return false;
  return test.field === 'birthDate' ? value > test.after && value <= test.upTo : test.oneOf.includes(value);
}

export function fitOf(candidate: Candidate, rules: FitRules): Fit {
  return Object.fromEntries(
    rules.map(([criterion, tests]) => [criterion, tests.every((test) => passes(candidate, test))]),
  );
}
