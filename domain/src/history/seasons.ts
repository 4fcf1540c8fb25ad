import type { Country, Sport } from '../catalog/enums';
import type { PlainDate } from '../common/replies';
import type { SeasonRange } from './replies';

/** `2023/24`, `2024`, or `Apertura 2024` and `Clausura 2025`. */
export type SeasonForm = 'split' | 'year' | 'tournament';

/** Half-years, both ends included: January to June 2024 is 4048, and July to December is 4049. */
export interface Span {
  from: number;
  to: number;
}

export const splitLabel = (startYear: number): string => `${startYear}/${String(startYear + 1).slice(-2)}`;

const tournamentLabel = (half: number): string => `${half % 2 ? 'Apertura' : 'Clausura'} ${half >> 1}`;

export const halfOf = (date: PlainDate): number =>
  Number(date.slice(0, 4)) * 2 + (Number(date.slice(5, 7)) > 6 ? 1 : 0);

export function formOf(label: string): SeasonForm {
  if (label.includes('/')) return 'split';
  return label.includes(' ') ? 'tournament' : 'year';
}

export function spanOf(label: string): Span {
  const form = formOf(label);
  if (form === 'tournament') {
    const half = Number(label.slice(-4)) * 2 + (/^(Apertura|Invierno)/.test(label) ? 1 : 0);
    return { from: half, to: half };
  }
  const from = Number(label.slice(0, 4)) * 2 + (form === 'split' ? 1 : 0);
  return { from, to: from + 1 };
}

/** A current spell ends at infinity. */
export function spanOfRange({ season, endSeason, current }: SeasonRange): Span {
  const first = spanOf(season);
  return { from: first.from, to: current ? Infinity : endSeason ? spanOf(endSeason).to : first.to };
}

export const overlaps = (a: Span, b: Span): boolean => a.from <= b.to && b.from <= a.to;
export const contains = (outer: Span, inner: Span): boolean =>
  outer.from <= inner.from && inner.to <= outer.to;

export const hasBegun = ({ season }: Pick<SeasonRange, 'season'>, today: PlainDate): boolean =>
  spanOf(season).from <= halfOf(today);

/** Every label that can be stored and has not begun, for SQL, which cannot compare labels. */
export function seasonsAhead(today: PlainDate): string[] {
  const halves = [halfOf(today) + 1, halfOf(today) + 2];
  return halves.flatMap((half) => [
    labelAt(half % 2 ? 'split' : 'year', half),
    tournamentLabel(half),
    `${half % 2 ? 'Invierno' : 'Verano'} ${half >> 1}`,
  ]);
}

export const isCurrentOn = (today: PlainDate, range: SeasonRange): boolean =>
  range.current && hasBegun(range, today);

export const startYearOf = (label: string): number => spanOf(label).from >> 1;

function labelAt(form: SeasonForm, half: number): string {
  if (form === 'tournament') return tournamentLabel(half);
  return form === 'split' ? splitLabel((half - 1) >> 1) : String(half >> 1);
}

export const seasonOn = (date: PlainDate, form: SeasonForm): string => labelAt(form, halfOf(date));

export const nextSeason = (label: string): string => labelAt(formOf(label), spanOf(label).to + 1);

/** The next season can be announced; the one after it cannot. */
export const isTooFarAhead = (label: string, today: PlainDate): boolean =>
  spanOf(label).from > halfOf(today) + 2;

/** The forms that a sport uses in a country, the usual one first. */
export function seasonFormsOf(sport: Sport, country: Country): [SeasonForm, ...SeasonForm[]] {
  if (country === 'ES') return sport === 'baseball' ? ['year', 'split'] : ['split', 'year'];
  return sport === 'football' || sport === 'futsal' ? ['tournament', 'split', 'year'] : ['year', 'split'];
}

/** A picker's options, newest first, starting with the next season. */
export function seasonOptions(form: SeasonForm, today: PlainDate, years = 40): string[] {
  const step = form === 'tournament' ? 1 : 2;
  return Array.from({ length: (years * 2) / step }, (_, index) =>
    labelAt(form, halfOf(today) + step * (1 - index)),
  );
}

/** The last season of a spell, or the present one if it goes on. */
export function latestSeasonOf(range: SeasonRange, today: PlainDate): string {
  return isCurrentOn(today, range)
    ? seasonOn(today, formOf(range.season))
    : (range.endSeason ?? range.season);
}

/** Where "Add next club" starts: after the spell's end, or now if it has none. */
export function seasonAfter({ season, endSeason, current }: SeasonRange, today: PlainDate): string {
  if (current) return seasonOn(today, formOf(season));
  const last = endSeason ?? season;
  return isTooFarAhead(nextSeason(last), today) ? last : nextSeason(last);
}

/** `2018/19 – 2021/22`, or `2021 – ` and the given word for a current spell. */
export function rangeLabel({ season, endSeason, current }: SeasonRange, presentWord: string): string {
  const end = current ? presentWord : endSeason;
  return end ? `${season} – ${end}` : season;
}
