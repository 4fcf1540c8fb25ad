import type { Metric } from '../catalog/sports';

const UNIT = /\s*(%|['′]|[a-z]+\.?)$/i;
const GROUPED = /^[1-9]\d{0,2}([.,\s])\d{3}(?:\1\d{3})*(?:(?!\1)[.,](\d+))?$/;
const PLAIN = /^(\d+|\d*[.,]\d+)$/;

/**
 * Reads a figure as Spain or Mexico types it, or gives NaN. The metric settles `2.000` and `2,000`, so a table from
 * the other country reads the same: they are two thousand, unless it has three decimals, as a batting average does.
 */
export function readFigure(typed: string, { decimals, unit }: Pick<Metric, 'decimals' | 'unit'>): number {
  const text = typed
    .trim()
    .replace(UNIT, (whole, mark: string) =>
      mark.replace(/['′]/, 'min').replace('.', '').toLowerCase() === unit ? '' : whole,
    );
  const grouped = decimals < 3 && GROUPED.exec(text);
  if (grouped) return Number(text.replace(/\D/g, '') + `e-${grouped[2]?.length ?? 0}`);
  return PLAIN.test(text.replace(/^[-+]/, '')) ? Number(text.replace(',', '.')) : NaN;
}
