import { findSeasons } from './prose/season-finder';
import type { Line, Section } from './statement';
import { columnNamed } from './tables/header';
import { detailNamed, remarkNamed, totalNamed } from './words/headings';
import { namesFigure } from './words/metric-words';
import { nationNamed } from './words/places';

export const isDated = (cells: string[]): boolean => cells.some((cell) => findSeasons(cell).length > 0);

/** A sum of other rows. */
export function isTotal(cells: string[]): boolean {
  const totals = cells.slice(0, 2).map(totalNamed);
  return totals.includes('sure') || (totals.includes('likely') && !isDated(cells));
}

/** A whole career's figures beside their label: "Points", "17,182 (20.7 ppg)". */
export function isLabelledFigure(cells: string[], section: Section): boolean {
  const [label = '', figure = ''] = cells;
  // A tally of gold, silver and bronze.
  if (cells.length > 2)
    return (
      section.kind === 'trophy' && cells.slice(1).every((cell) => /^\d\d?$/.test(cell)) && !isDated([label])
    );
  if (!/^[\d.,–-]+(?: |$)/.test(figure)) return false;
  // Wins and losses look like a season: "57–58 (.496)".
  const isRecord = /^\d\d–\d\d(?: |$)/.test(figure) && /:\t|record|\(\.\d{3}\)/i.test(`${label}\t${figure}`);
  return isRecord || !isDated(cells);
}

/** The second line of a total's cell: "40–56 (NFL)". */
export const continuesTotal = ([text = '', ...others]: string[]): boolean =>
  others.length === 0 && /^\d{1,3}(?:[.,–]\d{1,3})* \(/.test(text) && !/\d{4}/.test(text);

/** An undated line that explains the asterisk of a line above. */
export const isFootnote = (text: string, above: Line[]): boolean =>
  /^\* ?\p{L}[^*]+$/u.test(text) &&
  above.slice(-20).some((line) => /^[^*]+\)\*$/.test(line.text)) &&
  !isDated([text]);

/** "Croatia, League, Cup", which parts a table by country, or a key's "GP, Games played". */
export function isTableAid(cells: string[]): boolean {
  const [first = '', second = ''] = cells;
  if (!second || cells.some((cell) => /\d\d|^\d$/.test(cell))) return false;
  const partsTable =
    columnNamed(second) === 'category' && (nationNamed(first) ?? / performance$/.test(first));
  return Boolean(partsTable) || (first.length <= 4 && namesFigure(first));
}

const PICTURE = /\.(?:svg|png|jpe?g|gif)$/i;

/** A caption, a picture's file name, a footnote, an address, or a personal detail with its label. */
export function isRemark(cells: string[]): boolean {
  const [first = ''] = cells;
  const label = cells.length > 1 ? first : /^([^:]{2,30}):/.exec(first)?.[1];
  const detail = label && detailNamed(label);
  if (detail) return detail === 'detail' || !isDated(cells);
  return (
    Boolean(remarkNamed(first)) ||
    /^(?:\w\. )?\^|@\w+\.\w/.test(first) ||
    (cells.length === 1 && PICTURE.test(first))
  );
}
