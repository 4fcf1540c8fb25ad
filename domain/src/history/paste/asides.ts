import { findSeasons } from './prose/season-finder';
import { detailNamed, remarkNamed, totalNamed } from './words/headings';

const isDated = (cells: string[]): boolean => cells.some((cell) => findSeasons(cell).length > 0);

/** A sum of other rows. */
export function isTotal(cells: string[]): boolean {
  const totals = cells.slice(0, 2).map(totalNamed);
  return totals.includes('sure') || (totals.includes('likely') && !isDated(cells));
}

/** A whole career's figure beside its label: "Points", "17,182 (20.7 ppg)". */
export const isLabelledFigure = (cells: string[]): boolean =>
  cells.length === 2 && /^[\d.,–-]+(?: |$)/.test(cells[1] ?? '') && !isDated(cells);

/** A caption, a footnote, an address, or a personal detail with its label. */
export function isRemark(cells: string[]): boolean {
  const [first = ''] = cells;
  const label = cells.length > 1 ? first : /^([^:]{2,30}):/.exec(first)?.[1];
  const detail = label && detailNamed(label);
  if (detail) return detail === 'detail' || !isDated(cells);
  return Boolean(remarkNamed(first)) || /^(?:\w\. )?\^|@\w+\.\w/.test(first);
}
