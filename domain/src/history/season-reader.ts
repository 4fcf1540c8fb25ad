import type { PlainDate } from '../common/replies';
import { fold } from '../common/words';
import { TYPED_SEASON_MAX } from './limits';
import type { SeasonRange } from './replies';
import type { SeasonFault } from './season-faults';
import { formOf, isTooFarAhead, spanOf, splitLabel, startYearOf } from './seasons';

export type SeasonReading = (SeasonRange & { fault?: undefined }) | { fault: SeasonFault };

const FIRST_YEAR = 1850;

// Regular-expression sources over folded text. The paste reader finds seasons in a line with the same ones.
export const TOURNAMENT_WORDS =
  'apertura|clausura|invierno|verano|guard[1i]anes|bicentenario|grita mexico(?: [ac])?|ap|cl';
export const PRESENT_WORDS =
  '(?:la |el |the )?(?:actualidad|actualmente|actual|act|presente|present|pres|hoy|ahora|fecha|date|now|today|current|ongoing|en curso|en adelante|vigente)';
export const FILLER_WORDS = 'temporadas?|temp|seasons?|torneo|anos?|curso|campana|ciclo';
export const UNTIL_WORDS = 'hasta|until|till|al|to|a';
export const MONTH_WORDS =
  'ene(?:ro)?|jan(?:uary)?|feb(?:rero|ruary)?|mar(?:zo|ch)?|abr(?:il)?|apr(?:il)?|mayo?|jun(?:io|e)?|jul(?:io|y)?|ago(?:sto)?|aug(?:ust)?|sep(?:t|tiembre|tember)?|oct(?:ubre|ober)?|nov(?:iembre|ember)?|dic(?:iembre)?|dec(?:ember)?';
export const DASHES = /[\u2010-\u2015\u2212]/g;

const FILLER = new RegExp(`\\b(?:(?:la|las|el|the) )?(?<!en )(?:${FILLER_WORDS})\\b[.:]?`, 'g');
const PRESENT = new RegExp(`^${PRESENT_WORDS}$`);
const OPEN_END = new RegExp(`^(.+?)(?:-|(?:-| (?:${UNTIL_WORDS}) | )${PRESENT_WORDS})$`);
const SEPARATOR = new RegExp(`-|/| (?:${UNTIL_WORDS})(?: el)? `, 'g');
const YEARS = '(\\d{4}|\\d\\d)(?:[/-](\\d{4}|\\d\\d))?';
const NAME_FIRST = new RegExp(`^(${TOURNAMENT_WORDS}|a|c)(?: de |[ .-]{0,2})${YEARS}$`);
const YEAR_FIRST = new RegExp(`^${YEARS}[ -](${TOURNAMENT_WORDS})$`);
/** How most seasons are typed, which needs no tidying. */
const LABEL = /^\d{4}(?:[/-]\d+)?$/;
const FULL_DATE = /^\d{1,4}([/.-])\d{1,2}\1\d{1,4}(?:$|[ t]\d\d?:)/;
const DATE_LIKE = new RegExp(
  `\\b(?:${MONTH_WORDS})\\b|^\\d{5}$|(?:^|[ -])\\d\\d?[/.-]\\d{4}|\\d[/.]\\d\\d?[/.]\\d`,
);

const MONTH = new RegExp(`\\b(?:${MONTH_WORDS})\\b`);
const MONTH_NUMBERS: Record<string, number> = {
  ene: 1,
  jan: 1,
  feb: 2,
  mar: 3,
  abr: 4,
  apr: 4,
  may: 5,
  jun: 6,
  jul: 7,
  ago: 8,
  aug: 8,
  sep: 9,
  oct: 10,
  nov: 11,
  dic: 12,
  dec: 12,
};
const DAY = '(?:\\d\\d? (?:de )?)?';
const MONTH_OF_YEAR = new RegExp(
  `(?<![\\d/.])(?:${DAY}(?:${MONTH_WORDS})\\.?(?: \\d\\d?)?,?(?: del? | |/)|(?:0?[1-9]|1[0-2])[/.])(\\d{4})(?![\\d/])`,
  'g',
);
const MONTHS_OF_ONE_YEAR = new RegExp(
  `\\b((?:${MONTH_WORDS})\\.?)(?=(?:-| (?:${UNTIL_WORDS}) )(?:${MONTH_WORDS})\\.?(?: del?)? (\\d{4}))`,
);

