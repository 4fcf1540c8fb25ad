import { DOUBTS, type Doubt } from './doubts';
import { lasts } from './meaning/kind';
import { doubtAboutName } from './meaning/name-doubts';
import { splitClub, splitResult } from './meaning/trophy-name';
import { soundsWon } from './prose/pieces';
import { soleStatement, statementsOf, type Line, type Statement } from './statement';
import { plain, termKey, wordCount } from './text';
import type { ClubNames } from './words/club-names';
import { clueOf, isPrizeClue, isTeamClue } from './words/clues';
import { isNationalSide, nationNamed } from './words/places';

const nameOf = ({ names, words }: Statement): string => names[0] ?? words.category ?? '';

/** The statement of a line that is only a name. */
function bareName(line: Line | undefined): Statement | undefined {
  const statement = soleStatement(line);
  return statement?.seasons.length === 0 && nameOf(statement) && !statement.fields.name
    ? statement
    : undefined;
}

const isAward = (heading: Statement): boolean => clueOf(nameOf(heading)) === 'individual';

/** "2x Copa del Valle", "Campeón de Liga": the heading itself says that it was won. */
const saysWon = (heading: Statement): boolean =>
  Boolean(heading.count ?? heading.words.result ?? splitResult(nameOf(heading)).result);

const isPrize = (statement: Statement): boolean =>
  !isTeamClue(clueOf(nameOf(statement))) && (soundsWon(statement) || saysWon(statement));

const MEDAL = /\bmedal|(?:^|\t)\W*(?:gold|silver|bronze|oro|plata|bronce)\b/i;

/** A medal is often a picture, which leaves an empty cell: "2008 Beijing" may be gold, silver or bronze. */
const lostItsMedal = (line: Line): boolean =>
  line.section.kind === 'trophy' && line.table === undefined && /^ *\t/.test(line.text);

const isMedalRow = ({ text, table, section }: Line): boolean =>
  section.kind === 'trophy' &&
  table === undefined &&
  text.includes('\t') &&
  (MEDAL.test(text) || /^\d{4} \p{Lu}/u.test(text));

/** "Gold medal, 2008 Beijing", with no competition above it. */
const namesOnlyHost = ({ names, words }: Statement, line: Line): boolean =>
  isMedalRow(line) && !words.category && !names.some((name) => isPrizeClue(clueOf(name)));

/** Whether a dated statement leaves its trophy's name to the heading: "Winners: 2011", or "18/19 CD Ribera". */
function needsHeading(statement: Statement, line: Line, heading: Statement): boolean {
  const { seasons, names, words, fields, count } = statement;
  if (seasons.length === 0 || fields.kind === 'club' || fields.name) return false;
  if (names.length === 0) return !words.category || Boolean(heading.count && !words.result);
  if (count && !words.result) return false;
  if (line.section.kind !== 'trophy' && lasts(statement)) return false;
  // An award is followed by the competition that it was won in.
  if (heading.count && isAward(heading)) return !isAward(statement) && !words.result;
  if (isPrizeClue(clueOf(names[0])) || names.some((name) => splitResult(name).result)) return false;
  if (words.result || lostItsMedal(line)) return true;
  const isEdition = line.section.kind === 'trophy' && /^\W*\d/.test(line.text);
  return isPrize(heading) && (isEdition || saysWon(heading) || isTeamClue(clueOf(names[0])));
}

/** "Juegos Olímpicos", above "Medalla de oro en los Juegos Olímpicos de 2008". */
const isRepeatedBy = (next: Statement, heading: Statement): boolean =>
  next.seasons.length > 0 &&
  !saysWon(heading) &&
  saysWon(next) &&
  termKey(splitResult(nameOf(next)).name) === termKey(nameOf(heading));

/** The club of a line that says nothing else: "Con el CD Ribera". */
function clubAlone(line: Line | undefined): string | undefined {
  const statement = line?.section.kind === 'trophy' ? soleStatement(line) : undefined;
  return statement?.seasons.length === 0 && !nameOf(statement) ? statement.fields.wonWith : undefined;
}

/** Such lines stand above their trophies, unless the last of them has none below. */
function clubsLead(lines: Line[]): boolean {
  const last = lines.findLastIndex(clubAlone);
  return (
    last >= 0 && /^\W*[CW]|:\s*$/.test(lines[last]?.text ?? '') && statementsOf(lines[last + 1]).length > 0
  );
}

/** "Títulos con el CD Ribera" */
function clubOfTitle(line: Line): string | undefined {
  const { club } = splitClub(plain(line.text).replace(/:$/, ''));
  return club && /^\p{Lu}/u.test(club) && !/^club(?:es|s)?$/i.test(club) ? club : undefined;
}

/** In a list of honours, a club or a competition on a line of its own speaks for the lines below. */
class Honours {
  private club?: string;
  /** The club's line had more words, so it may name a country's leagues and not its side. */
  private clubHadMore = false;
  private heading?: Statement;
  /** How many more seasons the heading's count promises. */
  private promised = 0;
  /** Seasons stand above their trophies here, so a name heads nothing. */
  private seasonsLead = false;

  constructor(
    private readonly clubs: ClubNames<true>,
    private readonly clubsLead: boolean,
  ) {}

