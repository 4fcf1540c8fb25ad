import type { TrophyResult } from '../../enums';
import { foldInPlace, without } from '../text';
import { RESULT_WORDS } from '../words/marks';
import { isPlace } from '../words/places';

const RESULT_AFFIXES = (['runner_up', 'third', 'champion'] as const).map((result) => ({
  result,
  pattern: new RegExp(
    `^(?:${RESULT_WORDS[result]}) (?!de campeones|de goleo|de bateo)(?:(?:del?|en|of|in|at) )?(?:(?:la|el|los|las|the) )?|(?<! de| of) (?:${RESULT_WORDS[result]})$`,
  ),
}));
const WIDE_AREA = /^(?:mundo|world|europa|europe|am[eé]rica)$/i;
const PROMOTION = new RegExp(`^(?:${RESULT_WORDS.promotion})\\b| promotion$`);

/** "Subcampeón de la Copa" is the Copa, with a result. A promotion keeps its words: "Ascenso a Tercera". */
export function splitResult(text: string): { name: string; result?: TrophyResult } {
  const folded = foldInPlace(text);
  if (PROMOTION.test(folded)) return { name: text, result: 'promotion' };
  for (const { result, pattern } of RESULT_AFFIXES) {
    const name = pattern.test(folded) && without(text, pattern);
    // "Campeón de España" names no competition, so it stays whole.
    if (name) return { name: isPlace(name) || WIDE_AREA.test(name) ? text : name, result };
  }
  return { name: text };
}

const WON_WITH = / (?:con|with) (?:(?:el|la|los|las|the) )?/;

/** "Copa Sierra con UD Páramo" */
export function splitClub(text: string): { name: string; club?: string } {
  const match = WON_WITH.exec(foldInPlace(text));
  return match
    ? { name: text.slice(0, match.index), club: text.slice(match.index + match[0].length) }
    : { name: text };
}
