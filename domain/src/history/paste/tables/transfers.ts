import type { PlainDate } from '../../../common/replies';
import { monthIn, readOneSeason } from '../../season-reader';
import { formOf, spanOf, splitLabel, startYearOf } from '../../seasons';
import { DOUBTS } from '../doubts';
import { findSeasons } from '../prose/season-finder';
import { soleStatement, statementOf, type Line, type Statement } from '../statement';
import { hasContent, lookUp } from '../text';
import { spellTypeNamed } from '../words/marks';
import { nationNamed } from '../words/places';
import { isSeasonCell } from './merged-cells';

const wordNamed = lookUp({
  nowhere:
    'retired|retirad[oa]|retirada|fin de carrera|without (?:a )?club|sin (?:equipo|club)|free agent|agente libre|career break|pausa|descanso|unknown|desconocido',
  returns:
    'end of (?:the )?loan.*|fin de (?:la )?cesion.*|fin del? prestamo.*|(?:back|return) from loan|loan return|vuelta de cesion',
  terms:
    'free(?: transfer)?|(?:traspaso |transferencia )?libre|gratis|sin coste|draft|transfer|traspaso|undisclosed|\\d[\\d ]*(?:k|m|th|mill?|mill?ones)?(?: eur| euros)?',
});

const isDate = (cell: string): boolean =>
  /^\d+[/.-]\d+[/.-]\d+$|^\p{L}+\.? \d\d?, \d{4}$|^\d\d? \p{L}.* \d{4}$/u.test(cell);

/** A crest is copied as its club's name and a flag as its country's, so one club may fill three cells. */
function clubsIn(cells: string[]): string[] {
  const clubs: string[] = [];
  for (let at = 0; at < cells.length; at++) {
    const [cell = '', next = ''] = [cells[at], cells[at + 1]];
    if (nationNamed(cell) && cells.length > 2) continue;
    clubs.push(cell);
    const isTriple =
      cells.length - at > 2 && nationNamed(next) && (cells.length > 4 || cells[at + 2] === cell);
    at += isTriple ? 2 : next === cell ? 1 : 0;
  }
  return clubs;
}

/** The club that was joined, and when. Cells are known by what they hold, since the columns rarely line up. */
export function readTransfer(cells: string[]): Statement | undefined {
  const date = cells.find(isDate) ?? '';
  const season = cells.find((cell) => !isDate(cell) && isSeasonCell(cell));
  const rest = cells.filter((cell) => hasContent(cell) && cell !== date && cell !== season);
  const isLoan = (cell: string): boolean => spellTypeNamed(cell) === 'loan';
  const clubs = clubsIn(
    rest.filter(
      (cell) => !isLoan(cell) && !/[€$£]/.test(cell) && (wordNamed(cell) ?? 'nowhere') === 'nowhere',
    ),
  );
  const joined = clubs.at(-1);
  if (!joined || !(season ?? findSeasons(date)[0])) return undefined;
  const returns = rest.some((cell) => wordNamed(cell) === 'returns');
  return statementOf({
    seasons: [season ?? seasonStartedOn(date)],
    fields: { kind: 'club', name: joined, spellType: rest.some(isLoan) ? 'loan' : 'team' },
    transfer: { date, move: returns ? 'returns' : wordNamed(joined) ? 'leaves' : 'joins' },
    doubt: clubs.length > 2 ? DOUBTS.whichName : undefined,
  });
}

const yearIn = (date: string): number => Number(/\d{4}/.exec(date)?.[0]);

/** A move in June is for the season that follows. */
const seasonStartedOn = (date: string): string =>
  splitLabel(yearIn(date) - ((monthIn(date) ?? 7) < 6 ? 1 : 0));

interface Move {
  line: Line;
  statement: Statement;
  season: string;
}

/** A move in summer ends the spell with the season before, and one in winter with the same season. */
function lastSeasonBefore({ statement, season }: Move): string {
  const year = startYearOf(season);
  const date = statement.transfer?.date ?? '';
  const isMidSeason = yearIn(date) > year || (yearIn(date) === year && (monthIn(date) ?? 7) > 9);
  if (formOf(season) !== 'split') return (monthIn(date) ?? 1) > 2 ? season : String(year - 1);
  return isMidSeason ? season : splitLabel(year - 1);
}

function closeSpells(moves: Move[]): void {
  const open: Partial<Record<'team' | 'loan', Move>> = {};
  const close = (type: 'team' | 'loan', by: Move): void => {
    const [spell, last] = [open[type], lastSeasonBefore(by)];
    if (spell && spanOf(last).to > spanOf(spell.season).to) spell.statement.fields.endSeason = last;
    open[type] = undefined;
  };
  for (const move of moves) {
    const { transfer, fields } = move.statement;
    const type = fields.spellType === 'loan' ? 'loan' : 'team';
    close('loan', move);
    if (transfer?.move !== 'returns' && type === 'team') close('team', move);
    if (transfer?.move === 'joins') open[type] = move;
    else move.line.says = 'joined';
  }
  for (const { statement } of Object.values(open).filter(Boolean)) {
    statement.fields.current = true;
    statement.doubt ??= DOUBTS.stillThere;
  }
}

/** Ends each spell of a table of transfers where the next begins. A return from a loan or a retirement only ends one. */
export function closeTransfers(lines: Line[], today: PlainDate): void {
  const tables = new Map<number | undefined, Move[]>();
  for (const line of lines) {
    const statement = soleStatement(line);
    const reading = statement?.transfer && readOneSeason(statement.seasons[0] ?? '', today);
    if (!reading || reading.fault) continue;
    if (!tables.has(line.table)) tables.set(line.table, []);
    tables.get(line.table)?.push({ line, statement, season: reading.season });
  }
  for (const moves of tables.values()) {
    const [top, bottom] = [moves[0], moves.at(-1)].map((move) => spanOf(move?.season ?? '').from);
    closeSpells((top ?? 0) < (bottom ?? 0) ? moves : moves.toReversed());
  }
}