  read(line: Line, above: Line | undefined, below: Line | undefined): void {
    const club = this.clubsLead ? clubAlone(line) : undefined;
    if (club) line.says = 'title';
    if (line.says === 'title' || line.says === 'header')
      [this.club, this.heading, this.seasonsLead] = [club ?? clubOfTitle(line), undefined, false];
    if (typeof line.says === 'string') return;
    const bare = bareName(line);
    const [next] = statementsOf(below);
    const isFollowed = bare && next && below && needsHeading(next, below, bare);
    if (bare && isFollowed && this.isCompetition(bare, line, next)) {
      [this.heading, this.promised, line.says] = [bare, bare.count ?? this.promised, 'joined'];
    } else if (bare && next && !isFollowed && this.isClub(bare, line, above, next)) {
      [this.club, this.heading, line.says] = [nameOf(bare), undefined, 'title'];
      this.clubHadMore = bare.names.length > 1;
    } else if (bare?.count && next && termKey(nameOf(next)) === termKey(nameOf(bare))) {
      // "2x Cup winner", above a table whose caption says it again.
      [this.promised, line.says] = [bare.count, 'title'];
    } else if (bare && next && isRepeatedBy(next, bare)) {
      line.says = 'title';
    } else line.says = line.says.map((statement) => this.placed(statement, line, above));
  }

  private isCompetition(bare: Statement, line: Line, next: Statement): boolean {
    if (this.seasonsLead) return false;
    const mayBeAnything = line.section.kind === 'trophy' && !isTeamClue(clueOf(nameOf(bare)));
    return isPrize(bare) || Boolean(next.words.result) || mayBeAnything;
  }

  private isClub(bare: Statement, line: Line, above: Line | undefined, next: Statement): boolean {
    const name = nameOf(bare);
    const { kind, mixed, result } = line.section;
    if (kind !== 'trophy' || isPrize(bare)) return false;
    // "Olmo City No. 8 retired" has a club's word, and is an honour with no season.
    const isOnlyName = !doubtAboutName({ kind: 'club', name, notes: [] }, { inColumn: false });
    if (this.clubs.find(name).length > 0 || clueOf(name) === 'selection') return true;
    if (!isOnlyName) return false;
    if (clueOf(name) === 'club') return true;
    const standsAsOne = line.afterGap || above?.says === 'title' || this.club !== undefined;
    return (
      standsAsOne && !mixed && !result && wordCount(name) <= 5 && (next.seasons.length > 0 || isPrize(next))
    );
  }

  private isTeam(name: string): boolean {
    return clueOf(name) === 'club' || this.clubs.find(name).length > 0;
  }

  /** Whether a text that only its place made a team is none of the paste's, and does not sound like one. */
  private isStranger(team: string | undefined, { text }: Line): boolean {
    if (!team || this.isTeam(team)) return false;
    if (clueOf(team) === 'selection') return team === this.club && this.clubHadMore;
    return !splitClub(text).club && this.clubs.ruleOut(team);
  }

  private placed(statement: Statement, line: Line, above: Line | undefined): Statement {
    const inHonours = line.section.kind === 'trophy';
    if (this.heading && !needsHeading(statement, line, this.heading)) this.heading = undefined;
    const { heading } = this;
    if (!heading && inHonours && !nameOf(statement) && !bareName(above)) this.seasonsLead = true;
    const read = heading ? this.underHeading(statement, line, heading) : statement;
    if (lostItsMedal(line) && !read.fields.result) read.doubt ??= DOUBTS.result;
    if (!heading && namesOnlyHost(statement, line)) read.doubt ??= DOUBTS.whichName;
    // Above a list of medals, a name that is not known as a team is its discipline.
    const isDiscipline =
      this.club && isMedalRow(line) && !this.isTeam(this.club) && !isNationalSide(this.club);
    if (inHonours && this.club && !isDiscipline) read.fields.wonWith ??= this.club;
    if (this.isStranger(read.fields.wonWith, line)) read.doubt ??= DOUBTS.wonWith;
    this.promised = heading ? this.promised - statement.seasons.length : 0;
    return read;
  }

  private underHeading(statement: Statement, line: Line, heading: Statement): Statement {
    const [first = ''] = statement.names;
    // Beside a medal stands where it was won, and beside a title with whom.
    const isMedal = lostItsMedal(line) || MEDAL.test(line.text);
    const isHost = isMedal || nationNamed(first) || (/\d{4} \p{Lu}/u.test(line.text) && !this.isTeam(first));
    const isClub = first && !isHost && !isPrizeClue(clueOf(first));
    const wonWith = isClub ? first : undefined;
    return {
      ...statement,
      names: [nameOf(heading)],
      notes: [
        ...heading.names.slice(1),
        ...statement.notes,
        ...statement.names.filter((name) => name !== wonWith),
      ],
      fields: { result: heading.fields.result, wonWith, ...statement.fields, kind: 'trophy' },
      doubt: statement.doubt ?? this.doubtAbout(statement, line, heading),
    };
  }

  private doubtAbout({ names, words }: Statement, line: Line, heading: Statement): Doubt | undefined {
    if (names.length === 0 || words.result || this.promised > 0) return undefined;
    // Outside a list of honours, a club below a trophy's name may be a spell after all.
    if (line.section.kind !== 'trophy') return DOUBTS.kind;
    return saysWon(heading) || this.isTeam(names[0] ?? '') ? undefined : DOUBTS.result;
  }
}

export function readHonours(lines: Line[], clubs: ClubNames<true>): void {
  const honours = new Honours(clubs, clubsLead(lines));
  const said = lines.filter(({ says }) => says !== 'remark');
  said.forEach((line, index) => honours.read(line, said[index - 1], said[index + 1]));
}
