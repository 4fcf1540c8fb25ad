import type { PlainDate } from '../../common/replies';
import { meansPresent, readOneSeason } from '../season-reader';
import { findSeasons, isBareYear, seasonsFilling, type SeasonList } from './season-finder';
import { DOUBTS, type Statement } from './statement';
import { hasContent, isFigure } from './text';

const PIECE_BREAK = /[,;:|()[\]·•→]|(?:^| )[-–—/]+(?: |$)|\.{3,}/;

/** "CD Alcalá - Cadete (cedido)" is three pieces. A hyphen inside a word breaks nothing. */
const piecesOf = (text: string): string[] =>
  text
    .split(PIECE_BREAK)
    .map((piece) => piece.replace(/^[-–—./ ]+|[-–—/ ]+$/g, ''))
    .filter((piece) => !isFigure(piece));

const isOnlyYear = ({ seasons }: SeasonList): boolean => seasons.length === 1 && isBareYear(seasons[0] ?? '');

/** Leaves out years that belong to a name, as in "Juventud 2000 (2019-20)" and "2019-20 Ripollet 2000 FC". */
function withoutYearsOfNames(text: string, lists: SeasonList[]): SeasonList[] {
  const kept = lists.filter((list, index) => {
    if (!isOnlyYear(list)) return true;
    const before = text.slice(lists[index - 1]?.end ?? 0, list.start);
    const after = text.slice(list.end, lists[index + 1]?.start);
    const followsWord = /[\p{L}.] $/u.test(before);
    const leadsWord = /^ \p{L}/u.test(after);
    if (followsWord && leadsWord) return false;
    // Between two names, a year is the season of one of them.
    if (followsWord) return hasContent(after) || (index === lists.length - 1 && /[,;|]/.test(before));
    return !(leadsWord && !hasContent(before) && !/[,;|]/.test(after) && (index > 0 || lists.length === 2));
  });
  return kept.length > 0 ? kept : lists;
}

/** A line of a CV or a message: one name with its seasons, or several such pairs. */
export function readFreeLine(text: string): Statement[] {
  const lists = withoutYearsOfNames(text, findSeasons(text));
  const gaps = [...lists, undefined].map((list, index) =>
    text.slice(lists[index - 1]?.end ?? 0, list?.start),
  );
  const [first] = lists;
  if (first && lists.length > 1) return readPairs(lists, gaps);

  const seasons = first?.seasons ?? [];
  const pieces = gaps.flatMap(piecesOf);
  const mayBeRange =
    first &&
    /^\d{4}, \d{4}$/.test(text.slice(first.start, first.end)) &&
    /, $|^,/.test(`${gaps[0] || gaps[1]}`);
  return [
    mayBeRange
      ? { seasons: [seasons.join(', ')], fields: {}, pieces, doubt: DOUBTS.listOrRange }
      : { seasons, fields: {}, pieces },
  ];
}

/** Several clubs in a line are read only if a comma, a semicolon or an "y" clearly parts them. */
function readPairs(lists: SeasonList[], gaps: string[]): Statement[] {
  const namesLead = hasContent(gaps[0] ?? '');
  const parted = gaps.slice(1, -1).map((gap) => {
    const parts = (namesLead ? /^(.*?)(?:[,;|.]| y | and )(.*)$/ : /^(.*)(?:[,;|.]| y | and )(.*)$/).exec(
      gap,
    );
    return parts ? [parts[1] ?? '', parts[2] ?? ''] : undefined;
  });
  const statements = lists.map(({ seasons }, index): Statement => {
    const before = index === 0 ? gaps[0] : parted[index - 1]?.[1];
    const after = index === lists.length - 1 ? gaps.at(-1) : parted[index]?.[0];
    return { seasons, fields: {}, pieces: [before ?? '', after ?? ''].flatMap(piecesOf) };
  });
  if (parted.every(Boolean) && statements.every(({ pieces }) => pieces.length > 0)) return statements;
  const seasons = [lists.flatMap((list) => list.seasons).join(' ')];
  return [{ seasons, fields: {}, pieces: gaps.flatMap(piecesOf), doubt: DOUBTS.tangled }];
}

/** A cell of a name column. Only what is in brackets, or Wikipedia's arrow for a loan, is taken off it. */
export function readNameCell(cell: string): Pick<Statement, 'fields' | 'pieces'> {
  return {
    fields: cell.startsWith('→') ? { spellType: 'loan' } : {},
    pieces: cell
      .split(/[()→]/)
      .map((piece) => piece.trim())
      .filter((piece) => !isFigure(piece)),
  };
}

/** A table's row with no header to go by: each cell is known by what it holds. */
export function readLooseCells(cells: string[], today: PlainDate): Statement[] {
  const filled = cells.map(seasonsFilling);
  const isYear = (index: number): boolean => isBareYear(cells[index] ?? '');
  const surest = filled.findIndex((seasons, index) => seasons && !isYear(index));
  const first = filled.findIndex(Boolean);
  const at = surest < 0 || surest === first + 1 ? first : surest;
  const seasons = filled[at];
  if (!seasons) return readFreeLine(cells.filter(hasContent).join(' | '));

  const next = cells[at + 1] ?? '';
  const startsRange = !readOneSeason(cells[at] ?? '', today).fault;
  const hasEnd = startsRange && (Boolean(filled[at + 1]) || meansPresent(next) || /^[?¿]+$/.test(next));
  const others = cells.filter((_cell, index) => index !== at && !(hasEnd && index === at + 1));
  const names = others.map(readNameCell);
  const isTangled = others.some((cell) => findSeasons(cell).some((list) => !isOnlyYear(list)));
  return [
    {
      seasons,
      fields: { ...names.find(({ fields }) => fields.spellType)?.fields, ...(hasEnd && { endSeason: next }) },
      pieces: names.flatMap(({ pieces }) => pieces),
      doubt: isTangled ? DOUBTS.tangled : undefined,
    },
  ];
}
