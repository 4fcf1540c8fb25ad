import { DOUBTS } from '../doubts';
import { soleStatement, type Line, type Statement } from '../statement';

/** The lines next to `at`, in one direction, that each hold only seasons or only a name. */
function halvesFrom(lines: Line[], at: number, step: 1 | -1, half: 'seasons' | 'names'): Statement[] {
  const halves: Statement[] = [];
  for (let index = at + step; ; index += step) {
    const statement = soleStatement(lines[index]);
    const other = half === 'seasons' ? statement?.names : statement?.seasons;
    if (!statement?.[half].length || other?.length) return step < 0 ? halves.reverse() : halves;
    halves.push(statement);
  }
}

/**
 * One row of a table may hold a list of seasons beside a list of clubs. It is copied as all the seasons and then all
 * the clubs, and the line where they meet has the last season with the first club.
 */
export function pairLists(lines: Line[]): void {
  lines.forEach((line, at) => {
    const meeting = soleStatement(line);
    if (!meeting?.seasons.length || meeting.names.length === 0 || !line.text.includes('\t')) return;
    const above = halvesFrom(lines, at, -1, 'seasons');
    if (above.length === 0) return;
    const below = halvesFrom(lines, at, 1, 'names');
    if (below.length !== above.length) {
      meeting.doubt = DOUBTS.tangled;
      return;
    }
    const seasons = [...above, meeting].map((statement) => statement.seasons);
    [meeting, ...below].forEach((statement, index) => (statement.seasons = seasons[index] ?? []));
    for (const joined of lines.slice(at - above.length, at)) joined.says = 'joined';
  });
}
