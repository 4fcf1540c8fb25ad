import { readOneSeason } from '../../season-reader';
import type { PasteOwner, Statement } from '../statement';
import { hasContent } from '../text';
import { presentNamed } from '../words/marks';
import { readCells } from './pieces';
import { readProse } from './read-prose';
import { findSeasons, isBareYear, seasonsFilling } from './season-finder';
import { gamesAndGoals } from './told-figures';

const isFigure = (cell: string): boolean => /^\(?[-\d.,?]+\)?$/.test(cell);

/** A table's row with no header to go by: each cell is known by what it holds. */
export function readLooseCells(cells: string[], owner: PasteOwner): Iterable<Statement> {
  const filled = cells.map(seasonsFilling);
  const surest = filled.findIndex((seasons, index) => seasons && !isBareYear(cells[index] ?? ''));
  const first = filled.findIndex(Boolean);
  const at = surest < 0 || surest === first + 1 ? first : surest;
  const seasons = filled[at];
  const next = cells[at + 1] ?? '';
  const mayEnd = Boolean(filled[at + 1]) || presentNamed(next) || /^[?¿]+$/.test(next);
  const hasEnd =
    mayEnd &&
    !/^\d\d[/-]\d\d$/.test(cells[at + 2] ?? '') &&
    readOneSeason(cells[at] ?? '', owner.today).fault !== 'notSingle';
  const others = cells.filter((_cell, index) => index !== at && !(hasEnd && index === at + 1));
  const texts = others.filter((cell) => hasContent(cell) && !isFigure(cell));
  const hasMoreSeasons = others.some((cell) =>
    findSeasons(cell).some((list) => !isBareYear(list.seasons.join())),
  );
  if (
    !seasons ||
    hasMoreSeasons ||
    texts.some((cell) => /\d \p{L}{2}/u.test(cell) && /partidos|goles|games|goals/i.test(cell))
  )
    return readProse(
      cells.filter((cell) => hasContent(cell) && (!isFigure(cell) || seasonsFilling(cell))).join(' | '),
      owner,
    );

  const statement = readCells(texts, owner);
  statement.seasons = seasons;
  if (hasEnd) statement.fields.endSeason = next;
  const [games = '', goals = ''] = others.slice(-2);
  if (isFigure(games) && /^\([-\d?]+\)$/.test(goals))
    statement.figures = gamesAndGoals(games, goals, owner.sport);
  return [statement];
}
