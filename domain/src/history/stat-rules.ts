import type { Sport } from '../catalog/enums';
import { catalogOf, findTerm, type Metric } from '../catalog/sports';
import type { Wording } from '../common/wording';
import type { FieldFaults } from '../input/check';
import { NOT_WHOLE, outOfRange } from '../input/fields';
import type { StatValue } from './inputs';
import type { StatEntry } from './replies';
import { spanOf } from './seasons';

const NOT_A_METRIC: Wording = {
  es: 'No es una estadística de este deporte.',
  en: 'This is not a stat of this sport.',
};
const REPEATED: Wording = { es: 'Esta estadística está repetida.', en: 'This stat is given twice.' };

export function statValueFault({ min, max, decimals }: Metric, value: number): Wording | undefined {
  if (!(value >= min && value <= max)) return outOfRange({ min, max });
  if (Number(value.toFixed(decimals)) === value) return undefined;
  if (decimals === 0) return NOT_WHOLE;
  return decimals === 1
    ? { es: 'Usa como máximo un decimal.', en: 'Use at most one decimal.' }
    : { es: `Usa como máximo ${decimals} decimales.`, en: `Use at most ${decimals} decimals.` };
}

/** By path in `SeasonStatsInput`. */
export function statFaults(sport: Sport, values: StatValue[]): FieldFaults {
  const faults: FieldFaults = {};
  values.forEach(({ metricCode, value }, index) => {
    const metric = findTerm(catalogOf(sport).metrics, metricCode);
    const valueFault = metric && statValueFault(metric, value);
    if (!metric) faults[`values.${index}.metricCode`] = NOT_A_METRIC;
    else if (values.findIndex((other) => other.metricCode === metricCode) < index)
      faults[`values.${index}.metricCode`] = REPEATED;
    else if (valueFault) faults[`values.${index}.value`] = valueFault;
  });
  return faults;
}

/** Newest season first, and each season's metrics in the catalog's order. */
export function inStatOrder(stats: StatEntry[]): StatEntry[] {
  return stats
    .map((stat) => ({
      stat,
      span: spanOf(stat.season),
      group: `${stat.sport} ${stat.season}`,
      place: catalogOf(stat.sport).metrics.findIndex(({ code }) => code === stat.metricCode),
    }))
    .sort(
      (a, b) =>
        b.span.to - a.span.to ||
        b.span.from - a.span.from ||
        (a.group === b.group ? a.place - b.place : a.group < b.group ? -1 : 1),
    )
    .map(({ stat }) => stat);
}
