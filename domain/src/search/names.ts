import { fold, nameWordsOf } from '../common/words';
import { NAME_MAX } from '../profiles/limits';

/** Model-compiled, and folded: Mª, M.ª and Ma. all read as `ma`. */
export const SHORT_FORMS = new Map(
  Object.entries({
    ma: 'maria',
    fco: 'francisco',
    fca: 'francisca',
    fdo: 'fernando',
    gpe: 'guadalupe',
    fdez: 'fernandez',
    gcia: 'garcia',
    glez: 'gonzalez',
    hdez: 'hernandez',
    hdz: 'hernandez',
    mtnez: 'martinez',
    mtz: 'martinez',
    rdz: 'rodriguez',
    rguez: 'rodriguez',
    sta: 'santa',
    sto: 'santo',
    atco: 'atletico',
  }),
);

const MOST_WORDS_REJOINED = 4;

/** Folding can make one character many. */
const folded = (text: string): string => fold(text).slice(0, NAME_MAX);
const split = (text: string): string[] => text.match(/[\p{L}\p{N}]+/gu) ?? [];
const inFull = (word: string): string => SHORT_FORMS.get(word) ?? word;

/** The words of a text, with each run of initials as one: "C. F. Pachuca" is cf, pachuca. */
const groupsOf = (text: string): string[] =>
  split(text)
    .join(' ')
    .replace(
      /(^| )(\p{L}(?: \p{L})+)(?= |$)/gu,
      (_, space: string, run: string) => space + run.replaceAll(' ', ''),
    )
    .split(' ')
    .filter(Boolean);

const runsOf = (words: string[], length: number): string[] =>
  words.slice(length - 1).map((_, start) => words.slice(start, start + length).join(''));

export interface NameWords {
  /** Found by any start. */
  words: string[];
  /** Neighbours run together, found only in full: `vankirk` finds Van Kirk, and `daniela` no Daniel Alonso. */
  runs: string[];
}

export function readName(name: string): NameWords {
  const text = folded(name);
  const groups = groupsOf(text);
  const words = [...nameWordsOf(text), ...groups];
  return {
    words: [...new Set([...words, ...words.map(inFull)])],
    runs: [...runsOf(groups, 2), ...runsOf(groups, 3)],
  };
}

export function readUsername(username: string): NameWords {
  const words = split(username);
  return { words, runs: [words.join('')] };
}

/** Equal for two spellings of one whole name. */
export const wholeName = (name: string): string => groupsOf(folded(name)).map(inFull).join('');

/** One way to cut a search into parts, each with its spellings. A name must match every part. */
export type Reading = string[][];

/** "Van Kirk" reads as van, kirk or as vankirk. A text with no words has no reading, and finds no one. */
export function readSearch(search: string): Reading[] {
  const text = folded(search);
  const groups = groupsOf(text);
  const cuts = [split(text), groups, text.split(/\s+/).map((part) => split(part).join(''))];
  if (groups.length <= MOST_WORDS_REJOINED) {
    runsOf(groups, 2).forEach((pair, at) => {
      // "Daniel A" is not Daniela.
      if (groups[at + 1]?.length !== 1) cuts.push([...groups.slice(0, at), pair, ...groups.slice(at + 2)]);
    });
    if (groups.length === 3) cuts.push(runsOf(groups, 3));
  }
  const distinct = new Set(cuts.map((parts) => [...new Set(parts)].filter(Boolean).join(' ')));
  return [...distinct]
    .filter(Boolean)
    .map((parts) =>
      parts.split(' ').map((part) => (inFull(part).startsWith(part) ? [part] : [part, inFull(part)])),
    );
}

export function matchesSearch({ words, runs }: NameWords, readings: Reading[]): boolean {
  const isFound = (part: string): boolean =>
    runs.includes(part) || words.some((word) => word.startsWith(part));
  return readings.some((parts) => parts.every((spellings) => spellings.some(isFound)));
}
