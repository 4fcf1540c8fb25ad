import { DOUBTS } from '../doubts';
import { statementOf, type PasteOwner, type Statement } from '../statement';
import { foldInPlace, hasContent, matchesOf, without, wordCount } from '../text';
import { categoryNamed } from '../words/catalog-words';
import { clueOf, isPrizeClue, isTeamClue } from '../words/clues';
import {
  answerNamed,
  fillerNamed,
  jobNamed,
  LOAN_WORDS,
  presentNamed,
  resultNamed,
  roleNamed,
  spellTypeNamed,
} from '../words/marks';
import { isPlace } from '../words/places';
import { withoutNarration } from './narration';

const PIECES_MAX = 12;
/** After this many texts with no known meaning, the rest go to the note, but for a result. */
const NAMES_MAX = 3;
/** Longer than any name, so that no pattern runs on a whole paragraph. */
const PIECE_MAX = 200;

/** "Director deportivo" and "Athletic director" are jobs, although they have a club's word. */
function isJobAlone(piece: string): boolean {
  if (!jobNamed(piece)) return false;
  return !clueOf(
    piece.replace(/^athletic | deportiv[oa]$| de(?:l| la)? (?:club|academia|escuela)$|^college /i, ''),
  );
}

/** Takes a piece that is a mark and not a name: a category, a role, "cedido", "Subcampeón". */
export function takeMark(piece: string, statement: Statement, owner: PasteOwner): boolean {
  const { fields, words, notes } = statement;
  if (fillerNamed(piece)) return true;
  const categoryCode = categoryNamed(piece, owner);
  if (categoryCode) {
    if (fields.categoryCode) notes.push(piece);
    else [fields.categoryCode, words.category] = [categoryCode, piece];
    return true;
  }
  const role = roleNamed(piece, owner.sport);
  if (role || isJobAlone(piece)) {
    if (role && !fields.role) fields.role = role;
    else notes.push(piece.replace(/^(?:como|as) /i, ''));
    words.role ??= piece;
    return true;
  }
  const result = resultNamed(piece);
  const spellType = spellTypeNamed(piece);
  const answer = piece.length > 1 && answerNamed(piece);
  if (result === 'individual' && fields.result) notes.push(piece);
  else if (result) [fields.result, words.result] = [result, piece];
  else if (spellType) fields.spellType = spellType;
  else if (answer) fields.federated = answer === 'yes';
  else if (presentNamed(piece)) fields.current = true;
  else return false;
  return true;
}

const LINKS_TRIED = 4;
const JOB_LINKS = [
  / (?:en|at|for|with|con|para) (?:(?:el|la|los|las|the) )?/g,
  / (?:del?|of) (?:(?:la|los|las|the) )?/g,
  / /g,
];

/** "Fisioterapeuta en CF Olmo" and "Olmo como portera" are a job and a club. */
function splitJob(piece: string, owner: PasteOwner): [string, string] | undefined {
  if (!piece.includes(' ')) return undefined;
  const folded = foldInPlace(piece);
  const isJob = (text: string): boolean => Boolean(roleNamed(text, owner.sport) ?? jobNamed(text));
  const as = / (?:como|as(?: an?)?) /.exec(folded);
  if (as && isJob(piece.slice(as.index + as[0].length)))
    return [piece.slice(as.index + as[0].length), piece.slice(0, as.index)];
  const firstWords = piece.split(' ', 3);
  if (!firstWords.some((_word, index) => isJob(firstWords.slice(0, index + 1).join(' ')))) return undefined;
  if (/^(?:qualification|individual|trophy)$/.test(clueOf(piece) ?? '')) return undefined;
  for (const [rank, link] of JOB_LINKS.entries()) {
    let tries = 0;
    for (const { 0: words, index } of matchesOf(link, folded)) {
      if (++tries > LINKS_TRIED) break;
      const [job, place] = [piece.slice(0, index), piece.slice(index + words.length)];
      if (!isJob(job)) continue;
      const isWorkplace =
        rank === 0 ||
        (words === ' del ' && /^\p{Lu}/u.test(place)) ||
        Boolean(categoryNamed(place, owner)) ||
        (isTeamClue(clueOf(place)) &&
          wordCount(place) > 1 &&
          !/ del? /.test(folded.slice(index + words.length, -place.length / 2)));
      if (isWorkplace && (rank < 2 || roleNamed(job, owner.sport) || index === folded.indexOf(' ')))
        return [job, place];
    }
  }
  return undefined;
}

/** A full stop after a short word may be an abbreviation's, as in "Dep. Olmo", unless a mark follows it. */
function splitAtStop(piece: string, owner: PasteOwner): [string, string] | undefined {
  if (!piece.includes('. ')) return undefined;
  const [, name, mark] = /^(.*[^ .]{2}(?: [A-D]|[^ .]))\. ([^.]+)\.?$/.exec(piece) ?? [];
  return name && mark && (resultNamed(mark) ?? categoryNamed(mark, owner)) ? [name, mark] : undefined;
}

