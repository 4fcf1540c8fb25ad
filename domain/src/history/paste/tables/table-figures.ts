import type { Sport } from '../../../catalog/enums';
import { readFigure } from '../../figures';
import { addsUp } from '../../stat-rules';
import { DOUBTS, type Doubt } from '../doubts';
import type { Figure } from '../statement';
import { metricsNamed, type MetricColumn } from '../words/metric-words';
import type { FigureGroups, Table } from './header';

/** Which of a table's cells are figures, and of what. */
export class TableFigures {
  /** By column, or by place in a group. A metric that two columns claim is left to neither. */
  private readonly metrics: (MetricColumn | undefined)[];
  readonly exist: boolean;

  constructor(
    private readonly table: Table,
    sport: Sport,
  ) {
    const { groups, labels, columns } = table;
    const isFree = (index: number): boolean => (columns[index] ?? 'figure') === 'figure';
    const named = metricsNamed(
      groups?.labels ?? labels.map((label, index) => (isFree(index) ? label : '')),
      sport,
    );
    this.metrics = named.map((column) =>
      named.filter((other) => other?.metric === column?.metric).length === 1 ? column : undefined,
    );
    this.exist = Boolean(groups) || columns.includes('figure') || this.metrics.some(Boolean);
  }

  get lastColumn(): number {
    return this.metrics.findLastIndex(Boolean);
  }

  /** Of a whole row or, where figures come in groups, of its cells after the names. */
  in(cells: string[]): { figures: Figure[]; doubt?: Doubt } {
    const { groups } = this.table;
    if (!this.exist) return { figures: [] };
    if (!groups) return { figures: this.under(cells) };
    const { starts, afterTotal } = groups;
    const end = this.endOfGroups(cells, groups);
    const group = (index: number): Figure[] =>
      this.under(cells.slice(Math.max(0, end - (starts[index] ?? 0)), end - (starts[index + 1] ?? 0)));
    // Groups with nothing to show are often merged, so the total is counted from the right.
    const last = group(starts.length - 1);
    const isWhole = end >= (starts[0] ?? 0);
    if (afterTotal !== undefined && (last.length > 0 || !isWhole))
      return { figures: last, doubt: this.holdsFirstGroup(last, cells) ? undefined : DOUBTS.figures };
    if (!isWhole) return { figures: this.under(cells), doubt: DOUBTS.figures };

    const all = starts.map((_start, index) => group(index));
    // Where the total's own cells are empty, it may have slipped into those of another group.
    const lacksTotal = afterTotal !== undefined;
    const counted = lacksTotal ? all.filter((figures) => figures.length > 0) : all;
    const [others, final = []] = [summed(counted.slice(0, -1).flat()), counted.at(-1)];
    const isTotal =
      starts.length > 2 && final.length > 0 && final.every(({ text }, index) => text === others[index]?.text);
    return {
      figures: isTotal ? final : summed([...others, ...final]),
      doubt: isTotal && lacksTotal ? DOUBTS.figures : undefined,
    };
  }

  /** The cells after the total, such as a source's, may span from above. */
  private endOfGroups(cells: string[], { labels, afterTotal = 0 }: FigureGroups): number {
    const usual = cells.length - afterTotal;
    const endsTotal = (end: number): boolean =>
      this.holdsFirstGroup(this.under(cells.slice(Math.max(0, end - labels.length), end)), cells);
    return afterTotal === 0 || endsTotal(usual) || !endsTotal(cells.length) ? usual : cells.length;
  }

  /** A total that counts less than the league alone was taken from the wrong cells. */
  private holdsFirstGroup(total: Figure[], cells: string[]): boolean {
    const first = cells.find((cell) => !/\p{L}/u.test(cell)) ?? '';
    const metric = this.metrics[0]?.metric;
    if (!metric || !addsUp(metric) || !/^\d+$/.test(first)) return true;
    return total[0]?.metric === metric && parseInt(total[0].text) >= Number(first);
  }

  private under(cells: string[]): Figure[] {
    return this.metrics.flatMap((column, index) => {
      const text = cells[index] ?? '';
      return column && /\d/.test(text) ? { text, ...column } : [];
    });
  }
}

function summed(figures: Figure[]): Figure[] {
  const sums = new Map<string, Figure>();
  for (const figure of figures.filter(({ metric }) => addsUp(metric))) {
    const before = Number(sums.get(figure.metric.code)?.text ?? 0);
    sums.set(figure.metric.code, {
      ...figure,
      text: String(before + readFigure(figure.text, figure.metric)),
    });
  }
  return [...sums.values()];
}
