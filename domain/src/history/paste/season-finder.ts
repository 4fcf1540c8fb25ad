import { FILLER_WORDS, MONTH_WORDS, PRESENT_WORDS, TOURNAMENT_WORDS, UNTIL_WORDS } from '../season-reader';
import { FIGURE_WORDS, foldInPlace } from './text';

/** Seasons listed together in a line, such as "2010-2015, 2018". They are only found here, not yet read. */
export interface SeasonList {
  start: number;
  end: number;
  seasons: string[];
}

const YEAR = '(?:1[89]|2[01])\\d\\d';
const MORE = `(?:[/-]\\d{1,4}| ?[/-] ?(?:\\d{4}|\\d\\d(?! ?(?:${FIGURE_WORDS})\\b))|\\.\\d\\d(?:\\.\\d{2,4})?)(?!\\d)`;
const NUMBERS = `(?:${YEAR}(?!\\d)|(?<![-/\\d])\\d\\d?(?=[/-]\\d\\d|[/.-]\\d\\d?[/.-]\\d))(?:${MORE}){0,5}`;
const ONE = [
  // In "Copa de Verano 2019" the season is only the year.
  `(?<!(?:de|copa|liga|trofeo) (?=verano|invierno))(?:${TOURNAMENT_WORDS})(?: de |[ .-]{0,2})(?:\\d{4}|\\d\\d)(?:${MORE})?`,
  // "1º de Mayo 2010" is a club and a year, but "mayo 2010" is a date.
  `(?<!\\d[oº°]? de |primero de |del )(?:${MONTH_WORDS})\\.?(?: de | |-)(?:${YEAR}|(?<=-)\\d\\d)(?:${MORE}){0,5}`,
  `[ac]?${NUMBERS}(?: (?:${TOURNAMENT_WORDS})\\b(?! ?\\d))?`,
].join('|');
// "Jugadora del año 2019" keeps its last words.
const LEAD = `(?!del ano)(?<!del (?=ano))(?:(?:desde|since|from|a partir del?|del?|en|in) )?(?:(?:el|la|las|the) )?(?:(?:${FILLER_WORDS})[.:]? )?`;
const UNTIL = `(?: ?[-/→] ?| (?:${UNTIL_WORDS}) )`;
const END = [
  `${UNTIL}${LEAD}(?:${ONE})`,
  `${UNTIL}${PRESENT_WORDS}\\b\\.?`,
  ` (?:en adelante|actualidad)`,
  ` ?- ?(?:[?¿]+|\\.{3}|…)`,
  '\\?',
  ' ?-(?= ?(?:[),;]|$))',
  '-(?= )',
].join('|');
const SEASON = new RegExp(`(?<![\\p{L}\\p{N}])${LEAD}(?:${ONE})(?:${END})?(?![\\p{L}\\p{N}])`, 'gu');
const LIST_GLUE = /^ ?(?:[,;&]|,? ?(?:y|e|and)) ?$/;

export function findSeasons(text: string): SeasonList[] {
  const folded = foldInPlace(text);
  const lists: SeasonList[] = [];
  for (const { 0: found, index: start } of folded.matchAll(SEASON)) {
    const end = start + found.length;
    // Wikipedia's "2021– Club" is an open end. With a hyphen, it may be only a separator: ask.
    const isDoubtful = /\d-$/.test(text.slice(start, end)) && /^ \p{L}/u.test(text.slice(end));
    const season = text.slice(start, end).replace('→', '-') + (isDoubtful ? '?' : '');
    const last = lists.at(-1);
    if (last && LIST_GLUE.test(folded.slice(last.end, start))) {
      last.seasons.push(season);
      last.end = end;
    } else lists.push({ start, end, seasons: [season] });
  }
  return lists;
}

export const isBareYear = (text: string): boolean => /^\d{4}$/.test(text);

/** The seasons of a cell that holds nothing else. */
export function seasonsFilling(cell: string): string[] | undefined {
  const [list, ...others] = findSeasons(cell);
  if (!list || others.length > 0) return undefined;
  return /[\p{L}\p{N}]/u.test(cell.slice(0, list.start) + cell.slice(list.end)) ? undefined : list.seasons;
}
