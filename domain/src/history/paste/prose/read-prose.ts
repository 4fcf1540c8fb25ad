import { DOUBTS } from '../doubts';
import { inSingular } from '../meaning/trophy-name';
import type { PasteOwner, Statement } from '../statement';
import { hasContent, wordCount } from '../text';
import { clueOf, isPrizeClue } from '../words/clues';
import { clausesOf, withoutYearsOfNames, type Clause } from './clauses';
import { hasName, readPieces, soundsWon } from './pieces';
import { findSeasons, isBareYear } from './season-finder';
import { takeFigures } from './told-figures';

const COUNT =
  /^(\d{1,2})(?: ?× ?| ?x(?![a-z]) ?|[ -](?:veces|vez|times?) )|\((\d{1,2})\)(?=:| ?\(|\s*$)|(?<![\p{L}\d])[×x] ?(\d{1,2})(?![\d/-])/iu;
const NUMBERS = [
  'una?|one',
  'dos|two',
  'tres|three',
  'cuatro|four',
  'cinco|five',
  'seis|six',
  'siete|seven',
  'ocho|eight',
  'nueve|nine',
  'diez|ten',
];
const SPELLED = new RegExp(
  `^(?:${NUMBERS.map((words) => `(${words})`).join('|')})(?=[ -](?:veces|vez|times?|(?:(?:super|re|euro)?copa|liga|campeonato|trofeo|torneo|premio|medalla|bota|ascenso|mundial|bal[oó]n)(?:e?s)?)(?![a-z]))`,
  'i',
);
const BARE_COUNT = /^(\d{1,2}) (?!de )(?=\p{L})/u;

/** Takes "2×", "3 veces" or "(2)" off a clause. A bare number counts only before a trophy or as many seasons. */
function takeCount(typed: string, seasons: number): { lead: string; count?: number } {
  const lead = typed.replace(SPELLED, (_word, ...groups: unknown[]) => String(groups.findIndex(Boolean) + 1));
  const marked = COUNT.exec(lead);
  if (marked) return { lead: lead.replace(COUNT, ' '), count: Number(marked[1] ?? marked[2] ?? marked[3]) };
  const bare = BARE_COUNT.exec(lead);
  const [count, rest] = [Number(bare?.[1]), lead.slice(bare?.[0].length)];
  return bare && ((count === seasons && count > 1) || isPrizeClue(clueOf(inSingular(rest))))
    ? { lead: inSingular(rest), count }
    : { lead };
}

function readClause(text: string, { start, end, list, tangled }: Clause, owner: PasteOwner): Statement {
  const { lead, count } = takeCount(
    text.slice(start, list?.start ?? end).trimStart(),
    list?.seasons.length ?? 0,
  );
  const tail = list ? text.slice(list.end, end) : '';
  const [first = '', second] = list?.seasons ?? [];
  // "Euro 2008 Silver Boot" is one name around its year.
  const splitsName = isBareYear(first) && !second && /\p{L} $/u.test(lead) && /^ \p{Lu}/u.test(tail);
  const statement = readPieces(
    splitsName ? lead + tail.slice(1) : hasContent(lead) ? `${lead}|${tail}` : lead + tail,
    owner,
  );
  statement.seasons = list?.seasons ?? [];
  statement.count = count;
  if (start === 0 && text.startsWith('→')) statement.fields.spellType = 'loan';

  const isOneYear = /^(?:en|in) |^\d{4}$/i.test(first);
  if (statement.doubt === DOUBTS.onlyStart && !isOneYear) statement.doubt = undefined;
  const mayBeRange =
    list && /^\d{4}, \d{4}$/.test(text.slice(list.start, list.end)) && /, $|^,/.test(lead || tail);
  if (tangled) statement.doubt ??= DOUBTS.tangled;
  else if (list?.mayBeOpen) statement.doubt ??= DOUBTS.stillThere;
  else if (mayBeRange) statement.doubt ??= DOUBTS.listOrRange;
  else if (splitsName && !soundsWon(statement)) statement.doubt ??= DOUBTS.figureInName;
  return statement;
}

/** "Copa: 2011; subcampeón: 2013" and "CD Ribera: cadete (2015), juvenil (2017)" name their subject once. */
function sharesSubject(statement: Statement, before: Statement, clause: Clause, text: string): boolean {
  const { names, fields, words } = statement;
  const [name] = names;
  if (clause.continues) return before.names.length > 0 || Boolean(before.words.category);
  if (name) {
    // The name of one edition, in a list after a colon: "Liga: 1982-83, PRODE 1985".
    const leadsSeason = !/[:(]/.test(text.slice(clause.start, clause.list?.start));
    const colon = /: ?\d/.test(text.slice(0, Math.min(clause.start, 200)));
    return (
      colon &&
      leadsSeason &&
      soundsWon(before) &&
      wordCount(name) <= 2 &&
      (clueOf(name) ?? 'selection') === 'selection'
    );
  }
  if (words.category) return before.names.length > 0 && !soundsWon(before);
  return fields.wonWith ? soundsWon(before) : true;
}

/** Words before a list, such as an edition's own name, are about its first season only. */
function withSubjectOf(before: Statement, statement: Statement): Statement[] {
  const { wonWith: _club, spellType: _type, current: _current, ...lasting } = before.fields;
  const { names, notes, seasons } = statement;
  const shared = {
    ...statement,
    names: before.names.slice(0, 1),
    fields: { ...lasting, ...statement.fields },
    words: { ...before.words, ...statement.words },
  };
  // A loan may be to that club or from it.
  if (statement.fields.spellType === 'loan') shared.doubt ??= DOUBTS.nameFromAbove;
  if (names.length === 0) return [shared];
  const first = { ...shared, seasons: seasons.slice(0, 1), notes: [...names, ...notes] };
  return seasons.length > 1 ? [first, { ...shared, seasons: seasons.slice(1) }] : [first];
}

/** A line of a CV, an article or a message: one name with its seasons, or several. */
export function* readProse(line: string, owner: PasteOwner): Generator<Statement> {
  const { text, figures } = takeFigures(line, owner.sport);
  const lists = withoutYearsOfNames(text, findSeasons(text));
  const clauses = clausesOf(text, lists, (part) => hasName(part, owner));
  let before: Statement | undefined;
  let figure = 0;
  for (const clause of clauses) {
    const own = readClause(text, clause, owner);
    for (let next; (next = figures[figure]) && next.at < clause.end; figure++) own.figures.push(next);
    if (lists.length > 1) own.text = line.slice(clause.start, clause.end).replace(/^[,;. ]+/, '');
    const subject = before && sharesSubject(own, before, clause, text) ? before : undefined;
    // A count stands for all the seasons of its subject.
    if (subject && !own.words.result) subject.count = undefined;
    for (before of subject ? withSubjectOf(subject, own) : [own]) yield before;
  }
}
