import type { PlainDate } from '../../../common/replies';
import { TYPED_SEASON_MAX } from '../../limits';
import { monthIn, readSeasons } from '../../season-reader';
import { formOf, nextSeason, spanOf } from '../../seasons';
import { DOUBTS, type Doubt } from '../doubts';
import { isBareYear } from '../prose/season-finder';
import type { Meaning, Statement } from '../statement';

/** When one entry was, in the form that an entry's input takes. */
export interface Dating {
  season: string;
  endSeason?: string | null;
  current?: boolean;
  doubt?: Doubt;
  /** The start is known and the end is not, so the draft has the start alone. */
  unknownEnd?: boolean;
}

const DAY = /\b\d\d?[/.-](\d\d?)[/.-](\d{4})\b|\b(\d{4})-(\d\d)-\d\d\b/g;
const UNKNOWN_END = /\d ?[-–—] ?(?:[?¿]+|\.{3}|…)$/;

const withoutDays = (text: string): string =>
  text.replace(DAY, (date, _month, year?: string, isoYear?: string) => `${monthIn(date)}/${year ?? isoYear}`);

function spellDating(typed: string, end: string | null | undefined, today: PlainDate): Dating {
  if (UNKNOWN_END.test(typed)) return { season: typed.replace(/ ?[-–—] ?\D+$/, ''), unknownEnd: true };
  if (end && /[?¿]/.test(end)) return { season: typed, unknownEnd: true };
  // Dates are read together, since one alone may be what a spreadsheet made of a season.
  const whole = end ? `${typed} - ${end}` : typed;
  if (!/\p{L}|\d[/.-]\d+[/.-]\d|^\d\d?[/.]\d{4}/u.test(whole)) return { season: typed, endSeason: end };
  if (end && !readSeasons(typed, today).fault && !readSeasons(end, today).fault)
    return { season: typed, endSeason: end };
  const inMonths = withoutDays(whole);
  const reading = readSeasons(inMonths, today);
  if (reading.fault) return { season: typed, endSeason: end };
  return { ...reading, doubt: inMonths === whole ? undefined : DOUBTS.dates };
}

/** "2000–2003" among a trophy's seasons is each of those years. */
function editionsIn(typed: string, today: PlainDate, splitsPairs: boolean): string[] {
  const pair = splitsPairs && /^(\d{4})[-–](\d{4})$/.exec(typed);
  const reading = pair ? { season: pair[1] ?? '', endSeason: pair[2] ?? '' } : readSeasons(typed, today);
  if (!('season' in reading) || !reading.endSeason || formOf(reading.season) !== formOf(reading.endSeason))
    return [typed];
  const editions = [reading.season];
  const last = spanOf(reading.endSeason).to;
  for (let label = reading.season; spanOf(label).to < last && editions.length <= 30;)
    editions.push((label = nextSeason(label)));
  return editions;
}

/** A prize or a licence dated by its month belongs to that year. */
function yearOfMonth(typed: string): string {
  const years = typed.match(/\d{4}/g) ?? [];
  return years.length === 1 && /\p{L}{3}\.?,? (?:del? |\d\d?, )?\d{4}$/u.test(typed) && monthIn(typed)
    ? (years[0] ?? typed)
    : typed;
}

function trophyDatings(seasons: string[], count: number | undefined, today: PlainDate): Dating[] {
  if (!count || count === seasons.length || seasons.length === 0)
    return seasons.map((typed) => ({ season: yearOfMonth(typed) }));
  // The count settles whether "2002–2003" and "2018/2020" are one season, or several.
  const years = seasons.flatMap((typed) => typed.split(/(?<=\d{4})\/(?=\d{4})/));
  for (const [listed, splitsPairs] of [
    [seasons, false],
    [years, false],
    [years, true],
  ] as const) {
    const editions = listed.flatMap((typed) => editionsIn(typed, today, splitsPairs));
    if (editions.length === count) return editions.map((season) => ({ season }));
  }
  return seasons.map((season) => ({ season: yearOfMonth(season), doubt: DOUBTS.count }));
}

/** Studies that took years are dated by the year in which they ended. */
function qualificationDating(typed: string, end: string | null | undefined, today: PlainDate): Dating {
  const whole = end ? `${typed} - ${end}` : typed;
  const reading = readSeasons(whole, today);
  if (!reading.fault && reading.current) return { season: whole };
  const lastYear = /(?:\d{4}|\p{L}{3}\.?)\D+(\d{4})$/u.exec(whole)?.[1];
  return { season: reading.fault ? typed : (lastYear ?? reading.endSeason ?? reading.season) };
}

/** One dating for each entry that a statement makes. */
export function datingsOf(statement: Statement, { kind, doubt }: Meaning, today: PlainDate): Dating[] {
  const { fields, count } = statement;
  const seasons = statement.seasons.map((typed) => typed.slice(0, TYPED_SEASON_MAX + 1));
  const end = fields.endSeason?.slice(0, TYPED_SEASON_MAX + 1);
  if (seasons.length === 0) return [{ season: '' }];
  if (fields.name !== undefined || (kind === 'trophy' && end))
    return seasons.map((season) => ({ season, endSeason: end }));
  if (kind === 'trophy') return trophyDatings(seasons, count, today);
  if (kind === 'qualification') return seasons.map((typed) => qualificationDating(typed, end, today));
  if (doubt === DOUBTS.listOrRange && seasons.every(isBareYear)) return [{ season: seasons.join('-') }];
  return seasons.map((typed) => spellDating(typed, end, today));
}
