import { ENTRIES_MAX } from '../../limits';
import { FILLER_WORDS, MONTH_WORDS, PRESENT_WORDS, TOURNAMENT_WORDS, UNTIL_WORDS } from '../../season-reader';
import { foldInPlace, hasContent, matchesOf } from '../text';

/** Seasons listed together in a line, such as "2010-2015, 2018". They are only found here, not yet read. */
export interface SeasonList {
  start: number;
  end: number;
  seasons: string[];
  /** The dash after it may be an open end, as in "2021– Club", or only a separator. */
  mayBeOpen?: boolean;
}

const YEAR = '(?:1[89]|2[01])\\d\\d';
const MORE =
  '(?:[/-]\\d{1,4}| ?[/-] ?\\d{4}| ?/ ?\\d\\d| - \\d\\d(?![ .,/]*[\\p{L}\\d])|\\.\\d\\d(?:\\.\\d{2,4})?)(?!\\d)';
const NUMBERS = `(?:${YEAR}(?!\\d)|(?<![-/\\d])\\d\\d?(?=[/-]\\d\\d|[/.-]\\d\\d?[/.-]\\d))(?:${MORE}){0,15}`;
const MONTH = `(?:${MONTH_WORDS})\\b\\.?`;
const UNTIL = `(?: ?[-/→] ?| (?:${UNTIL_WORDS}) )`;
const ONE = [
  // In "Copa de Verano 2019" the season is only the year.
  `(?<!(?:de|copa|liga|trofeo) (?=verano|invierno))(?:${TOURNAMENT_WORDS})(?: de |[ .-]{0,2})(?:\\d{4}|\\d\\d)(?:${MORE})?`,
  `\\d\\d? (?:de ${MONTH} del?|${MONTH},?) ${YEAR}`,
  `${MONTH} \\d\\d?, ${YEAR}`,
  // "1º de Mayo 2010" is a club and a year, but "mayo 2010" is a date.
  `(?<!\\do? de |primero de )(?:${MONTH}${UNTIL})?${MONTH}(?: del? | |-|/)(?:${YEAR}(?![/-]\\d\\d(?![\\d/]))|(?<=-)\\d\\d)`,
  `\\d\\d?/${YEAR}(?![/-]\\d\\d(?![\\d/]))`,
  `\\d\\d?/\\d\\d?/${YEAR}`,
  `[ac]?${NUMBERS}(?: (?:${TOURNAMENT_WORDS})\\b(?! ?\\d))?`,
].join('|');
// "Jugadora del año 2019" and "Player of the Season: 2016–17" keep their last words.
const FILLER = `(?<!\\b(?:del|de la|of the|de|of) )(?:(?:el|la|las|the) )?(?<!\\b(?:de la|of the) )(?:${FILLER_WORDS})[.:]? `;
const LEAD = `(?:(?:desde(?: el| la)?|since|from|a partir del?|del?|en(?: el)?|in|durante|during) )?(?:${FILLER})?`;
const END = [
  `${UNTIL}(?:el )?(?:${FILLER})?(?:${ONE})`,
  `${UNTIL}${PRESENT_WORDS}\\b\\.?`,
  ` (?:en adelante|actualidad)`,
  ` ?- ?(?:[?¿]+|\\.{3}|…)`,
  '\\?',
  ' ?-(?= ?(?:[),;|]|$))',
  '-(?= ?[\\p{L}→])',
].join('|');
/** A start that is unknown is found with its end, so that the end is not taken for the whole spell. */
const UNKNOWN_START = '(?:(?:\\d{0,3}[?¿]+|0000) ?- ?|^-|(?:hasta|until|till) (?:el |la )?)?';
const BETWEEN = `(?:entre|between) ${YEAR} (?:y|and) ${YEAR}`;
const SEASON = new RegExp(
  `(?<![\\p{L}\\p{N}])(?:${BETWEEN}|${UNKNOWN_START}${LEAD}(?:${ONE})(?:${END})?)(?:(?<=-)|(?![\\p{L}\\p{N}]))`,
  'gu',
);
const LIST_GLUE = /^(?:, | ?(?:[,;&]|,? ?(?:y|e|and|&)) ?)$/;
/** In "Lloret de Mar 2019" the month is the end of a name. */
const MONTH_OF_NAME = /^del? \p{Lu}\p{L}+ (?=\d{4}(?:$|[^\p{L}]*$| ?[-–] ?(?:act|pres)))/u;

export function findSeasons(text: string): SeasonList[] {
  if (!/\d\d/.test(text)) return [];
  const folded = foldInPlace(text);
  const lists: SeasonList[] = [];
  let count = 0;
  for (const { 0: found, index } of matchesOf(SEASON, folded)) {
    const end = index + found.length;
    const inName =
      /^del? (?:mar|mayo|abril|julio) /.test(found) && MONTH_OF_NAME.exec(text.slice(index, end));
    const start = index + (inName && index > 0 ? inName[0].length : 0);
    let season = text.slice(start, end).replace('→', '-');
    const touchesName = /\d-$/.test(found) && /^ ?[\p{L}→]/u.test(text.slice(end, end + 2));
    // After a whole spell, a dash can only be a separator.
    if (touchesName && /\d{4}[-–—]\d+[-–—]$/.test(season)) season = season.slice(0, -1);
    const last = lists.at(-1);
    if (
      last &&
      start - last.end < 7 &&
      LIST_GLUE.test(folded.slice(last.end, start)) &&
      !/^(?:des|sin)/.test(found)
    ) {
      last.seasons.push(season);
      last.end = end;
    } else {
      const mayBeOpen = touchesName && /\d[-–—]$/.test(season) && !/^\d{4}–$/.test(season);
      lists.push({ start, end, seasons: [season], mayBeOpen });
    }
    // One more than a history holds is enough to refuse the paste.
    if (++count > ENTRIES_MAX) break;
  }
  return lists;
}

export const isBareYear = (text: string): boolean => /^\d{4}$/.test(text);

const USUAL_SEASON = /^(?:19|20)\d\d(?:[-–/](?:\d\d){1,2})?$/;

/** The seasons of a cell that holds nothing else. */
export function seasonsFilling(cell: string): string[] | undefined {
  if (USUAL_SEASON.test(cell)) return [cell];
  const [list, ...others] = findSeasons(cell);
  if (!list || others.length > 0) return undefined;
  return hasContent(cell.slice(0, list.start) + cell.slice(list.end)) ? undefined : list.seasons;
}
