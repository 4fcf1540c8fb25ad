import { DOUBTS } from './doubts';
import { splitResult } from './meaning/trophy-name';
import { soundsWon } from './prose/pieces';
import { soleStatement, statementsOf, type Line, type Statement } from './statement';
import { termKey, wordCount } from './text';
import type { ClubNames } from './words/club-names';
import { clueOf, isPrizeClue, isTeamClue } from './words/clues';

/** The statement of a line that is only a name. */
function bareName(line: Line | undefined): Statement | undefined {
  const statement = soleStatement(line);
  const isNamed = statement && (statement.names.length > 0 || statement.words.category);
  return isNamed && statement.seasons.length === 0 && !statement.fields.name ? statement : undefined;
}

const nameOf = ({ names, words }: Statement): string => names[0] ?? words.category ?? '';

const isPrize = (statement: Statement): boolean =>
  !isTeamClue(clueOf(nameOf(statement))) &&
  (soundsWon(statement) || Boolean(splitResult(nameOf(statement)).result));

/** Whether a dated statement leaves its trophy's name to the heading: "Winners: 2011", or "18/19 CD Ribera". */
function needsHeading(statement: Statement, heading: Statement): boolean {
  const { seasons, names, words, fields } = statement;
  if (seasons.length === 0 || fields.kind === 'club' || fields.name) return false;
  if (names.length === 0) return !words.category || Boolean(heading.count && !words.result);
  if (statement.count && !words.result) return false;
  // An award is followed by the competition that it was won in.
  if (heading.count && clueOf(nameOf(heading)) === 'individual')
    return clueOf(names[0]) !== 'individual' && !words.result;
  if (names.some((name) => isPrizeClue(clueOf(name)) || splitResult(name).result)) return false;
  return (
    Boolean(words.result) ||
    (isPrize(heading) &&
      (isTeamClue(clueOf(names[0])) || Boolean(heading.count ?? splitResult(nameOf(heading)).result)))
  );
}

function underHeading(statement: Statement, heading: Statement): Statement {
  const [first] = statement.names;
  const club = isPrizeClue(clueOf(first)) ? undefined : first;
  const others = statement.names.filter((name) => name !== club);
  return {
    ...statement,
    names: [nameOf(heading)],
    notes: [...heading.names.slice(1), ...statement.notes, ...others],
    fields: { result: heading.fields.result, wonWith: club, ...statement.fields, kind: 'trophy' },
  };
}

/** In a list of honours, a club or a competition on a line of its own speaks for the lines below. */
export function readHonours(lines: Line[], clubs: ClubNames<true>): void {
  let club: string | undefined;
  let heading: Statement | undefined;
  let [rowsLeft, seasonsLead] = [0, false];

  function namesClub(line: Line, statement: Statement, index: number): boolean {
    const name = nameOf(statement);
    const next = statementsOf(lines[index + 1])[0];
    if (line.section.kind !== 'trophy' || isPrize(statement) || !next || needsHeading(next, statement))
      return false;
    const isHeadingsPlace = line.afterGap || lines[index - 1]?.says === 'title' || club !== undefined;
    const looksLikeOne =
      isHeadingsPlace && !line.section.mixed && !line.section.result && wordCount(name) <= 5;
    return (
      clubs.find(name).length > 0 ||
      isTeamClue(clueOf(name)) ||
      (looksLikeOne && (next.seasons.length > 0 || isPrize(next)))
    );
  }

  function namesCompetition(line: Line, statement: Statement, next: Statement | undefined): boolean {
    if (!next || !needsHeading(next, statement) || seasonsLead) return false;
    return (
      isPrize(statement) ||
      Boolean(next.words.result) ||
      (line.section.kind === 'trophy' && !isTeamClue(clueOf(nameOf(statement))))
    );
  }

  lines.forEach((line, index) => {
    if (line.says === 'title' || line.says === 'header')
      [club, heading, seasonsLead] = [undefined, undefined, false];
    const bare = bareName(line);
    const next = statementsOf(lines[index + 1])[0];
    if (bare && namesClub(line, bare, index)) {
      [club, heading, line.says] = [nameOf(bare), undefined, 'title'];
    } else if (bare && namesCompetition(line, bare, next)) {
      [heading, rowsLeft, line.says] = [bare, bare.count ?? rowsLeft, 'joined'];
    } else if (bare?.count && next && termKey(nameOf(next)) === termKey(nameOf(bare))) {
      // "2x Cup winner", above a table whose caption says it again.
      [rowsLeft, line.says] = [bare.count, 'title'];
    } else if (typeof line.says !== 'string') {
      line.says = line.says.map((statement) => {
        if (heading && !needsHeading(statement, heading)) heading = undefined;
        if (
          !heading &&
          statement.names.length === 0 &&
          !statement.words.category &&
          !bareName(lines[index - 1])
        )
          seasonsLead ||= line.section.kind === 'trophy';
        const read = heading ? underHeading(statement, heading) : statement;
        // Outside a list of honours, a club below a trophy's name may be a spell after all.
        const mayBeSpell =
          heading && statement.names.length > 0 && !statement.words.result && line.section.kind !== 'trophy';
        if (mayBeSpell && rowsLeft <= 0) read.doubt ??= DOUBTS.kind;
        rowsLeft = heading ? rowsLeft - statement.seasons.length : 0;
        if (club && line.section.kind === 'trophy') read.fields.wonWith ??= club;
        return read;
      });
    }
  });
}
