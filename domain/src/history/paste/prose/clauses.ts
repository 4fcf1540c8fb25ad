import { hasContent } from '../text';
import { isBareYear, type SeasonList } from './season-finder';

/** The part of a line that speaks of one list of seasons. */
export interface Clause {
  start: number;
  end: number;
  list?: SeasonList;
  /** It shares a bracket with the clause before: "Liga (1982-83, PRODE 1985)". */
  continues?: boolean;
  /** Nothing shows where it ends and the next begins. */
  tangled?: boolean;
}

const isOnlyYear = ({ seasons }: SeasonList): boolean => seasons.length === 1 && isBareYear(seasons[0] ?? '');

/** Leaves out years that belong to a name, as in "Juventud 2000 (2019-20)" and "2019-20 Ripollet 2000 FC". */
export function withoutYearsOfNames(text: string, lists: SeasonList[]): SeasonList[] {
  if (lists.length < 2) return lists;
  const kept = lists.filter((list, index) => {
    if (!isOnlyYear(list)) return true;
    const before = text.slice(lists[index - 1]?.end ?? 0, list.start);
    const after = text.slice(list.end, lists[index + 1]?.start);
    const followsWord = /[\p{L}.] $/u.test(before.slice(-2));
    const leadsWord = /^ (?!y |e |and |con |with )\p{L}/u.test(after);
    if (followsWord && leadsWord) return false;
    // Between two names, a year is the season of one of them.
    if (followsWord)
      return (
        hasContent(after) || /[,;]/.test(after) || (index === lists.length - 1 && /[,;|]| y /.test(before))
      );
    return !(leadsWord && !hasContent(before) && !/[,;|]/.test(after) && (index > 0 || lists.length === 2));
  });
  return kept.length > 0 ? kept : lists;
}

/** From the surest to the weakest. A full stop after a capital is an initial's. */
const SEPARATORS = [/;|(?<=^|[\d)·]|\p{Ll}{3})\. /gu, /,| (?:y|e|and) /gi, / [-–—/|>] |[|•→]| · |\)/g];
const TRIES_MAX = 6;
const AND_MORE = /^\),? (?:y|and) /;

/** Blanks what is inside brackets, in a gap that starts `depth` brackets deep. Also gives the depth at its end. */
function outsideBrackets(gap: string, depth: number): { outside: string; depth: number; left: boolean } {
  let [outside, left] = ['', depth === 0];
  for (const [part] of gap.matchAll(/[()]|[^()]+/g)) {
    if (part === ')') depth = Math.max(0, depth - 1);
    outside += depth > 0 ? '\0'.repeat(part.length) : part;
    left ||= depth === 0;
    if (part === '(') depth++;
  }
  return { outside, depth, left };
}

/** Where, in the text between two lists, the first one's clause ends. */
function cutIn(
  gap: string,
  outside: string,
  isNamed: boolean,
  hasName: (text: string) => boolean,
): number | undefined {
  for (const separator of SEPARATORS) {
    const cuts = [...outside.matchAll(separator)].map(({ 0: found, index }) => index + found.length);
    if (cuts.length === 0) continue;
    if (!isNamed) return cuts.at(-1);
    // Marks and figures stay with the name that they follow.
    const firstPastName = cuts.slice(1, TRIES_MAX).findIndex((cut) => hasName(gap.slice(0, cut)));
    return cuts[firstPastName < 0 ? Math.min(cuts.length, TRIES_MAX) - 1 : firstPastName];
  }
  return undefined;
}

/** Parts a line into one clause for each list of seasons. A clause's name may come before its seasons, or after. */
export function* clausesOf(
  text: string,
  lists: SeasonList[],
  hasName: (text: string) => boolean,
): Generator<Clause> {
  let clause: Clause = { start: 0, end: text.length, list: lists[0] };
  if (lists.length < 2) return yield clause;
  let { depth } = outsideBrackets(text.slice(0, lists[0]?.start), 0);
  for (const [index, next] of lists.slice(1).entries()) {
    const list = lists[index] ?? next;
    const gap = text.slice(list.end, next.start);
    const scan = outsideBrackets(gap, depth);
    const continues = !scan.left;
    const isNamed = continues || clause.continues || hasName(text.slice(clause.start, list.start));
    const cut = continues
      ? Math.max(0, gap.search(/[,;]| (?:y|and) /))
      : cutIn(gap, scan.outside, isNamed, hasName);
    const end = list.end + (cut ?? (isNamed ? 0 : gap.length));
    const tangled = cut === undefined;
    yield { ...clause, end, tangled: tangled || clause.tangled };
    clause = { start: end, end: text.length, list: next, continues, tangled };
    depth = scan.depth;
  }
  const from = clause.list?.end ?? text.length;
  const more = AND_MORE.exec(text.slice(from, from + 12));
  const end = more ? from + more[0].length : text.length;
  // A list may end with a name that has no season: "… (2018-2021) y ahora juega en el Olmo".
  yield* more && hasName(text.slice(end))
    ? [
        { ...clause, end },
        { start: end, end: text.length },
      ]
    : [clause];
}
