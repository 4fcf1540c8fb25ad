import { findSpecialty } from '@cantera/domain/catalog/sports';
import { fold, nameWordsOf, wordsOf } from '@cantera/domain/common/words';
import { nameKey } from '@cantera/domain/history/career';
import type { Card } from '@cantera/domain/profiles/replies';
import { crc32 } from 'node:zlib';

const FIELD_MARKS = { name: 'n', specialty: 's', club: 'c' };
export type TextField = keyof typeof FIELD_MARKS;

/** Keeps a key within what PostgreSQL indexes and a cursor holds. */
const LONGEST_KEY = 40;
const MOST_LEADS = 3;
const SKETCH_BITS = 52;
const SKETCHED_LETTERS = { fewest: 2, most: 5 };

/** A word, or the start of one, as `search_words` has it. */
export const keyOf = (field: TextField, word: string): string =>
  FIELD_MARKS[field] + [...word].slice(0, LONGEST_KEY).join('');

export const accountWordsOf = ({ displayName, username }: Pick<Card, 'displayName' | 'username'>): string[] =>
  nameWordsOf(`${displayName} ${username}`);

/** A suggested specialty is found by its words in every language. */
export function specialtyWordsOf(specialty: string | null): string[] {
  if (specialty === null) return [];
  const term = findSpecialty(specialty);
  return nameWordsOf(term ? [term.es, term.esMX, term.en].join(' ') : specialty);
}

/** A Bloom filter of the starts of keys. If an account has the keys searched for, its sketch has all their bits. */
export function sketchOf(keys: string[]): number {
  const bits = new Set<number>();
  for (const key of keys) {
    const most = Math.min(SKETCHED_LETTERS.most, key.length - 1);
    for (let letters = SKETCHED_LETTERS.fewest; letters <= most; letters++) {
      bits.add(crc32(key.slice(0, letters + 1)) % SKETCH_BITS);
    }
  }
  return [...bits].reduce((sketch, bit) => sketch + 2 ** bit, 0);
}

export interface TextSearch {
  field: TextField;
  /** Lists of word starts, of which one must match in full: "C.D. Lugo" is c, d, lugo or else cd, lugo. */
  readings: string[][];
  /** Each starts a word in every reading, the longest first. A text with no words leads itself, and finds no one. */
  leads: string[];
}

export function readText(field: TextField, text: string): TextSearch {
  const split = wordsOf(text);
  const parts = fold(text).split(/\s+/);
  const joined = parts.map(nameKey).filter((part) => wordsOf(part).length > 0);
  const leads = parts.flatMap((part) => wordsOf(part)[0] ?? []).sort((a, b) => b.length - a.length);
  if (leads.length === 0) return { field, leads: [text], readings: [] };
  const readings = joined.every((part) => split.includes(part)) ? [split] : [split, joined];
  return { field, leads: leads.slice(0, MOST_LEADS), readings };
}

export const matchesText = ({ readings }: TextSearch, words: string[]): boolean =>
  readings.some((starts) => starts.every((start) => words.some((word) => word.startsWith(start))));