const LOAN_AFFIX = new RegExp(`^${LOAN_WORDS} (?!por |del? |from )| ${LOAN_WORDS}$`);
const WITH_CLUB = /^(?:con|with) (?:(?:el|la|los|las|the) )?/;

function takePiece(piece: string, statement: Statement, owner: PasteOwner, depth = 0): void {
  const { fields } = statement;
  const withClub = without(piece, WITH_CLUB);
  if (withClub) {
    fields.wonWith ??= withClub;
    return;
  }
  const { text, verb } = withoutNarration(piece);
  if (verb === 'won') fields.kind = 'trophy';
  if (verb === 'coached') fields.role ??= 'coach';
  if (verb === 'joined') statement.doubt ??= DOUBTS.onlyStart;
  if (!hasContent(text)) return;

  const lent = without(text, LOAN_AFFIX);
  if (lent) fields.spellType = 'loan';
  const parts = depth > 1 ? undefined : lent ? [lent] : (splitAtStop(text, owner) ?? splitJob(text, owner));
  if (parts) for (const part of parts) takePiece(part, statement, owner, depth + 1);
  else if (!takeMark(text, statement, owner)) statement.names.push(text);
}

const PIECE_BREAK = /[,;:|()[\]·•→]+|(?:^| )[-–—/]+(?: |$)|\.{3,}|(?<=[\p{Ll}\d)]{4})\. /u;
const EDGES = /^[-–—./ ]{1,9}|[-–—/ ]{1,9}$|(?<=[^ .]{4})\.$/g;

/** "CD Alcalá - Cadete (cedido)" is three pieces. A hyphen inside a word breaks nothing. */
const piecesOf = (text: string): string[] =>
  text
    .split(PIECE_BREAK, 4 * PIECES_MAX)
    .map((piece) => piece.slice(0, PIECE_MAX).replace(EDGES, ''))
    .filter(hasContent);

/** "Olmo / Páramo Hawks" is one club that moved, unless slashes also part the rest of the line. */
function joinRenamed(statement: Statement, text: string): void {
  const { names } = statement;
  if (names.length < 2 || !text.includes(' / ')) return;
  const whole = names.join(' / ');
  const isOnlySlash = text.includes(whole) && !text.replace(whole, '').includes('/');
  if (isOnlySlash && !clueOf(names[0]) && !isPlace(names.at(-1) ?? '')) statement.names = [whole];
}

function markBracketed(statement: Statement, text: string): void {
  if (statement.names.length < 2 || !text.includes('(')) return;
  const outside = text.slice(0, 3 * PIECE_MAX).replace(/\([^)]*\)?/g, '');
  statement.bracketed = statement.names.filter((name) => !outside.includes(name));
}

/** Sorts running text, without its seasons, into marks and possible names. */
export function readPieces(text: string, owner: PasteOwner): Statement {
  const pieces = piecesOf(text);
  const statement = statementOf();
  for (const piece of pieces.slice(0, PIECES_MAX)) {
    if (statement.names.length < NAMES_MAX || resultNamed(piece)) takePiece(piece, statement, owner);
    else statement.notes.push(piece);
  }
  joinRenamed(statement, text);
  markBracketed(statement, text);
  if (pieces.length > PIECES_MAX || text.length > 3 * PIECE_MAX) statement.doubt = DOUBTS.tooLong;
  return statement;
}

export function hasName(text: string, owner: PasteOwner): boolean {
  const statement = statementOf();
  for (const piece of piecesOf(text).slice(0, PIECES_MAX)) {
    takePiece(piece, statement, owner);
    if (statement.names.length > 0) return true;
  }
  return false;
}

/** Sorts a table's cells. Only what is in brackets, or Wikipedia's arrow for a loan, is taken off a name. */
export function readCells(cells: string[], owner: PasteOwner, { startsWithName = false } = {}): Statement {
  const statement = statementOf();
  if (cells.some((cell) => cell.startsWith('→'))) statement.fields.spellType = 'loan';
  const pieces = [...new Set(cells)]
    .flatMap((cell) => cell.split(/[()→]/, PIECES_MAX))
    .map((piece) => piece.trim().slice(0, PIECE_MAX))
    .filter(hasContent);
  if (pieces.length > PIECES_MAX) statement.doubt = DOUBTS.tooLong;
  pieces.slice(0, PIECES_MAX).forEach((piece, index) => {
    const isName = startsWithName && index === 0;
    if (statement.names.length >= NAMES_MAX && !resultNamed(piece)) statement.notes.push(piece);
    else if (isName || !takeMark(piece, statement, owner)) statement.names.push(piece);
  });
  markBracketed(statement, cells.join('|'));
  return statement;
}

/** Whether a statement, by its first name or its marks, speaks of something won. */
export const soundsWon = ({ names, words, count, fields }: Statement): boolean =>
  Boolean(words.result ?? count) || fields.kind === 'trophy' || isPrizeClue(clueOf(names[0]));
