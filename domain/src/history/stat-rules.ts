import type { AccountType, Sport } from '../catalog/enums';
import { catalogOf, findTerm, type Metric } from '../catalog/sports';
import type { PlainDate } from '../common/replies';
import type { Wording } from '../common/wording';
import type { FieldFaults } from '../input/check';
import { NOT_WHOLE, outOfRange, REQUIRED } from '../input/fields';
import { readFigure } from './figures';
import { TYPED_SEASON_MAX } from './limits';
import type { EntryFacts, SeasonRange, StatValue } from './replies';
import { SEASON_FAULTS } from './season-faults';
import { readOneSeason } from './season-reader';
import { halfOf, overlaps, spanOf, spanOfRange } from './seasons';
import type { StatLineInput, TypedFigure } from './stat-inputs';

const NOT_A_METRIC: Wording = {
  es: 'No es una estadística de este deporte.',
  en: 'This is not a stat of this sport.',
};
const NOT_A_FIGURE: Wording = {
  es: 'Escribe un número, como 2.000 o 12,5.',
  en: 'Enter a number, such as 2,000 or 12.5.',
};
const REPEATED: Wording = { es: 'Esta estadística está repetida.', en: 'This stat is given twice.' };
const OUTSIDE_SPELL: Wording = {
  es: 'Esa temporada queda fuera de la etapa. Elige otra temporada u otro club.',
  en: 'That season is outside the spell. Choose another season or another club.',
};

/** Averages, percentages and best marks do not add up over seasons. */
export const addsUp = ({ code, unit, decimals }: Metric): boolean =>
  ['', 'min', 'yd'].includes(unit) && (decimals === 0 || code === 'innings_pitched' || code === 'sacks');

/** `seasons` is how many the figure covers. */
export function statValueFault(metric: Metric, value: number, seasons = 1): Wording | undefined {
  const { min, decimals } = metric;
  const max = metric.max * (addsUp(metric) ? seasons : 1);
  if (Number.isNaN(value)) return NOT_A_FIGURE;
  if (value < min || value > max) return outOfRange({ min, max });
  if (Number(value.toFixed(decimals)) === value) return undefined;
  if (decimals === 0) return NOT_WHOLE;
  return decimals === 1
    ? { es: 'Usa como máximo un decimal.', en: 'Use at most one decimal.' }
    : { es: `Usa como máximo ${decimals} decimales.`, en: `Use at most ${decimals} decimals.` };
}

function numberIn(value: unknown, metric: Metric): number {
  if (typeof value === 'number') return value;
  return typeof value === 'string' && value.length <= TYPED_SEASON_MAX ? readFigure(value, metric) : NaN;
}

function readValues(typed: TypedFigure[], sport: Sport, seasons: number, faults: FieldFaults): StatValue[] {
  return typed.map(({ metricCode, value: given }, index) => {
    const metric = findTerm(catalogOf(sport).metrics, metricCode);
    const value = metric ? numberIn(given, metric) : NaN;
    const valueFault = metric && statValueFault(metric, value, seasons);
    if (!metric) faults[`values.${index}.metricCode`] = NOT_A_METRIC;
    else if (typed.findIndex((other) => other.metricCode === metricCode) < index)
      faults[`values.${index}.metricCode`] = REPEATED;
    else if (valueFault) faults[`values.${index}.value`] = valueFault;
    return { metricCode, value };
  });
}

function seasonsIn(spell: SeasonRange, today: PlainDate): number {
  const { from, to } = spanOfRange(spell);
  return Math.max(1, Math.ceil((Math.min(to, halfOf(today) + 2) - from + 1) / 2));
}

export interface StatSetting {
  sport: Sport;
  /** The spell that the line belongs to, as stored. */
  spell?: SeasonRange | null;
  today: PlainDate;
  /** A line that exists stays editable after its spell's seasons have moved. */
  isStored?: (season: string) => boolean;
}

export interface StatReading {
  line: { season: string | null; values: StatValue[] };
  /** By path in `StatLineInput`. Empty when the line is valid. */
  faults: FieldFaults;
}

/** Turns a checked input into what is stored: a label for the season, and numbers. */
export function readStatLine(input: StatLineInput, setting: StatSetting): StatReading {
  const { sport, spell, today, isStored } = setting;
  const faults: FieldFaults = {};
  const reading = input.season ? readOneSeason(input.season, today) : undefined;
  const season = reading && !reading.fault ? reading.season : null;
  if (reading?.fault) faults.season = SEASON_FAULTS[reading.fault];
  else if (!season && !spell) faults.season = REQUIRED;
  else if (season && spell && !overlaps(spanOf(season), spanOfRange(spell)) && !isStored?.(season))
    faults.season = OUTSIDE_SPELL;
  const seasons = spell && !reading ? seasonsIn(spell, today) : 1;
  return { line: { season, values: readValues(input.values, sport, seasons, faults) }, faults };
}

/** Whether to offer a player's metrics. A spell with no role is in the account's own. */
export function isSpellAsPlayer({ kind, role, sport }: EntryFacts, accountType: AccountType): boolean {
  if (kind !== 'club') return false;
  return role ? Boolean(findTerm(catalogOf(sport).positions, role)) : accountType === 'player';
}
