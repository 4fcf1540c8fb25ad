import { fold, wordsOf } from '@cantera/domain/common/words';
import type { SearchFilters } from '@cantera/domain/search/filters';
import { SHORTEST_GUESSED, slipsOf, soundOf } from '@cantera/domain/search/spelling';
import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import type { Match } from '../common/database/term-index/term-index';
import { any } from '../common/database/term-index/term-query';
import type { Onlooker } from '../profiles/shield';
import { both, having, namedLike } from './matches';
import { Sight } from './sight';
import { soundTerm } from './terms';

const MOST_WORDS = 4;
const LONGEST_GUESSED = 14;
const NAMES_COMPARED = 10;

interface Guess {
  typed: string;
  sounds: string[];
}

const isGuessable = (word: string): boolean =>
  word.length >= SHORTEST_GUESSED && word.length <= LONGEST_GUESSED && /^[a-z]+$/.test(word);

/** Spellings are taken from people whom the same search, so spelt, would show to this viewer. */
@Injectable()
export class Suggestions {
  constructor(private readonly sight: Sight) {}

  /** Tries words that sound the same, and then one word at a time with a slip. `others` is the rest of the search. */
  async spellingFor(viewer: Onlooker, filters: SearchFilters, others: Match): Promise<string | undefined> {
    const words = wordsOf(filters.q ?? '');
    if (words.length > MOST_WORDS || !words.some(isGuessable)) return undefined;
    const alike = words.map((typed) => ({ typed, sounds: isGuessable(typed) ? [soundOf(typed)] : [] }));
    const find = (guesses: Guess[]): Promise<{ userId: string; displayName: string }[]> => {
      const each = guesses.map(({ typed, sounds }) =>
        having(any(namedLike(typed), ...sounds.map(soundTerm))),
      );
      const wanted = { columns: sql`p."userId", p."displayName"`, limit: NAMES_COMPARED };
      return this.sight.some(viewer, filters, both(others, ...each), wanted);
    };
    const attempt = async (guesses: Guess[]): Promise<string | undefined> =>
      commonest((await find(guesses)).flatMap(({ displayName }) => respell(guesses, displayName) ?? []));

    const sameSound = await attempt(alike);
    if (sameSound) return sameSound;
    for (const slipped of alike.filter(({ sounds }) => sounds.length > 0)) {
      // Slips are dear. They are of no use in a word that is someone's name, or if the rest finds no one.
      if (await this.namesAnyone(viewer, slipped.typed)) continue;
      if ((await find(alike.filter((guess) => guess !== slipped))).length === 0) continue;
      const sounds = slipped.sounds.flatMap(slipsOf);
      const spelling = await attempt(
        alike.map((guess) => (guess === slipped ? { ...guess, sounds } : guess)),
      );
      if (spelling) return spelling;
    }
    return undefined;
  }

  private async namesAnyone(viewer: Onlooker, word: string): Promise<boolean> {
    const inSight = await this.sight.of(viewer);
    const wanted = { columns: sql`p."userId"`, limit: 1 };
    return (await this.sight.some(viewer, {}, inSight(having(namedLike(word))), wanted)).length > 0;
  }
}

/** The search with each word that misses this name as the name has it. */
function respell(guesses: Guess[], name: string): string | undefined {
  const words = name.match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  const spelt = guesses.map(({ typed, sounds }) =>
    words.some((word) => fold(word).startsWith(typed))
      ? typed
      : words.find((word) => sounds.includes(soundOf(fold(word)))),
  );
  return spelt.includes(undefined) ? undefined : spelt.join(' ');
}

function commonest(spellings: string[]): string | undefined {
  const count = (spelling: string): number => spellings.filter((other) => other === spelling).length;
  return spellings.toSorted((a, b) => count(b) - count(a))[0];
}
