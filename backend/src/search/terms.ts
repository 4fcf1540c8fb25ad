import type { NameWords, Reading } from '@cantera/domain/search/names';
import { crc32 } from 'node:zlib';
import { all, any, type TermQuery } from '../common/database/term-index/term-query';

// A term starts with a letter for its kind.

const hashOf = (text: string): string => crc32(text).toString(36);

/** Two long words share a term only if they start alike and have one hash. */
const short = (word: string): string =>
  /^[a-z0-9]{1,10}$/.test(word) ? word : (/^[a-z0-9]{0,4}/.exec(word)?.[0] ?? '') + hashOf(word);

/** Values come from the catalog, and a test shows that no two of them share a term. */
export const valueTerm = (field: string, value: string | number | null): string =>
  `v${hashOf(`${field} ${value}`)}`;

export const spanTerm = (field: string, step: number, number: number): string =>
  `r${hashOf(`${field} ${step} ${number}`)}`;

export const tileTerm = (level: number, tile: number): string => `t${level}${tile.toString(36)}`;
export const wholeNameTerm = (wholeName: string): string => `w${short(wholeName)}`;
export const usernameTerm = (username: string): string => `u${short(username)}`;
export const soundTerm = (sound: string): string => `z${short(sound)}`;

export const MINOR = 'm';
/** A minor has one for each account that they follow or have applied to. */
export const tieTerm = (accountId: string): string => `m${hashOf(accountId)}`;
export const UNLOCATED = 't';
export const OWN_SPECIALTY = 's';

/**
 * Each of a career's clubs takes one of these kinds, so that the words of a search must be in one club's name.
 * Further clubs share them, and what that lets through is dropped on loading.
 */
export const CLUB_KINDS = ['a', 'b', 'c', 'd'] as const;
export type WordKind = 'n' | 's' | (typeof CLUB_KINDS)[number];

/** Every start of every word has a term: an engine's own prefix search reads all its matches before giving one. */
export function addWordTerms(terms: Set<string>, kind: WordKind, { words, runs }: NameWords): void {
  for (const word of words)
    for (let end = 1; end <= word.length; end++) terms.add(kind + short(word.slice(0, end)));
  for (const run of runs) terms.add(kind + short(run));
}

const INITIALS = [...'abcdefghijklmnopqrstuvwxyz'];
const PAIRED_KINDS: WordKind[] = ['n', ...CLUB_KINDS];
const pairTerm = (kind: WordKind, initials: string[]): string => `i${kind}${initials.sort().join('')}`;

/** A fifth of all people may share an initial, so a search of several asks for them two by two. Call it last. */
export function addPairsOfInitials(terms: Set<string>): void {
  for (const kind of PAIRED_KINDS) {
    const initials = INITIALS.filter((letter) => terms.has(kind + letter));
    for (const [at, first] of initials.entries())
      for (const second of initials.slice(at + 1)) terms.add(pairTerm(kind, [first, second]));
  }
}

function readingQuery(kind: WordKind, parts: Reading): TermQuery {
  const isInitial = (spellings: string[]): boolean => INITIALS.includes(spellings.join());
  const initials = parts.filter(isInitial).flat();
  const isPaired = initials.length > 1 && PAIRED_KINDS.includes(kind);
  const pairs = initials.flatMap((_, at) =>
    isPaired && at % 2 === 0 ? pairTerm(kind, initials.slice(0, at + 2).slice(-2)) : [],
  );
  const words = parts.filter((spellings) => !(isPaired && isInitial(spellings)));
  return all(
    ...pairs,
    ...words.map((spellings) => any(...spellings.map((spelling) => kind + short(spelling)))),
  );
}

export const wordQuery = (kind: WordKind, readings: Reading[]): TermQuery =>
  any(...readings.map((parts) => readingQuery(kind, parts)));
