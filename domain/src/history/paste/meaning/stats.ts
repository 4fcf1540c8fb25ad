import { catalogOf, findTerm } from '../../../catalog/sports';
import { readFigure } from '../../figures';
import type { SeasonRange, StatValue } from '../../replies';
import { readStatLine, type StatSetting } from '../../stat-rules';
import { DOUBTS, type Doubt } from '../doubts';
import type { PastedStats } from '../replies';
import type { Figure } from '../statement';

/** Stands in for a spell whose seasons are yet to be mended, so that its figures are not lost meanwhile. */
export const ANY_SPELL: SeasonRange = { season: '1990', endSeason: null, current: true };

/** `.456` in a column of percentages is 45.6, and a keeper's `(-30)` is goals conceded. */
function valueOf({ metric, text }: Figure, setting: StatSetting): StatValue {
  const typed = text
    .replace(/^\(|[)*]+$/g, '')
    .replace(/^[–−]/, '-')
    .slice(0, 20);
  if (metric.unit === '%' && /^(?:0?[.,]\d{3}|1[.,]000)$/.test(typed))
    return { metricCode: metric.code, value: Math.round(Number(typed.replace(',', '.')) * 1000) / 10 };
  const value = readFigure(typed, metric);
  const conceded =
    value < 0 && metric.code === 'goals' && findTerm(catalogOf(setting.sport).metrics, 'goals_conceded');
  return conceded ? { metricCode: conceded.code, value: -value } : { metricCode: metric.code, value };
}

/** Where the metric is an average, "Puntos" is one if it has decimals, and a total if no average could be so high. */
function asAverages(figures: Figure[], values: StatValue[]): Doubt | undefined {
  const unclear = figures.flatMap((figure, index) =>
    figure.mayBeTotal ? { ...figure, read: values[index] } : [],
  );
  if (unclear.length === 0 || unclear.some(({ text }) => /[.,]\d\d?$/.test(text))) return undefined;
  const games = values.find(({ metricCode }) => metricCode === 'games_played')?.value;
  const areTotals = unclear.some(({ metric, read }) => (read?.value ?? 0) > metric.max);
  if (!areTotals || !games) return DOUBTS.figures;
  for (const { read } of unclear) if (read) read.value = Math.round((read.value / games) * 10) / 10;
  return undefined;
}

/** One line of stats out of a row's figures. Those that cannot be saved are left out, with a doubt. */
export function statsOf(
  figures: Figure[],
  season: string | null,
  setting: StatSetting,
): { line?: PastedStats; doubt?: Doubt } {
  const known = figures.filter(({ text }) => /\d/.test(text)).slice(0, 50);
  const values = known.map((figure) => valueOf(figure, setting));
  const unclear = asAverages(known, values);
  const { line, faults } = readStatLine({ season, values }, setting);
  const kept = line.values.filter(
    (_value, index) => !faults[`values.${index}.value`] && !faults[`values.${index}.metricCode`],
  );
  return {
    line: kept.length > 0 && !faults.season ? { season: line.season, values: kept } : undefined,
    doubt: kept.length < values.length || faults.season ? DOUBTS.figureLeftOut : unclear,
  };
}
