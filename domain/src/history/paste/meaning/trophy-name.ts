import type { TrophyResult } from '../../enums';
import { foldInPlace, without } from '../text';
import { RESULT_WORDS, resultNamed } from '../words/marks';
import { isReach } from '../words/places';

const RESULT_AFFIXES = (['runner_up', 'third', 'champion'] as const).map((result) => ({
  result,
  pattern: new RegExp(
    `^(?!champions (?!of |in |at ))(?:${RESULT_WORDS[result]}) (?!de campeones|de goleo|de bateo)(?:(?:del?|en|of|in|at) )?(?:(?:la|el|los|las|the) )?|(?<! de| of) (?:${RESULT_WORDS[result]})$`,
  ),
}));
/** "Plata en el Europeo", "Bronce olímpico", but not "Oro de Jalisco" or "Gold Cup". */
const METAL =
  /^(oro|plata|bronce|gold|silver|bronze) (?:(en|in|at) (?:(?:el|la|los|las|the) )?(?=.)|olimpic|mundial|europe)/;
const PROMOTION = new RegExp(`^(?:${RESULT_WORDS.promotion})\\b| promotion$`);

/** "Subcampeón de la Copa" is the Copa, with a result. A promotion keeps its words: "Ascenso a Tercera". */
export function splitResult(text: string): { name: string; result?: TrophyResult } {
  const folded = foldInPlace(text);
  if (PROMOTION.test(folded)) return { name: text, result: 'promotion' };
  const [opening, metal, link] = METAL.exec(folded) ?? [];
  if (opening && metal) return { name: link ? text.slice(opening.length) : text, result: resultNamed(metal) };
  for (const { result, pattern } of RESULT_AFFIXES) {
    const name = pattern.test(folded) && without(text, pattern);
    // "Campeón de España" names no competition, so it stays whole.
    if (name) return { name: isReach(name) ? text : name, result };
  }
  return { name: text };
}

const PLURAL =
  /^((?:super|re|euro)?copa|(?:euro)?liga|campeonato|trofeo|torneo|premio|medalla|bota|guante|ascenso|mundial|bal[oó]n|bot[ií]n)e?s\b((?: (?!de\b|con\b|en\b)\p{Ll}+s\b)*)/iu;

/** "4 Ligas españolas" are four entries, each a "Liga española". */
export const inSingular = (name: string): string =>
  name.replace(PLURAL, (_plural, noun: string, adjectives: string) => {
    const singular = noun.replace(/(?<=[Bb]al)on$/, 'ón').replace(/(?<=[Bb]ot)in$/, 'ín');
    return singular + adjectives.replace(/(?<=[ao])s\b|(?<=l)es\b/gi, '');
  });

const WON_WITH = / (?:con|with) (?:(?:el|la|los|las|the) )?/;

/** "Copa Sierra con UD Páramo" */
export function splitClub(text: string): { name: string; club?: string } {
  const match = WON_WITH.exec(foldInPlace(text));
  return match
    ? { name: text.slice(0, match.index), club: text.slice(match.index + match[0].length) }
    : { name: text };
}