const NAMES: Record<string, string> = {
  apertura: 'Apertura',
  ap: 'Apertura',
  a: 'Apertura',
  clausura: 'Clausura',
  cl: 'Clausura',
  c: 'Clausura',
  invierno: 'Invierno',
  verano: 'Verano',
};

/** Tournaments that Liga MX gave a name of their own. */
const RENAMED: Record<string, string> = {
  'guardianes 2020': 'Apertura 2020',
  'guardianes 2021': 'Clausura 2021',
  'grita mexico 2021': 'Apertura 2021',
  'grita mexico 2022': 'Clausura 2022',
  'bicentenario 2010': 'Clausura 2010',
};

function tidy(typed: string): string {
  return fold(typed)
    .replace(/\[[^[\]]*\]|[()*†'’"\p{Cf}]/gu, '')
    .replace(DASHES, '-')
    .replace(/\s+/g, ' ')
    .replace(FILLER, ' ')
    .replace(/ +/g, ' ')
    .replace(/ ?([/-]) ?/g, '$1')
    .trim()
    .replace(/[.:,]$/, '');
}

/** Two digits from 50 up are last century's; lower ones are this century's, and may be too far ahead. */
const fullYear = (digits: string): number =>
  Number(digits) + (digits.length === 4 ? 0 : Number(digits) < 50 ? 2000 : 1900);

/** The year that `digits` names after `start`: 98 after 1991 is 1998, and 02 after 1998 is 2002. */
function yearAfter(start: number, digits: string): number {
  if (digits.length === 4) return Number(digits);
  const sameCentury = start - (start % 100) + Number(digits);
  return start - sameCentury > 50 ? sameCentury + 100 : sameCentury;
}

function tournament(word: string, first: string, second: string | undefined): string | undefined {
  const year = fullYear(first);
  const name = NAMES[word];
  if (!name) return second ? undefined : RENAMED[`${word.replace('1', 'i').replace(/ [ac]$/, '')} ${year}`];
  if (second && yearAfter(year, second) !== year + 1) return undefined;
  // In a split year, the spring tournament falls in the second.
  return `${name} ${second && (name === 'Clausura' || name === 'Verano') ? year + 1 : year}`;
}

function oneLabel(text: string): string | undefined {
  if (/^[1-9]\d{3}$/.test(text)) return text;
  const [, first, second] = /^([1-9]\d{3}|\d\d)[/-](\d{4}|\d\d)$/.exec(text) ?? [];
  if (first && second) {
    const year = fullYear(first);
    return (second.length <= first.length || year % 100 > 12) && yearAfter(year, second) === year + 1
      ? splitLabel(year)
      : undefined;
  }
  const named = NAME_FIRST.exec(text);
  if (named) return tournament(named[1] ?? '', named[2] ?? '', named[3]);
  const dated = YEAR_FIRST.exec(text);
  return dated ? tournament(dated[3] ?? '', dated[1] ?? '', dated[2]) : undefined;
}

/** The month of a date, by name or by number. The day comes first, unless that is impossible. */
export function monthIn(date: string): number | undefined {
  const named = MONTH.exec(fold(date));
  if (named) return MONTH_NUMBERS[named[0].slice(0, 3)];
  const [first = 0, second = 0, third] = date.split(/[/.-]/).map(Number);
  return (third === undefined || second > 12 ? first : second) || undefined;
}

/** Months with years become the seasons that hold them. One date alone may be a spreadsheet's doing, and stays. */
function withMonthsAsSeasons(text: string): string {
  const dated = text.replace(MONTHS_OF_ONE_YEAR, '$1 $2');
  return dated.replace(MONTH_OF_YEAR, (date, year: string) => {
    if (date === dated && /\d\D+\d/.test(date)) return date;
    return splitLabel(Number(year) - ((monthIn(date) ?? 0) < 7 ? 1 : 0));
  });
}

function twoLabels(text: string): [string, string] | undefined {
  for (const { 0: separator, index } of text.matchAll(SEPARATOR)) {
    const [left, right] = [text.slice(0, index), text.slice(index + separator.length)];
    // "15-18" and "97-2001" are spells, but "05-12" may be a day and a month.
    const isShortYear =
      separator === '-' && /^\d\d$/.test(left) && Number(left) > 12 && /^(?:\d\d){1,2}$/.test(right);
    const first = isShortYear ? String(fullYear(left)) : oneLabel(left);
    if (!first) continue;
    const shortEnd = formOf(first) === 'year' && /^\d\d$/.test(right);
    const last = shortEnd ? String(yearAfter(Number(first), right)) : oneLabel(right);
    if (last && (separator !== '/' || formOf(first) !== 'split')) return [first, last];
  }
  return undefined;
}

/** Checks stored labels as a range. An end equal to the start is no end. */
export function checkRange({ season, endSeason, current }: SeasonRange, today: PlainDate): SeasonReading {
  const labels = endSeason ? [season, endSeason] : [season];
  if (!labels.every((label) => startYearOf(label) >= FIRST_YEAR)) return { fault: 'tooOld' };
  if (endSeason && spanOf(endSeason).to < spanOf(season).from) return { fault: 'backwards' };
  if (labels.some((label) => isTooFarAhead(label, today))) return { fault: 'ahead' };
  return { season, endSeason: endSeason === season ? null : endSeason, current };
}

/** Reads a season or a whole spell as people type it. */
export function readSeasons(typed: string, today: PlainDate): SeasonReading {
  if (typed.length > TYPED_SEASON_MAX) return { fault: 'unreadable' };
  if (typed === '') return { fault: 'missing' };
  if (LABEL.test(typed)) {
    const season = oneLabel(typed);
    if (season) return checkRange({ season, endSeason: null, current: false }, today);
  }
  const whole = tidy(typed);
  if (whole === '') return { fault: 'missing' };
  if (FULL_DATE.test(whole)) return { fault: 'date' };
  if (/\d.*(?:[?¿]|-\.*…*\.$)/.test(whole))
    return { fault: /^[?¿]|^\d+\?$/.test(whole) ? 'unreadable' : 'unknownEnd' };

  const [, since, said = ''] =
    /^(?:(desde|since|from|a partir del?) |(?:del?|en|in|durante|during) )?(?:el |la )?(.*)$/.exec(whole) ??
    [];
  const text = withMonthsAsSeasons(said.replace(/^(?:entre|between) (.+) (?:y|and) /, '$1 a '));
  const openStart = OPEN_END.exec(text)?.[1];
  const range = oneLabel(text) ? undefined : twoLabels(text);
  if (range) {
    const [season, endSeason] = range;
    const isOneSeason = formOf(season) === 'year' && endSeason === String(Number(season) + 1);
    return checkRange(
      isOneSeason
        ? { season: splitLabel(Number(season)), endSeason: null, current: false }
        : { season, endSeason, current: false },
      today,
    );
  }
  const season = oneLabel(openStart ?? text);
  if (!season) return { fault: DATE_LIKE.test(whole) ? 'date' : 'unreadable' };
  return checkRange({ season, endSeason: null, current: Boolean(since ?? openStart) }, today);
}

/** Reads one season, such as that of a trophy or of some stats. */
export function readOneSeason(typed: string, today: PlainDate): SeasonReading {
  const reading = readSeasons(typed, today);
  return !reading.fault && (reading.endSeason || reading.current) ? { fault: 'notSingle' } : reading;
}

/** Whether a typed end says "still there". */
export const meansPresent = (typed: string): boolean => PRESENT.test(tidy(typed));
